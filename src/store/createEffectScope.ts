import type { Unsubscribe } from '../services/Unsubscribe';
import type { AppStore } from './createAppStore';
import type { AppDispatch, RootState, ThunkContext } from './types';

/** What a feature's long-running behaviour (subscriptions and timers) is started with. */
export interface EffectScope {
  dispatch: AppDispatch;
  getState: () => RootState;
  services: ThunkContext;
  /**
   * Runs `effect` now and whenever the selected value changes identity. As in React's `useEffect`,
   * a returned function runs before the next run and when the launcher stops.
   */
  observeState: <Value>(
    selector: (state: RootState) => Value,
    effect: (value: Value) => Unsubscribe | void,
  ) => void;
  addCleanup: (cleanup: Unsubscribe) => void;
}

export function createEffectScope(store: AppStore, services: ThunkContext) {
  const cleanups: Unsubscribe[] = [];
  let isStopped = false;

  const observeState: EffectScope['observeState'] = (selector, effect) => {
    let value = selector(store.getState());
    let cleanup: Unsubscribe | void;
    let isRunning = false;

    const runEffect = () => {
      isRunning = true;
      try {
        cleanup?.();
        cleanup = effect(value);
      } finally {
        isRunning = false;
      }
      // The effect may have dispatched an action that changed its own input.
      handleStateChange();
    };

    const handleStateChange = () => {
      if (isRunning) return;
      const nextValue = selector(store.getState());
      if (Object.is(nextValue, value)) return;
      value = nextValue;
      runEffect();
    };

    cleanups.push(store.subscribe(handleStateChange), () => cleanup?.());
    runEffect();
  };

  const scope: EffectScope = {
    dispatch: store.dispatch,
    getState: () => store.getState(),
    services,
    observeState,
    addCleanup: (cleanup) => cleanups.push(cleanup),
  };

  const stop = () => {
    isStopped = true;
    cleanups.splice(0).forEach((cleanup) => cleanup());
  };

  return { scope, stop, isStopped: () => isStopped };
}
