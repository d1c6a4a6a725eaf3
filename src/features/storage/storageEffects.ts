import { createAppSelector } from '../../store/createAppSelector';
import type { EffectScope } from '../../store/createEffectScope';
import { PERSISTED_SLICE_NAMES } from '../../store/persistedState';
import type { RootState } from '../../store/types';

const selectPersistedSlices = createAppSelector(
  PERSISTED_SLICE_NAMES.map((name) => (state: RootState) => state[name]),
  (...slices) => slices,
);

export function startPersistence({ services, observe }: EffectScope): void {
  // redux-persist writes from a timer, and Android suspends timers while the launcher is paused.
  observe(selectPersistedSlices, () => void services.flushPersistedState());
}
