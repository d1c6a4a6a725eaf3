import Contrast from 'lucide-react-native/icons/contrast';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';
import Type from 'lucide-react-native/icons/type';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenContent';
import { selectCanBuyPremium, selectPremiumStatus } from '../../features/premium/entitlementSlice';
import { getOffers } from '../../features/premium/offers';
import { selectPaywall } from '../../features/premium/paywallSlice';
import { loadPaywall } from '../../features/premium/premiumThunks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { Plan } from '../../services/Billing';
import { COMPACT_WINDOW_HEIGHT, SPACING } from '../../theme/scales';
import { PaywallActions } from './PaywallActions';
import { PlanChooser } from './PlanChooser';

const BENEFITS = [
  { name: 'fonts', icon: Type },
  { name: 'keypadColor', icon: Palette },
  { name: 'monochrome', icon: Contrast },
  { name: 'widgets', icon: LayoutGrid },
] as const;

function BenefitList({ isDense }: { isDense: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={isDense ? styles.denseBenefits : styles.benefits}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.benefit}>
          <View>
            <Icon icon={icon} color="accent" />
          </View>
          <AppText variant="row" style={styles.benefitText}>
            {t(`premium.benefits.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function PaywallScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isCompact } = useWindowLayout();
  const scaledHeight = useScaledWindowSize().height;
  const status = useAppSelector(selectPremiumStatus);
  const canBuy = useAppSelector(selectCanBuyPremium);
  const { products, operation } = useAppSelector(selectPaywall);
  const [chosenPlan, setChosenPlan] = useState<Plan>('lifetime');
  const offers = getOffers(products);
  const selectedOffer = offers.find(({ plan }) => plan === chosenPlan) ?? offers[0];
  const selectedPlan = selectedOffer?.plan ?? chosenPlan;
  const title = t(`premium.paywall.${status}.title`);
  const isDense = isCompact || scaledHeight < COMPACT_WINDOW_HEIGHT;

  useAnnouncement(title);
  useEffect(() => void dispatch(loadPaywall()), [dispatch]);

  const planChooser = canBuy && offers.length > 0 && (
    <PlanChooser
      offers={offers}
      selectedPlan={selectedPlan}
      isDisabled={operation === 'purchase'}
      onSelect={setChosenPlan}
    />
  );

  return (
    <Screen closeIcon={X} hasGlow footer={<PaywallActions selectedPlan={selectedPlan} />}>
      <ScreenScrollView>
        <View style={styles.introduction}>
          {!isDense && <Logo />}
          <AppText role="heading" variant="title" align="center" style={!isDense && styles.title}>
            {title}
          </AppText>
          {/* Where the content scrolls, the prices come first, in view with the Buy button. */}
          {isDense && planChooser && <View style={styles.leadingPlans}>{planChooser}</View>}
          {!(isCompact && planChooser) && (
            <AppText color="secondaryText" align="center">
              {t(`premium.paywall.${status}.detail`)}
            </AppText>
          )}
          <BenefitList isDense={isDense} />
        </View>
        {!isDense && <View style={styles.trailingPlans}>{planChooser}</View>}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: 20 },
  leadingPlans: { alignSelf: 'stretch', paddingVertical: SPACING.sm },
  trailingPlans: { marginBottom: -SPACING.sm },
  benefits: { gap: 18, paddingVertical: SPACING.xl },
  denseBenefits: { gap: SPACING.sm, paddingTop: SPACING.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  benefitText: { flexShrink: 1 },
});
