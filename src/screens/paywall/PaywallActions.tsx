import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import {
  selectCanBuyPremium,
  selectEntitlement,
  selectIsPremium,
} from '../../features/premium/entitlementSlice';
import { selectPaywall, type PaywallNotice } from '../../features/premium/paywallSlice';
import {
  loadPaywall,
  openSubscriptionPage,
  purchasePlan,
  restorePurchases,
} from '../../features/premium/premiumThunks';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLayer } from '../../hooks/useLayer';
import type { Plan } from '../../services/Billing';
import { RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';

const NOTICE_TONES = {
  cancelled: 'info',
  refused: 'error',
  unreachable: 'error',
  nothingToRestore: 'info',
  stillPending: 'warning',
  restored: 'success',
} as const;

function NoticeCard({ notice }: { notice: PaywallNotice }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors.card }]}>
      <InlineMessage tone={NOTICE_TONES[notice]} text={t(`premium.notices.${notice}`)} />
    </View>
  );
}

function PurchaseButton({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { products, operation } = useAppSelector(selectPaywall);

  if (products === 'unreachable') {
    return <Button label={t('common.retry')} onPress={() => void dispatch(loadPaywall())} />;
  }
  return (
    <Button
      label={t(`premium.plans.${plan}.buy`)}
      isDisabled={products === 'loading' || operation === 'restore'}
      isBusy={operation === 'purchase'}
      onPress={() => void dispatch(purchasePlan(plan))}
    />
  );
}

/** The paywall's footer: the outcome of the last store operation, and the buttons. */
export function PaywallActions({ selectedPlan }: { selectedPlan: Plan }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { close } = useLayer();
  const hasLargeText = useHasLargeText();
  const isPremium = useAppSelector(selectIsPremium);
  const canBuy = useAppSelector(selectCanBuyPremium);
  const hasSubscription = useAppSelector(selectEntitlement).status === 'yearly';
  const { products, operation, notice: operationNotice } = useAppSelector(selectPaywall);
  const notice = operationNotice ?? (canBuy && products === 'unreachable' ? 'unreachable' : null);

  return (
    <>
      {notice && <NoticeCard notice={notice} />}
      {canBuy && <PurchaseButton plan={selectedPlan} />}
      {hasSubscription && (
        <Button
          variant="secondary"
          icon={hasLargeText ? undefined : ExternalLink}
          label={t('premium.manage')}
          onPress={() => void dispatch(openSubscriptionPage())}
        />
      )}
      {isPremium ? (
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
    </>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.sm, paddingTop: 0, borderRadius: RADIUS.input },
});
