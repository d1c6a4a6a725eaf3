import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { Database, DatabaseFile, SqlStatement } from '../../src/services/Database';
import { ServiceError } from '../../src/services/ServiceError';
import type { Disk } from './disk';
import type { PhoneContext } from './PhoneContext';

const CORRUPT_FILE_BYTES = new Uint8Array(4096).fill(0xa5);
const CORRUPTION_MESSAGE = /not a database|malformed/;

function runSql<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    throw new ServiceError(CORRUPTION_MESSAGE.test(message) ? 'DATA_CORRUPT' : 'UNKNOWN', message);
  }
}

function selectRows<Row>(connection: SqlJsDatabase, { sql, params = [] }: SqlStatement): Row[] {
  const statement = connection.prepare(sql, [...params]);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

function commitStatements(connection: SqlJsDatabase, statements: readonly SqlStatement[]): void {
  connection.run('BEGIN');
  try {
    statements.forEach(({ sql, params = [] }) => connection.run(sql, [...params]));
    connection.run('COMMIT');
  } catch (error) {
    connection.run('ROLLBACK');
    throw error;
  }
}

interface DatabaseOptions {
  fileBytes?: Uint8Array | null;
  /** Where a browser loads SQLite's WebAssembly module from. Node finds it without one. */
  sqlWasmUrl?: string;
}

/** Real SQLite, compiled to WebAssembly, with the file in memory. */
export function createFakeDatabaseFile(
  context: PhoneContext,
  disk: Disk,
  { fileBytes = null, sqlWasmUrl }: DatabaseOptions,
) {
  const state = context.createState('database', { quarantinedFileCount: 0 });
  let openConnection: SqlJsDatabase | null = null;
  let closedFileBytes = fileBytes;
  /** Incremented by `quarantine`, which invalidates the handles that `open` returned. */
  let fileGeneration = 0;

  const loadSqlJs = () => initSqlJs(sqlWasmUrl ? { locateFile: () => sqlWasmUrl } : undefined);

  function getConnection(sqlJs: initSqlJs.SqlJsStatic): SqlJsDatabase {
    openConnection ??= new sqlJs.Database(closedFileBytes?.slice()).run('PRAGMA foreign_keys = ON');
    return openConnection;
  }

  function replaceFile(bytes: Uint8Array | null): void {
    openConnection?.close();
    openConnection = null;
    closedFileBytes = bytes;
  }

  /** sql.js resets the pragmas of a connection that it exports, so the next call opens a new one. */
  function exportFile(): Uint8Array | null {
    if (openConnection) replaceFile(openConnection.export());
    return closedFileBytes;
  }

  const service: DatabaseFile = {
    async open(): Promise<Database> {
      const sqlJs = await loadSqlJs();
      const openedGeneration = fileGeneration;
      disk.assertReadable('database');

      function getCurrentConnection(): SqlJsDatabase {
        if (openedGeneration !== fileGeneration) throw new Error('The database is closed');
        return getConnection(sqlJs);
      }

      return {
        async queryRows<Row>(statement: SqlStatement) {
          disk.assertReadable('database');
          return runSql(() => selectRows<Row>(getCurrentConnection(), statement));
        },

        async executeTransaction(statements) {
          disk.beginWrite('database');
          runSql(() => commitStatements(getCurrentConnection(), statements));
        },
      };
    },

    async quarantine() {
      replaceFile(null);
      fileGeneration += 1;
      state.quarantinedFileCount += 1;
    },
  };

  const controls = {
    getQuarantinedFileCount: () => state.quarantinedFileCount,
    exportFile,
    corruptFile: () => replaceFile(CORRUPT_FILE_BYTES),
    deleteFile: () => replaceFile(null),

    /** Runs one statement, which may write, outside the launcher and its injected faults. */
    async runStatement<Row>(sql: string, params: SqlStatement['params'] = []): Promise<Row[]> {
      return selectRows<Row>(getConnection(await loadSqlJs()), { sql, params });
    },
  };

  return { service, controls };
}
