import type { Contacts } from '../../src/services/Contacts';
import type { FakePermissions } from './permissions.fake';
import type { PhoneContext } from './PhoneContext';
import { SAMPLE_CONTACTS, type Contact } from './samples/contacts';
import type { SystemDialogs } from './systemDialogs';

const extractDigits = (phoneNumber: string) => phoneNumber.replace(/\D/g, '');

export function createFakeContacts(
  context: PhoneContext,
  permissions: FakePermissions,
  dialogs: SystemDialogs,
) {
  const state = context.createState('contacts', { contacts: SAMPLE_CONTACTS });

  const service: Contacts = {
    pickContact: () =>
      dialogs.showDialog(
        {
          kind: 'contactPicker',
          layout: 'page',
          title: 'Choose a contact',
          options: state.contacts.map(({ name, phoneNumber, photoUri }) => ({
            answer: name,
            label: name,
            detail: phoneNumber,
            iconUri: photoUri,
          })),
        },
        (answer) => {
          const contact = state.contacts.find(({ name }) => name === answer);
          return contact ? { name: contact.name, phoneNumber: contact.phoneNumber } : null;
        },
      ),

    async findPhotoUri(phoneNumber) {
      if (!permissions.controls.isGranted('contacts')) return null;
      const digits = extractDigits(phoneNumber);
      const contact = state.contacts.find((other) => extractDigits(other.phoneNumber) === digits);
      return contact?.photoUri ?? null;
    },
  };

  const controls = {
    setContacts: (contacts: Contact[]) => context.updateState(state, { contacts }),
  };

  return { service, controls };
}
