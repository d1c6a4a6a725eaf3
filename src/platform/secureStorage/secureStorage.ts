import {
  deleteItem,
  getItem,
  getSupportedSecurityLevels,
  setItem,
} from 'react-native-sensitive-info';

import type { BiometricPrompt, SecureStorage } from '../../services/SecureStorage';
import { NativeDeviceSecurity } from '../../specs/NativeDeviceSecurity';
import { callNative } from '../callNative';
import { createNativeCallQueue } from '../nativeCallQueue';
import { resolveBiometricAccess } from './biometricAccess';

// The library's default access control is biometric.
const VALUE_OPTIONS = { service: 'ninekey.values', accessControl: 'none' } as const;
const SENTINEL_OPTIONS = { service: 'ninekey.biometrics', accessControl: 'biometryAny' } as const;
const SENTINEL_KEY = 'sentinel';
const SENTINEL_VALUE = 'ninekey';
/** On Android 10 the library initialises the cipher before it prompts, which its own key refuses. */
const API_LEVEL_WITHOUT_BIOMETRY = 29;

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
  return {
    getItem: (key) => enqueue(async () => (await getItem(key, VALUE_OPTIONS))?.value ?? null),
    setItem: (key, value) =>
      enqueue(async () => {
        await setItem(key, value, VALUE_OPTIONS);
      }),
    removeItem: (key) =>
      enqueue(async () => {
        await deleteItem(key, VALUE_OPTIONS);
      }),
    isBiometryAvailable: () => callNative(isBiometryAvailable),
    writeBiometricSentinel: (prompt) =>
      callNative(() => resolveBiometricAccess(() => writeSentinel(prompt))),
    readBiometricSentinel: (prompt) =>
      callNative(() => resolveBiometricAccess(() => readSentinel(prompt))),
    removeBiometricSentinel: () => callNative(removeSentinel),
  };
}
