import type { KeyValueStorage } from './KeyValueStorage';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export type BiometricAccess =
  /**
   * The storage library falls back to weaker policies silently, down to none. Only
   * `isBiometryEnforced: true` means that the user passed a biometric prompt.
   */
  | { status: 'completed'; isBiometryEnforced: boolean }
  | { status: 'cancelled' }
  /** The sentinel does not exist, or the system invalidated its key. */
  | { status: 'missing' };

/** Keystore-encrypted storage. The key-value methods never prompt. */
export interface SecureStorage extends KeyValueStorage {
  isBiometryAvailable(): Promise<boolean>;
  /** Stores a constant value whose key requires biometrics. */
  writeBiometricSentinel(prompt: BiometricPrompt): Promise<BiometricAccess>;
  readBiometricSentinel(prompt: BiometricPrompt): Promise<BiometricAccess>;
  removeBiometricSentinel(): Promise<void>;
}
