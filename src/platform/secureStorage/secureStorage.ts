import {
  deleteItem,
  getItem,
  getSupportedSecurityLevels,
  setItem,
} from 'react-native-sensitive-info';

import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { BiometricPrompt, SecureStorage } from '../../services/SecureStorage';
import { NativeDeviceSecurity } from '../../specs/NativeDeviceSecurity';
import { callNative } from '../callNative';
import { createNativeCallQueue } from '../nativeCallQueue';
import { resolveBiometricAccess } from './biometricAccess';
import { createMirroredStorage } from './createMirroredStorage';

// The library's default access control is biometric.
const VALUE_OPTIONS = { service: 'ninekey.values', accessControl: 'none' } as const;
const SENTINEL_OPTIONS = { service: 'ninekey.biometrics', accessControl: 'biometryAny' } as const;
const SENTINEL_KEY = 'sentinel';
const SENTINEL_VALUE = 'ninekey';
/** On Android 10 the library initialises the cipher before it prompts, which its own key refuses. */
const API_LEVEL_WITHOUT_BIOMETRY = 29;
/**
 * The library creates every key with `setUnlockedDeviceRequired`. On Android 12 to 14 such a key needs
 * a screen lock, is deleted with it, and is unusable after Smart Lock or a weak face unlock.
 */
const API_LEVELS_WITH_UNRELIABLE_KEYS = [31, 32, 33, 34];

const sensitiveInfoStorage: KeyValueStorage = {
  getItem: async (key) => (await getItem(key, VALUE_OPTIONS))?.value ?? null,
  setItem: async (key, value) => {
    await setItem(key, value, VALUE_OPTIONS);
  },
  removeItem: async (key) => {
    await deleteItem(key, VALUE_OPTIONS);
  },
};

const encryptedPreferences: KeyValueStorage = {
  getItem: (key) => NativeDeviceSecurity.getEncryptedItem(key),
  setItem: (key, value) => NativeDeviceSecurity.setEncryptedItem(key, value),
  removeItem: (key) => NativeDeviceSecurity.removeEncryptedItem(key),
};

function createPromptOptions({ title, cancelLabel }: BiometricPrompt) {
  return { ...SENTINEL_OPTIONS, authenticationPrompt: { title, cancel: cancelLabel } };
}

async function isBiometryAvailable(): Promise<boolean> {
  if (NativeDeviceSecurity.getApiLevel() === API_LEVEL_WITHOUT_BIOMETRY) return false;
  return (await getSupportedSecurityLevels()).biometry;
}

async function removeSentinel(): Promise<void> {
  await deleteItem(SENTINEL_KEY, SENTINEL_OPTIONS);
}

async function writeSentinel(prompt: BiometricPrompt) {
  // The library reuses an existing Keystore key, whose policy may be weaker or invalidated.
  await removeSentinel();
  return setItem(SENTINEL_KEY, SENTINEL_VALUE, createPromptOptions(prompt));
}

async function readSentinel(prompt: BiometricPrompt) {
  const item = await getItem(SENTINEL_KEY, createPromptOptions(prompt));
  return item?.value === SENTINEL_VALUE ? item : null;
}

export function createSecureStorage(): SecureStorage {
  // The library runs calls concurrently, so two writes of one key could otherwise finish out of order.
  const enqueue = createNativeCallQueue();
  const values = createMirroredStorage({
    primary: sensitiveInfoStorage,
    mirror: encryptedPreferences,
    isMirrorNeeded: () =>
      API_LEVELS_WITH_UNRELIABLE_KEYS.includes(NativeDeviceSecurity.getApiLevel()),
  });
  return {
    getItem: (key) => enqueue(() => values.getItem(key)),
    setItem: (key, value) => enqueue(() => values.setItem(key, value)),
    removeItem: (key) => enqueue(() => values.removeItem(key)),
    isBiometryAvailable: () => callNative(isBiometryAvailable),
    writeBiometricSentinel: (prompt) =>
      callNative(() => resolveBiometricAccess(() => writeSentinel(prompt))),
    readBiometricSentinel: (prompt) =>
      callNative(() => resolveBiometricAccess(() => readSentinel(prompt))),
    removeBiometricSentinel: () => callNative(removeSentinel),
  };
}
