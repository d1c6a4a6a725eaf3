import { ServiceError } from '../../services/ServiceError';

/** The values of `BillingClient.BillingResponseCode`. */
export const RESPONSE_CODES = {
  SERVICE_TIMEOUT: -3,
  FEATURE_NOT_SUPPORTED: -2,
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  DEVELOPER_ERROR: 5,
  ERROR: 6,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
} as const;

const TRANSIENT_RESPONSE_CODES: readonly number[] = [
  RESPONSE_CODES.SERVICE_TIMEOUT,
  RESPONSE_CODES.SERVICE_DISCONNECTED,
  RESPONSE_CODES.SERVICE_UNAVAILABLE,
  RESPONSE_CODES.ERROR,
  RESPONSE_CODES.NETWORK_ERROR,
];

/** Play also reports `USER_CANCELED` when its sheet is closed during or after the payment. */
const POSSIBLE_PURCHASE_RESPONSE_CODES: readonly number[] = [
  RESPONSE_CODES.OK,
  RESPONSE_CODES.ITEM_ALREADY_OWNED,
  RESPONSE_CODES.USER_CANCELED,
];

export function mayHavePurchased(responseCode: number): boolean {
  return POSSIBLE_PURCHASE_RESPONSE_CODES.includes(responseCode);
}

export function isTransientFailure(responseCode: number): boolean {
  return TRANSIENT_RESPONSE_CODES.includes(responseCode);
}

export function createUnavailableError(operationName: string, responseCode: number): ServiceError {
  return new ServiceError('UNAVAILABLE', `${operationName} returned responseCode ${responseCode}`);
}
