import { z } from 'zod';

import { readRecord, upsertRecord } from '../../database/records';
import type { PackageRef } from '../../services/AppCatalog';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { AsyncThunk } from '../../store/types';
import { removeDuplicates } from '../../utils/collections';
import { logError } from '../../utils/logError';
import { getPackageKey } from '../apps/appEntry';
import { reportSaveFailure } from '../storage/commitChange';
import { storageIssueDetected } from '../storage/storageSlice';
import { getHidingKeys } from './hiddenKeys';
import { readVaultConfig } from './vaultConfig';
import { hiddenKeysChanged, selectHiddenKeys } from './vaultSlice';

// The hidden set is stored twice: in SQLite, and as a mirror in the key-value storage. A package is
// hidden if either copy lists it, so no lost file or interrupted write can expose one.

export const HIDDEN_KEYS_MIRROR_KEY = 'hiddenPackages';

/** Null when the copy is missing or unreadable. */
type StoredCopy = string[] | null;

async function parseCopy(textPromise: Promise<string | null>): Promise<StoredCopy> {
  try {
    const text = await textPromise;
    return text === null ? null : z.array(z.string()).parse(JSON.parse(text));
  } catch (error) {
    logError('Reading the hidden set', error);
    return null;
  }
}

export function writeMirror(
  storage: KeyValueStorage,
  hiddenKeys: readonly string[],
): Promise<void> {
  return storage.setItem(HIDDEN_KEYS_MIRROR_KEY, JSON.stringify(hiddenKeys));
}

/** An app can be hidden only while a passkey is set. A read rejects while the phone is locked. */
async function mayHaveHiddenApps(secureStorage: KeyValueStorage): Promise<boolean> {
  try {
    return (await readVaultConfig(secureStorage)) !== null;
  } catch (error) {
    logError('Reading the vault configuration', error);
    return true;
  }
}

/** Loads the union of both copies, and repairs the one that differs. */
export const loadHiddenKeys =
  (): AsyncThunk =>
  async (dispatch, _getState, { database, keyValueStorage, secureStorage }) => {
    const copies = await Promise.all([
      parseCopy(readRecord(database, 'hiddenPackages')),
      parseCopy(keyValueStorage.getItem(HIDDEN_KEYS_MIRROR_KEY)),
    ]);
    const readableCopies = copies.filter((copy) => copy !== null);
    if (readableCopies.length === 0 && (await mayHaveHiddenApps(secureStorage))) return;

    const hiddenKeys = removeDuplicates(readableCopies.flat());
    dispatch(hiddenKeysChanged(hiddenKeys));

    const [databaseCopy, mirrorCopy] = copies;
    const isStale = (copy: StoredCopy) => copy === null || copy.length < hiddenKeys.length;
    try {
      if (isStale(mirrorCopy)) await writeMirror(keyValueStorage, hiddenKeys);
      if (isStale(databaseCopy) && database.isOpen) {
        await database.executeTransaction([upsertRecord('hiddenPackages', hiddenKeys)]);
      }
    } catch (error) {
      logError('Repairing the hidden set', error);
      dispatch(storageIssueDetected('writeFailed'));
    }
  };

/** Rejects unless both copies were written. `getNextKeys` returns null when nothing changes. */
const writeHiddenKeys =
  (getNextKeys: (keys: string[] | null) => string[] | null): AsyncThunk =>
  (dispatch, getState, { database, keyValueStorage, writeQueue }) =>
    writeQueue.run(async () => {
      const previousKeys = selectHiddenKeys(getState());
      const nextKeys = getNextKeys(previousKeys);
      if (nextKeys === null) return;

      await writeMirror(keyValueStorage, nextKeys);
      try {
        await database.executeTransaction([upsertRecord('hiddenPackages', nextKeys)]);
      } catch (error) {
        if (previousKeys) await writeMirror(keyValueStorage, previousKeys);
        throw error;
      }
      dispatch(hiddenKeysChanged(nextKeys));
    });

/** Resolves false, with a toast, if saving fails. */
const updateHiddenKeys =
  (getNextKeys: (keys: string[] | null) => string[] | null): AsyncThunk<boolean> =>
  async (dispatch) => {
    try {
      await dispatch(writeHiddenKeys(getNextKeys));
      return true;
    } catch (error) {
      dispatch(reportSaveFailure(error));
      return false;
    }
  };

function removePackages(
  keys: string[] | null,
  packageRefs: readonly PackageRef[],
): string[] | null {
  const removedKeys = new Set(packageRefs.flatMap(getHidingKeys));
  if (!keys?.some((key) => removedKeys.has(key))) return null;
  return keys.filter((key) => !removedKeys.has(key));
}

/** A passkey must be set. */
export const hidePackage = (packageRef: PackageRef) =>
  updateHiddenKeys((keys) => keys && removeDuplicates([...keys, getPackageKey(packageRef)]));

export const unhidePackage = (packageRef: PackageRef) =>
  updateHiddenKeys((keys) => removePackages(keys, [packageRef]));

/** For uninstalled packages. If the write fails they stay in the set, which exposes nothing. */
export const pruneHiddenPackages =
  (packageRefs: readonly PackageRef[]): AsyncThunk =>
  (dispatch) =>
    dispatch(writeHiddenKeys((keys) => removePackages(keys, packageRefs))).catch((error: unknown) =>
      logError('Removing uninstalled packages from the hidden set', error),
    );

/** Only for a user who has passed the passkey or the phone's screen lock. */
export const unhideAllPackages = (): AsyncThunk<boolean> => async (dispatch, getState) => {
  const isSaved = await dispatch(updateHiddenKeys(() => []));
  // A lost set must end even on a phone that cannot write, or no app could be opened.
  if (selectHiddenKeys(getState()) === null) dispatch(hiddenKeysChanged([]));
  return isSaved;
};
