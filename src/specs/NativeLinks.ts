import { TurboModuleRegistry, type TurboModule } from 'react-native';

type LinkHandler = { packageName: string; isBrowser: boolean };

export interface Spec extends TurboModule {
  findHandlers(uri: string): Promise<LinkHandler[]>;
  openLink(uri: string, packageName: string | null): Promise<void>;
  placeCall(phoneNumber: string): Promise<void>;
  openDialer(phoneNumber: string): Promise<void>;
}

export const NativeLinks = TurboModuleRegistry.getEnforcing<Spec>('NinekeyLinks');
