import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import { Stack } from '../../components/Stack';
import { selectEntitlement, selectPremiumStatus } from '../../features/premium/entitlementSlice';
import { selectPaywall } from '../../features/premium/paywallSlice';
import {
  loadPaywall,
  openSubscriptionPage,
  purchasePlan,
  restorePurchases,
} from '../../features/premium/premiumThunks';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLayer } from '../../hooks/useLayer';
import { PRODUCT_IDS, type Plan } from '../../services/Billing';
import { SPACING } from '../../theme/scales';
import { PlanOption } from './PlanOption';

const PLANS: Plan[] = ['yearly', 'lifetime'];

const NOTICE_TONES = {
  cancelled: 'info',
  refused: 'error',
  unreachable: 'error',
  nothingToRestore: 'info',
  stillPending: 'warning',
  restored: 'success',
} as const;

function PlanChooser() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { products, operation } = useAppSelector(selectPaywall);
  const [chosenPlan, setChosenPlan] = useState<Plan>('lifetime');

  if (products === 'unreachable') {
    return (
      <Stack gap="lg">
        <InlineMessage tone="error" text={t('premium.notices.unreachable')} />
        <Button label={t('common.retry')} onPress={() => void dispatch(loadPaywall())} />
      </Stack>
    );
  }

  const isLoading = products === 'loading';
  const getPrice = (plan: Plan) =>
    isLoading ? undefined : products.find(({ id }) => id === PRODUCT_IDS[plan])?.formattedPrice;
  // The store leaves out a product that it does not offer in the user's country.
  const offeredPlans = PLANS.filter((plan) => isLoading || getPrice(plan));
  const selectedPlan = offeredPlans.includes(chosenPlan)
    ? chosenPlan
    : (offeredPlans[0] ?? chosenPlan);

  return (
    <Stack gap="lg">
      <View role="radiogroup" aria-label={t('premium.choosePlan')} style={styles.plans}>
        {offeredPlans.map((plan) => (
          <PlanOption
            key={plan}
            plan={plan}
            price={getPrice(plan)}
            isSelected={plan === selectedPlan}
            isDisabled={operation === 'purchase'}
            onSelect={() => setChosenPlan(plan)}
          />
        ))}
      </View>
      <Button
        label={t(`premium.plans.${selectedPlan}.buy`)}
        isDisabled={isLoading || operation === 'restore'}
        isBusy={operation === 'purchase'}
        onPress={() => void dispatch(purchasePlan(selectedPlan))}
      />
    </Stack>
  );
}

export function PaywallActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { close } = useLayer();
  const status = useAppSelector(selectPremiumStatus);
  const hasSubscription = useAppSelector(selectEntitlement).status === 'yearly';
  const { products, operation, notice } = useAppSelector(selectPaywall);
  const isActive = status === 'yearly' || status === 'lifetime';
  const canBuy = status === 'free' || status === 'expired';
  const isNoticeRepeated = notice === 'unreachable' && canBuy && products === 'unreachable';

  return (
    <Stack>
      {notice && !isNoticeRepeated && (
        <InlineMessage tone={NOTICE_TONES[notice]} text={t(`premium.notices.${notice}`)} />
      )}
      {canBuy && <PlanChooser />}
      {hasSubscription && (
        <Button
          variant="secondary"
          icon={ExternalLink}
          label={t('premium.manage')}
          onPress={() => void dispatch(openSubscriptionPage())}
        />
      )}
      {isActive ? (
        <Button label={t('common.done')} onPress={close} />
      ) : (
        <Button
          variant={canBuy ? 'quiet' : 'primary'}
          label={canBuy ? t('premium.restore') : t('premium.checkAgain')}
          isDisabled={operation === 'purchase'}
          isBusy={operation === 'restore'}
          onPress={() => void dispatch(restorePurchases())}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
});
