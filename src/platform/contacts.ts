import type { Contacts } from '../services/Contacts';
import { NativeContacts } from '../specs/NativeContacts';
import { callNative } from './callNative';

export const contacts: Contacts = {
  pickContact: () => callNative(() => NativeContacts.pickContact()),
  findPhotoUri: (phoneNumber) => callNative(() => NativeContacts.findPhotoUri(phoneNumber)),
};
