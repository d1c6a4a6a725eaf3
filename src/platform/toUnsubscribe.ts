import type { Unsubscribe } from '../services/Unsubscribe';

export function toUnsubscribe(...subscriptions: { remove(): void }[]): Unsubscribe {
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
