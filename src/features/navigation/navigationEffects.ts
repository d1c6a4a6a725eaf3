import { Keyboard } from 'react-native';

import type { EffectScope } from '../../store/createEffectScope';
import { homePressed } from '../../store/events';
import type { RootState } from '../../store/types';
import { selectIsRouteOpen, selectTopLayer } from './navigationSlice';
import { goBack } from './navigationThunks';

const selectIsSecureRouteOpen = (state: RootState) =>
  selectIsRouteOpen(state, 'vault') || selectIsRouteOpen(state, 'passkey');

export function startNavigation({
  dispatch,
  services,
  observeState,
  addCleanup,
}: EffectScope): void {
  const { launcherWindow } = services;
  addCleanup(launcherWindow.subscribeToHomePress(() => dispatch(homePressed())));
  addCleanup(launcherWindow.subscribeToBackPress(() => dispatch(goBack())));

  // Before the new layer renders, so that its own input can take the focus.
  observeState(
    (state) => selectTopLayer(state)?.key,
    () => Keyboard.dismiss(),
  );

  // Android takes the Recents snapshot after the pause, when the vault's last frame may still be
  // on screen. The flag is therefore cleared only in the foreground.
  observeState(
    (state) => {
      if (selectIsSecureRouteOpen(state)) return true;
      return state.system.isForeground ? false : null;
    },
    (isSecure) => {
      if (isSecure !== null) launcherWindow.setSecure(isSecure);
    },
  );
  observeState(
    (state) => selectIsRouteOpen(state, 'pomodoro'),
    (isDeskClockOpen) => launcherWindow.setLandscapeAllowed(isDeskClockOpen),
  );
}
