export interface PickedContact {
  name: string;
  /** As stored in the contact, with its formatting. */
  phoneNumber: string;
}

export interface Contacts {
  /** Opens the system picker, which needs no permission. Resolves null when cancelled. */
  pickContact(): Promise<PickedContact | null>;
  /** Resolves null without the contacts permission, or when the contact has no photo. */
  findPhotoUri(phoneNumber: string): Promise<string | null>;
}
