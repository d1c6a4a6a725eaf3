type ScreenLockConfirmation = 'confirmed' | 'cancelled' | 'noScreenLock';

export interface DeviceSecurity {
  createUuid(): string;
  /** 16 random bytes as hex. */
  createSalt(): Promise<string>;
  /** PBKDF2-HMAC-SHA256 with a 32-byte output, as hex. Computed off the UI thread. */
  derivePasskeyHash(passkey: string, saltHex: string, iterationCount: number): Promise<string>;
  /** Prompts for the phone's PIN, pattern or password. The launcher may be paused meanwhile. */
  confirmScreenLock(title: string): Promise<ScreenLockConfirmation>;
}
