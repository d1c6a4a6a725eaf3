import { z } from 'zod';

import { DAY_MS, HOUR_MS } from '../../constants/time';
import { PRODUCT_IDS, type StoreEntitlement } from '../../services/Billing';

const OFFLINE_GRACE_MS = 7 * DAY_MS;
const CHECK_INTERVAL_MS = DAY_MS;
/** Shorter than a day, or a phone that is offline at the same hour each day would lose Premium. */
const RETRY_INTERVAL_MS = HOUR_MS;

export const entitlementSchema = z.object({
  status: z.enum(['free', 'yearly', 'lifetime', 'expired']),
  /** When the store last answered, or null if it never has. */
  checkedAt: z.number().nullable(),
  /**
   * `started`: a purchase was begun and its outcome is unknown, as after a process death.
   * `pending`: the store is waiting for the payment.
   */
  unsettledPurchase: z.enum(['started', 'pending']).nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  status: 'free',
  checkedAt: null,
  unsettledPurchase: null,
};

function hasPaidPlan({ status }: Entitlement): boolean {
  return status === 'yearly' || status === 'lifetime';
}

/** Absolute, so that setting the clock back neither extends the grace period nor delays a check. */
function getAgeMs(timeMs: number | null, nowMs: number): number {
  return timeMs === null ? Infinity : Math.abs(nowMs - timeMs);
}

export function isPremium(entitlement: Entitlement, nowMs: number): boolean {
  return hasPaidPlan(entitlement) && getAgeMs(entitlement.checkedAt, nowMs) <= OFFLINE_GRACE_MS;
}

/** `unverified`: paid for, but the store has not confirmed it within the grace period. */
type PremiumStatus = Entitlement['status'] | 'pending' | 'unverified';

export function getPremiumStatus(entitlement: Entitlement, nowMs: number): PremiumStatus {
  if (isPremium(entitlement, nowMs)) return entitlement.status;
  if (hasPaidPlan(entitlement)) return 'unverified';
  return entitlement.unsettledPurchase === 'pending' ? 'pending' : entitlement.status;
}

/**
 * A free user with no unsettled purchase is never due, so that phone does not contact the store.
 * `attemptedAt` is the start of the latest check, whether or not the store answered it.
 */
export function isCheckDue(
  entitlement: Entitlement,
  attemptedAt: number | null,
  nowMs: number,
): boolean {
  if (getAgeMs(attemptedAt, nowMs) < RETRY_INTERVAL_MS) return false;
  if (entitlement.unsettledPurchase) return true;
  return hasPaidPlan(entitlement) && getAgeMs(entitlement.checkedAt, nowMs) >= CHECK_INTERVAL_MS;
}

function getStatus(previous: Entitlement, { purchasedProductIds }: StoreEntitlement) {
  if (purchasedProductIds.includes(PRODUCT_IDS.lifetime)) return 'lifetime';
  if (purchasedProductIds.includes(PRODUCT_IDS.yearly)) return 'yearly';
  // Play gives no expiry date: a subscription has expired when it is no longer listed.
  return previous.status === 'yearly' || previous.status === 'expired' ? 'expired' : 'free';
}

export function applyStoreEntitlement(
  previous: Entitlement,
  storeEntitlement: StoreEntitlement,
  nowMs: number,
): Entitlement {
  return {
    status: getStatus(previous, storeEntitlement),
    checkedAt: nowMs,
    unsettledPurchase: storeEntitlement.pendingProductIds.length > 0 ? 'pending' : null,
  };
}
