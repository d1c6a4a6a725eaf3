export interface LinkHandler {
  packageName: string;
  /** True when the package handles every web address. */
  isBrowser: boolean;
}

export interface Links {
  /** The packages of the personal profile that can open `uri`. */
  findHandlers(uri: string): Promise<LinkHandler[]>;
  /** Opens `uri`, in `packageName` if given. Rejects with `NOT_FOUND` when no activity handles it. */
  openLink(uri: string, packageName?: string): Promise<void>;
  /** Rejects with `PERMISSION_DENIED` without the calls permission. */
  placeCall(phoneNumber: string): Promise<void>;
  openDialer(phoneNumber: string): Promise<void>;
}
