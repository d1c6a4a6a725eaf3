import { DAY_MS, HOUR_MS } from '../../constants/time';
import { PRODUCT_IDS, type Plan } from '../../services/Billing';
import {
  applyStoreEntitlement,
  FREE_ENTITLEMENT,
  getPremiumStatus,
  isCheckDue,
  isPremium,
  type Entitlement,
} from './entitlement';

const createEntitlement = (status: Entitlement['status']): Entitlement => ({
  status,
  checkedAt: 0,
  unsettledPurchase: null,
});

function applyStoreResponse(
  previous: Entitlement,
  purchasedPlans: Plan[],
  pendingPlans: Plan[] = [],
) {
  const storeEntitlement = {
    purchasedProductIds: purchasedPlans.map((plan) => PRODUCT_IDS[plan]),
    pendingProductIds: pendingPlans.map((plan) => PRODUCT_IDS[plan]),
  };
  return applyStoreEntitlement(previous, storeEntitlement, 0);
}

describe('an answer of the store', () => {
  test.each<[Entitlement['status'], Plan[], Entitlement['status']]>([
    ['free', [], 'free'],
    ['free', ['yearly'], 'yearly'],
    ['yearly', ['yearly', 'lifetime'], 'lifetime'],
    ['yearly', [], 'expired'],
    ['expired', [], 'expired'],
    ['expired', ['yearly'], 'yearly'],
    ['lifetime', [], 'free'],
  ])('turns %s with the purchases %j into %s', (previousStatus, plans, expectedStatus) => {
    expect(applyStoreResponse(createEntitlement(previousStatus), plans).status).toBe(
      expectedStatus,
    );
  });

  test('that lists a pending purchase unlocks nothing', () => {
    const entitlement = applyStoreResponse(FREE_ENTITLEMENT, [], ['lifetime']);

    expect(getPremiumStatus(entitlement, 0)).toBe('pending');
    expect(isPremium(entitlement, 0)).toBe(false);
  });
});

describe.each(['yearly', 'lifetime'] as const)('the grace period of %s', (status) => {
  const entitlement = createEntitlement(status);

  test('lasts exactly 7 days from checkedAt', () => {
    expect(getPremiumStatus(entitlement, 7 * DAY_MS)).toBe(status);
    expect(getPremiumStatus(entitlement, 7 * DAY_MS + 1)).toBe('unverified');
  });

  test('is not extended by setting the clock back', () => {
    expect(isPremium(entitlement, -8 * DAY_MS)).toBe(false);
  });
});

describe('a check', () => {
  const YEARLY = createEntitlement('yearly');

  test.each(['free', 'expired'] as const)('is never due while the status is %s', (status) => {
    expect(isCheckDue(createEntitlement(status), null, 400 * DAY_MS)).toBe(false);
  });

  test('is due a day after the last answer', () => {
    expect(isCheckDue(YEARLY, null, DAY_MS - 1)).toBe(false);
    expect(isCheckDue(YEARLY, null, DAY_MS)).toBe(true);
  });

  test('is due an hour after an attempt that had no answer', () => {
    expect(isCheckDue(YEARLY, DAY_MS, DAY_MS + HOUR_MS - 1)).toBe(false);
    expect(isCheckDue(YEARLY, DAY_MS, DAY_MS + HOUR_MS)).toBe(true);
  });

  test.each(['started', 'pending'] as const)(
    'is due while a purchase is %s',
    (unsettledPurchase) => {
      expect(isCheckDue({ ...FREE_ENTITLEMENT, unsettledPurchase }, null, 0)).toBe(true);
    },
  );
});
