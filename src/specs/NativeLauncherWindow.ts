import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type HardwareKeyEvent = {
  key: '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | 'backspace' | 'ok';
};

export interface Spec extends TurboModule {
  /** False when the JavaScript runtime was started for a headless task. */
  hasActivity(): boolean;
  setSecure(isSecure: boolean): void;
  setKeepScreenOn(isEnabled: boolean): void;
  setLandscapeAllowed(isAllowed: boolean): void;
  setDarkSystemBarIcons(isDark: boolean): void;
  readonly onHomePress: CodegenTypes.EventEmitter<void>;
  readonly onHardwareKey: CodegenTypes.EventEmitter<HardwareKeyEvent>;
}

export const NativeLauncherWindow = TurboModuleRegistry.getEnforcing<Spec>('NinekeyLauncherWindow');
