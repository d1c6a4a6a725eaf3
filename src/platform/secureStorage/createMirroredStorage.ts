import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { logError } from '../../utils/logError';

interface MirroredStorageOptions {
  primary: KeyValueStorage;
  mirror: KeyValueStorage;
  /** Decides only where values are written. `mirror` is always read, since a system update can change the answer. */
  isMirrorNeeded: () => boolean;
}

/**
 * Keeps values available while `primary` cannot use its key. Each store holds the current value or
 * none, so an old passkey or failure count never returns. Calls must not overlap.
 */
export function createMirroredStorage({
  primary,
  mirror,
  isMirrorNeeded,
}: MirroredStorageOptions): KeyValueStorage {
  async function getItem(key: string): Promise<string | null> {
    let primaryValue: string | null;
    try {
      primaryValue = await primary.getItem(key);
    } catch (error) {
      const mirrorValue = await mirror.getItem(key);
      // Null would report an unreadable value as absent.
      if (mirrorValue === null) throw error;
      return mirrorValue;
    }
    return primaryValue ?? mirror.getItem(key);
  }

  async function setItem(key: string, value: string): Promise<void> {
    if (!isMirrorNeeded()) {
      await primary.setItem(key, value);
      await mirror.removeItem(key);
      return;
    }
    await mirror.setItem(key, value);
    try {
      await primary.setItem(key, value);
    } catch (error) {
      logError('Writing to the primary secure storage', error);
      await primary.removeItem(key);
    }
  }

  async function removeItem(key: string): Promise<void> {
    await mirror.removeItem(key);
    await primary.removeItem(key);
  }

  return { getItem, setItem, removeItem };
}
