import { BILLING_MODES } from '../../billing.fake';
import { Actions, Choice, Readout, Section, type PhoneSectionProps } from './controls';

export function StoreSection({ phone }: PhoneSectionProps) {
  const { billing } = phone;
  const { purchasedProductIds, pendingProductIds } = billing.getEntitlement();
  const hasPending = pendingProductIds.length > 0;
  const hasPurchases = purchasedProductIds.length > 0;

  return (
    <Section title="Store" glyph="ShoppingBag">
      <Choice
        label="Mode"
        value={billing.getMode()}
        choices={BILLING_MODES}
        onChange={billing.setMode}
      />
      <Readout label="Purchased" value={purchasedProductIds.join(', ') || 'nothing'} />
      <Readout label="Requests" value={billing.getRequestCount()} />
      <Actions
        handlers={{
          'Pay pending': hasPending ? () => billing.settlePendingPurchases('paid') : null,
          'Decline pending': hasPending ? () => billing.settlePendingPurchases('declined') : null,
          'Expire or refund': hasPurchases ? () => billing.setPurchasedProducts([]) : null,
        }}
      />
    </Section>
  );
}
