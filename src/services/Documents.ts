export interface PickedDocument {
  /** Null when the provider reports no size. */
  sizeBytes: number | null;
  /** Decodes the file as UTF-8. Resolves null, without decoding, if it exceeds `maxBytes`. */
  readText(maxBytes: number): Promise<string | null>;
}

/** The system's save and open dialogs. The launcher is in the background while one is open. */
export interface Documents {
  /** Resolves false when the user cancels. */
  saveJsonDocument(fileName: string, text: string): Promise<boolean>;
  /** Resolves null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
