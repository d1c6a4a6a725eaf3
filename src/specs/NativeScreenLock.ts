import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  lockScreen(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NinekeyScreenLock');
