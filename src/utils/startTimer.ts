import type { Unsubscribe } from '../services/Unsubscribe';

/** `setTimeout` that returns its cancellation. */
export function startTimer(delayMs: number, callback: () => void): Unsubscribe {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}
