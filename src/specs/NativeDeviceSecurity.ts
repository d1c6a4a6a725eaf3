import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getApiLevel(): number;
  createUuid(): string;
  createSalt(): Promise<string>;
  derivePasskeyHash(passkey: string, saltHex: string, iterationCount: number): Promise<string>;
  confirmScreenLock(title: string): Promise<'confirmed' | 'cancelled' | 'noScreenLock'>;
  getEncryptedItem(key: string): Promise<string | null>;
  setEncryptedItem(key: string, value: string): Promise<void>;
  removeEncryptedItem(key: string): Promise<void>;
}

export const NativeDeviceSecurity = TurboModuleRegistry.getEnforcing<Spec>('NinekeyDeviceSecurity');
