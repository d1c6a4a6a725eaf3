import { TurboModuleRegistry, type TurboModule } from 'react-native';

type PickedContact = { name: string; phoneNumber: string };

export interface Spec extends TurboModule {
  pickContact(): Promise<PickedContact | null>;
  findPhotoUri(phoneNumber: string): Promise<string | null>;
}

export const NativeContacts = TurboModuleRegistry.getEnforcing<Spec>('NinekeyContacts');
