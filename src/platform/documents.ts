import {
  CachesDirectoryPath,
  copyFile,
  exists,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, pick, saveDocuments } from '@react-native-documents/picker';

import type { Documents, PickedDocument } from '../services/Documents';
import { logError } from '../utils/logError';
import { callNative, getNativeErrorCode } from './callNative';

async function catchCancellation<Result>(dialogResult: Promise<Result>): Promise<Result | null> {
  try {
    return await dialogResult;
  } catch (error) {
    if (getNativeErrorCode(error) === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

async function withTemporaryFile<Result>(
  operation: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = `${CachesDirectoryPath}/document-${Date.now()}.json`;
  try {
    return await operation(path);
  } finally {
    if (await exists(path)) await unlink(path);
  }
}

/**
 * The picker opens its target with mode "w", which from Android 10 can leave the end of a longer
 * file in place. `writeFile` truncates, but cloud providers refuse its mode, so it is the fallback.
 */
async function truncateOverwrittenDocument(uri: string, text: string): Promise<void> {
  const savedText = await readFile(uri, 'utf8').catch((error: unknown) => {
    logError('Reading the saved document back', error);
    return text;
  });
  if (savedText.length > text.length) await writeFile(uri, text, 'utf8');
}

function saveJsonDocument(fileName: string, text: string): Promise<boolean> {
  return withTemporaryFile(async (path) => {
    await writeFile(path, text, 'utf8');
    const responses = await catchCancellation(
      saveDocuments({ sourceUris: [`file://${path}`], mimeType: 'application/json', fileName }),
    );
    if (!responses) return false;
    const [{ uri, error }] = responses;
    if (error) throw new Error(error);
    await truncateOverwrittenDocument(uri, text);
    return true;
  });
}

/** Copies the document first, because a provider can report no size or a wrong one. */
function readDocumentText(uri: string, maxBytes: number): Promise<string | null> {
  return withTemporaryFile(async (path) => {
    await copyFile(uri, path);
    const { size } = await stat(path);
    return size > maxBytes ? null : readFile(path, 'utf8');
  });
}

async function pickDocument(): Promise<PickedDocument | null> {
  // No type filter: mail and file apps save JSON under several MIME types.
  const responses = await catchCancellation(pick({ mode: 'open' }));
  if (!responses) return null;
  const [{ uri, size }] = responses;
  return {
    sizeBytes: size,
    readText: async (maxBytes) =>
      size !== null && size > maxBytes ? null : callNative(() => readDocumentText(uri, maxBytes)),
  };
}

export const documents: Documents = {
  saveJsonDocument: (fileName, text) => callNative(() => saveJsonDocument(fileName, text)),
  pickDocument: () => callNative(pickDocument),
};
