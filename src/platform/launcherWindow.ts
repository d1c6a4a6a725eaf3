import { AppState, BackHandler, Keyboard } from 'react-native';

import type { LauncherWindow } from '../services/LauncherWindow';
import { NativeLauncherWindow } from '../specs/NativeLauncherWindow';
import { toUnsubscribe } from './toUnsubscribe';

export const launcherWindow: LauncherWindow = {
  isForeground: () => AppState.currentState === 'active',
  subscribeToForeground: (listener) =>
    toUnsubscribe(AppState.addEventListener('change', (state) => listener(state === 'active'))),
  subscribeToHomePress: (listener) =>
    toUnsubscribe(NativeLauncherWindow.onHomePress(() => listener())),
  subscribeToBackPress: (listener) =>
    toUnsubscribe(
      BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        // True would stop the event before other subscribers. MainActivity ignores the default action.
        return false;
      }),
    ),
  subscribeToHardwareKeys: (listener) =>
    toUnsubscribe(NativeLauncherWindow.onHardwareKey(({ key }) => listener(key))),
  // React Native reports the keyboard's height less the navigation bar's.
  subscribeToKeyboardHeight: (listener) =>
    toUnsubscribe(
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        listener(Math.max(0, endCoordinates.height)),
      ),
      Keyboard.addListener('keyboardDidHide', () => listener(0)),
    ),
  setSecure: (isSecure) => NativeLauncherWindow.setSecure(isSecure),
  setKeepScreenOn: (isEnabled) => NativeLauncherWindow.setKeepScreenOn(isEnabled),
  setLandscapeAllowed: (isAllowed) => NativeLauncherWindow.setLandscapeAllowed(isAllowed),
  setSystemBarIcons: (color) => NativeLauncherWindow.setDarkSystemBarIcons(color === 'dark'),
};
