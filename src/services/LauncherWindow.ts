import type { Unsubscribe } from './Unsubscribe';

export type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type KeypadKey = DigitKey | 'backspace' | 'ok';

/** The launcher's activity. Window flags are applied again when the activity is recreated. */
export interface LauncherWindow {
  isForeground(): boolean;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  subscribeToHomePress(listener: () => void): Unsubscribe;
  /** The press is always consumed: Back never leaves the launcher. */
  subscribeToBackPress(listener: () => void): Unsubscribe;
  /** Physical keys. Not emitted while a text input has focus. */
  subscribeToHardwareKeys(listener: (key: KeypadKey) => void): Unsubscribe;
  /** `height` is in dp above the bottom safe-area inset, and 0 when the soft keyboard is closed. */
  subscribeToKeyboardHeight(listener: (height: number) => void): Unsubscribe;
  /** Excludes the window from screenshots and Recents. */
  setSecure(isSecure: boolean): void;
  setKeepScreenOn(isEnabled: boolean): void;
  /** While false, a phone stays in portrait. */
  setLandscapeAllowed(isAllowed: boolean): void;
  setSystemBarIcons(color: 'light' | 'dark'): void;
}
