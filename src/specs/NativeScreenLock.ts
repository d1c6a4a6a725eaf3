import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  lockScreen(): Promise<boolean>;
}

export const NativeScreenLock = TurboModuleRegistry.getEnforcing<Spec>('NinekeyScreenLock');
