import type { Unsubscribe } from '../services/Unsubscribe';

/** Calls `onResult` when `promise` resolves, unless unsubscribed first. `promise` must not reject. */
export function subscribeToResult<Result>(
  promise: Promise<Result>,
  onResult: (result: Result) => void,
): Unsubscribe {
  let isSubscribed = true;
  void promise.then((result) => {
    if (isSubscribed) onResult(result);
  });
  return () => {
    isSubscribed = false;
  };
}
