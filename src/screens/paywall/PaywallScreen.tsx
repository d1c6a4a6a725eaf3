import Contrast from 'lucide-react-native/icons/contrast';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';
import Type from 'lucide-react-native/icons/type';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenContent';
import { selectPremiumStatus } from '../../features/premium/entitlementSlice';
import { loadPaywall } from '../../features/premium/premiumThunks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SPACING } from '../../theme/scales';
import { PaywallActions } from './PaywallActions';

const BENEFITS = [
  { name: 'fonts', icon: Type },
  { name: 'keypadColor', icon: Palette },
  { name: 'monochrome', icon: Contrast },
  { name: 'widgets', icon: LayoutGrid },
] as const;

export function PaywallScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isCompact } = useWindowLayout();
  const status = useAppSelector(selectPremiumStatus);
  const title = t(`premium.paywall.${status}.title`);

  useAnnouncement(title);
  useEffect(() => void dispatch(loadPaywall()), [dispatch]);

  return (
    <Screen closeIcon={X} hasGlow>
      <ScreenScrollView>
        <View style={styles.introduction}>
          {!isCompact && <Logo />}
          <AppText role="heading" variant="title" align="center" style={!isCompact && styles.title}>
            {title}
          </AppText>
          <AppText color="secondaryText" align="center">
            {t(`premium.paywall.${status}.detail`)}
          </AppText>
          <View style={isCompact ? styles.compactBenefits : styles.benefits}>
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
        </View>
        <PaywallActions />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: 20 },
  benefits: { gap: 18, paddingVertical: SPACING.xl },
  compactBenefits: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  benefitText: { flexShrink: 1 },
});
