import type { EffectScope } from '../../store/createEffectScope';
import { foregroundChanged } from '../../store/events';
import { appearanceChanged, keyboardHeightChanged } from './systemSlice';
import { refreshClock } from './systemThunks';

export function startSystem({ dispatch, services, addCleanup }: EffectScope): void {
  const { clock, appearance, launcherWindow } = services;
  const refreshAppearance = () => dispatch(appearanceChanged(appearance.getSnapshot()));

  const handleForegroundChange = (isForeground: boolean) => {
    if (isForeground) {
      dispatch(refreshClock());
      refreshAppearance();
    }
    dispatch(foregroundChanged(isForeground));
  };

  addCleanup(clock.subscribe(() => dispatch(refreshClock())));
  addCleanup(appearance.subscribe(refreshAppearance));
  addCleanup(launcherWindow.subscribeToForeground(handleForegroundChange));
  addCleanup(
    launcherWindow.subscribeToKeyboardHeight((height) => dispatch(keyboardHeightChanged(height))),
  );
}
