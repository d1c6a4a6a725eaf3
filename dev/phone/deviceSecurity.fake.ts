import type { DeviceSecurity } from '../../src/services/DeviceSecurity';
import type { PhoneContext } from './PhoneContext';
import { isConfirmed, type SystemDialogs } from './systemDialogs';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const HASH_WORD_COUNT = 8;

function hashWithFnv1a(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

/**
 * 32 bytes as hex. Not a cryptographic hash. Only the digits a to f are used, so that a test that
 * searches the stored data for a numeric passkey cannot find it by chance.
 */
function createDigest(text: string): string {
  const words = Array.from({ length: HASH_WORD_COUNT }, (_, index) =>
    hashWithFnv1a(`${index}:${text}`).toString(6).padStart(8, '0').slice(-8),
  );
  return words.join('').replace(/\d/g, (digit) => (Number(digit) + 10).toString(16));
}

/** Random values come from a counter, so that a seeded test is reproducible. */
export function createFakeDeviceSecurity(context: PhoneContext, dialogs: SystemDialogs) {
  const state = context.createState('security', { hasScreenLock: true, nextSeed: 1 });

  const service: Omit<DeviceSecurity, 'createUuid'> = {
    createSalt: async () => createDigest(`salt:${state.nextSeed++}`).slice(0, 32),

    derivePasskeyHash: async (passkey, saltHex, iterationCount) =>
      createDigest(`${passkey}:${saltHex}:${iterationCount}`),

    async confirmScreenLock(title) {
      if (!state.hasScreenLock) return 'noScreenLock';
      return dialogs.showDialog(
        {
          kind: 'screenLockPrompt',
          layout: 'dialog',
          title,
          message: 'Confirm your PIN, pattern or password.',
          options: [{ answer: 'confirm', label: 'Confirm' }],
        },
        (answer) => (isConfirmed(answer) ? 'confirmed' : 'cancelled'),
      );
    },
  };

  function createUuid(): string {
    const digest = createDigest(`uuid:${state.nextSeed++}`);
    return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-4$3-a$4-$5');
  }

  const controls = {
    hasScreenLock: () => state.hasScreenLock,
    setScreenLockEnabled: (hasScreenLock: boolean) => context.updateState(state, { hasScreenLock }),
  };

  return { service, createUuid, controls };
}
