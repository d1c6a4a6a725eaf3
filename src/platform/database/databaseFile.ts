import { exists, moveFile } from '@dr.pogodin/react-native-fs';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseFile } from '../../services/Database';
import { createNativeCallQueue } from '../nativeCallQueue';
import { createDatabase } from './createDatabase';

const DATABASE_NAME = 'ninekey.db';
// A journal left under the original name would be replayed into the new database.
const FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

async function renameDatabaseFiles(newName: string): Promise<void> {
  for (const suffix of FILE_SUFFIXES) {
    const path = `${defaultDatabaseDirectory}/${DATABASE_NAME}${suffix}`;
    if (await exists(path)) await moveFile(path, `${defaultDatabaseDirectory}/${newName}${suffix}`);
  }
}

export function createDatabaseFile(): DatabaseFile {
  const enqueue = createNativeCallQueue();
  let connection: SQLiteDatabase | null = null;
  return {
    open: () =>
      enqueue(async () => {
        connection ??= await openDatabaseAsync(DATABASE_NAME);
        return createDatabase(connection, enqueue);
      }),
    quarantine: () =>
      enqueue(async () => {
        const openConnection = connection;
        connection = null;
        await openConnection?.closeAsync();
        await renameDatabaseFiles(`ninekey-corrupt-${Date.now()}.db`);
      }),
  };
}
