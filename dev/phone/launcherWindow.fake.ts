import type { KeypadKey, LauncherWindow } from '../../src/services/LauncherWindow';
import type { Foreground } from './foreground';
import { createEmitter, type PhoneContext } from './PhoneContext';
import type { SystemDialogs } from './systemDialogs';

interface WindowFlags {
  isSecure: boolean;
  keepsScreenOn: boolean;
  isLandscapeAllowed: boolean;
  systemBarIcons: 'light' | 'dark';
}

const DEFAULT_FLAGS: WindowFlags = {
  isSecure: false,
  keepsScreenOn: false,
  isLandscapeAllowed: false,
  systemBarIcons: 'light',
};

export function createFakeLauncherWindow(
  context: PhoneContext,
  foreground: Foreground,
  dialogs: SystemDialogs,
) {
  const homePresses = createEmitter();
  const backPresses = createEmitter();
  const keyPresses = createEmitter<KeypadKey>();
  const keyboardHeights = createEmitter<number>();
  const flags = { ...DEFAULT_FLAGS };
  const keyboard = { height: 0 };

  const service: LauncherWindow = {
    isForeground: foreground.isForeground,
    subscribeToForeground: foreground.subscribe,
    subscribeToHomePress: homePresses.subscribe,
    subscribeToBackPress: backPresses.subscribe,
    subscribeToHardwareKeys: keyPresses.subscribe,
    subscribeToKeyboardHeight: keyboardHeights.subscribe,
    setSecure: (isSecure) => context.updateState(flags, { isSecure }),
    setKeepScreenOn: (keepsScreenOn) => context.updateState(flags, { keepsScreenOn }),
    setLandscapeAllowed: (isLandscapeAllowed) => context.updateState(flags, { isLandscapeAllowed }),
    setSystemBarIcons: (systemBarIcons) => context.updateState(flags, { systemBarIcons }),
  };

  function setKeyboardHeight(height: number): void {
    if (height === keyboard.height) return;
    context.updateState(keyboard, { height });
    keyboardHeights.emit(height);
  }

  const controls = {
    isForeground: foreground.isForeground,
    getOpenedApp: foreground.getOpenedApp,
    getFlags: (): WindowFlags => ({ ...flags }),
    getKeyboardHeight: () => keyboard.height,
    setKeyboardHeight,

    runInBackground: foreground.runInBackground,

    /** Android pauses an activity before it delivers a new intent, even to the resumed one. */
    pressHome(): void {
      if (foreground.isScreenLocked()) return;
      foreground.runInBackground(() => {
        dialogs.cancelDialogs();
        foreground.setOpenedApp(null);
        setKeyboardHeight(0);
        homePresses.emit();
      });
    },

    /** Closes the top dialog, the opened app or the soft keyboard before the launcher sees it. */
    pressBack(): void {
      if (foreground.isScreenLocked()) return;
      if (dialogs.controls.getOpenDialog()) dialogs.controls.answerDialog(null);
      else if (foreground.getOpenedApp()) foreground.setOpenedApp(null);
      else if (keyboard.height > 0) setKeyboardHeight(0);
      else backPresses.emit();
    },

    pressHardwareKey(key: KeypadKey): void {
      if (foreground.isForeground() && !dialogs.controls.getOpenDialog()) keyPresses.emit(key);
    },
  };

  function resetWindow(): void {
    context.updateState(flags, DEFAULT_FLAGS);
    setKeyboardHeight(0);
  }

  return { service, controls, resetWindow };
}
