import type { Contacts } from '../../src/services/Contacts';
import type { FakePermissions } from './permissions.fake';
import { SAMPLE_CONTACTS } from './samples/contacts';
import type { SystemDialogs } from './systemDialogs';

const extractDigits = (phoneNumber: string) => phoneNumber.replace(/\D/g, '');

export function createFakeContacts(permissions: FakePermissions, dialogs: SystemDialogs): Contacts {
  return {
    pickContact: () =>
      dialogs.showDialog(
        {
          kind: 'contactPicker',
          layout: 'page',
          title: 'Choose a contact',
          options: SAMPLE_CONTACTS.map(({ name, phoneNumber, photoUri }) => ({
            answer: name,
            label: name,
            detail: phoneNumber,
            iconUri: photoUri,
          })),
        },
        (answer) => {
          const contact = SAMPLE_CONTACTS.find(({ name }) => name === answer);
          return contact ? { name: contact.name, phoneNumber: contact.phoneNumber } : null;
        },
      ),

    async findPhotoUri(phoneNumber) {
      if (!permissions.controls.isGranted('contacts')) return null;
      const digits = extractDigits(phoneNumber);
      const contact = SAMPLE_CONTACTS.find((other) => extractDigits(other.phoneNumber) === digits);
      return contact?.photoUri ?? null;
    },
  };
}
