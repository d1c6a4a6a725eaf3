import type { PickedContact } from '../../../src/services/Contacts';
import { createIconUri } from '../appIcons';

interface Contact extends PickedContact {
  photoUri: string | null;
}

/** The numbers are from the ranges that the United Kingdom reserves for fiction. */
export const SAMPLE_CONTACTS: Contact[] = [
  { name: 'Dentist', phoneNumber: '020 7946 0321', photoUri: null },
  { name: 'Garage', phoneNumber: '(0161) 496-0754', photoUri: null },
  {
    name: 'Home',
    phoneNumber: '+44 (20) 7946-0000',
    photoUri: createIconUri('home', { glyph: 'House', color: '#159c8c' }),
  },
  {
    name: 'Office',
    phoneNumber: '+44 7700 900123',
    photoUri: createIconUri('office', { glyph: 'Building', color: '#5560e8' }),
  },
];
