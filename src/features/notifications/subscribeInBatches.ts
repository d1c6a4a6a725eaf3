import type { Unsubscribe } from '../../services/Unsubscribe';
import { startTimer } from '../../utils/startTimer';

/** Calls `onBatch` `intervalMs` after an event, with every event since. No timer runs when idle. */
export function subscribeInBatches<Event>(
  source: { subscribe(listener: (event: Event) => void): Unsubscribe },
  intervalMs: number,
  onBatch: (events: Event[]) => void,
): Unsubscribe {
  const events: Event[] = [];
  let cancelTimer: Unsubscribe | undefined;

  const unsubscribe = source.subscribe((event) => {
    if (events.length === 0) cancelTimer = startTimer(intervalMs, () => onBatch(events.splice(0)));
    events.push(event);
  });

  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
