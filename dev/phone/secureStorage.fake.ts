import type {
  BiometricAccess,
  BiometricPrompt,
  SecureStorage,
} from '../../src/services/SecureStorage';
import { ServiceError } from '../../src/services/ServiceError';
import type { Disk } from './disk';
import { createFakeKeyValueStorage } from './keyValueStorage.fake';
import type { PhoneContext } from './PhoneContext';
import { isConfirmed, type SystemDialogs } from './systemDialogs';

/** With `silentFallback`, biometry is reported as available but the sentinel is not protected. */
export const BIOMETRY_MODES = ['enrolled', 'unavailable', 'silentFallback'] as const;
type BiometryMode = (typeof BIOMETRY_MODES)[number];

interface BiometryState {
  mode: BiometryMode;
  sentinel: { isProtected: boolean } | null;
}

/** As on a phone, the keystore's keys are unusable while the screen is locked. */
export function createFakeSecureStorage(
  context: PhoneContext,
  disk: Disk,
  dialogs: SystemDialogs,
  isScreenLocked: () => boolean,
) {
  const values = createFakeKeyValueStorage(context, disk, 'secureStorage');
  const state = context.createState<BiometryState>('biometry', {
    mode: 'enrolled',
    sentinel: null,
  });

  function assertKeyUsable(): void {
    if (isScreenLocked()) throw new ServiceError('UNKNOWN', 'The key requires an unlocked phone');
  }

  async function authenticateUser(
    prompt: BiometricPrompt,
    isProtected: boolean,
  ): Promise<BiometricAccess> {
    if (!isProtected) return { status: 'completed', isBiometryEnforced: false };
    const isAuthenticated = await dialogs.showDialog(
      {
        kind: 'biometricPrompt',
        layout: 'dialog',
        ...prompt,
        message: 'Touch the fingerprint sensor.',
        options: [{ answer: 'confirm', label: 'Touch sensor' }],
      },
      isConfirmed,
    );
    return isAuthenticated
      ? { status: 'completed', isBiometryEnforced: true }
      : { status: 'cancelled' };
  }

  const service: SecureStorage = {
    ...values.service,

    async getItem(key) {
      const value = await values.service.getItem(key);
      // A missing item needs no decryption.
      if (value !== null) assertKeyUsable();
      return value;
    },

    async setItem(key, value) {
      assertKeyUsable();
      await values.service.setItem(key, value);
    },

    isBiometryAvailable: async () => state.mode !== 'unavailable',

    async writeBiometricSentinel(prompt) {
      const isProtected = state.mode === 'enrolled';
      const access = await authenticateUser(prompt, isProtected);
      if (access.status === 'completed') {
        disk.beginWrite('secureStorage');
        state.sentinel = { isProtected };
      }
      return access;
    },

    async readBiometricSentinel(prompt) {
      disk.assertReadable('secureStorage');
      if (!state.sentinel || (state.sentinel.isProtected && state.mode === 'unavailable')) {
        return { status: 'missing' };
      }
      return authenticateUser(prompt, state.sentinel.isProtected && state.mode === 'enrolled');
    },

    async removeBiometricSentinel() {
      disk.beginWrite('secureStorage');
      state.sentinel = null;
    },
  };

  const controls = {
    ...values.controls,
    getBiometryMode: () => state.mode,
    setBiometryMode: (mode: BiometryMode) => context.updateState(state, { mode }),

    /** The system invalidates the key when the screen lock is removed, for example. */
    invalidateBiometricKey: () => context.updateState(state, { sentinel: null }),
  };

  return { service, controls };
}
