import type { Database, DatabaseFile, SqlStatement } from '../services/Database';
import { ServiceError } from '../services/ServiceError';
import { TaskQueue } from '../utils/TaskQueue';
import { migrateDatabase } from './migrateDatabase';

/** The migrated database. Every call rejects with `UNAVAILABLE` while it is not open. */
export class AppDatabase implements Database {
  private readonly file: DatabaseFile;
  private readonly transactionQueue = new TaskQueue();
  private connection: Database | null = null;
  private deferredStatements: SqlStatement[] = [];

  constructor(file: DatabaseFile) {
    this.file = file;
  }

  get isOpen(): boolean {
    return this.connection !== null;
  }

  async open(): Promise<void> {
    const connection = await this.file.open();
    await migrateDatabase(connection);
    this.connection = connection;
  }

  /** Stops all access, so that rows that could not be read are not overwritten either. */
  disconnect(): void {
    this.connection = null;
    this.deferredStatements = [];
  }

  async queryRows<Row>(statement: SqlStatement): Promise<Row[]> {
    return this.getConnection().queryRows<Row>(statement);
  }

  /** One at a time, so that a deferred statement is never retried after a newer one has committed. */
  executeTransaction(statements: readonly SqlStatement[]): Promise<void> {
    return this.transactionQueue.run(async () => {
      const deferredCount = this.deferredStatements.length;
      await this.getConnection().executeTransaction([...this.deferredStatements, ...statements]);
      this.deferredStatements.splice(0, deferredCount);
    });
  }

  /**
   * For a change that the store has applied already. If the write fails, `statements` are retried
   * ahead of the next transaction, which may refer to their rows.
   */
  async executeWithRetry(statements: readonly SqlStatement[]): Promise<void> {
    this.getConnection();
    this.deferredStatements = [...this.deferredStatements, ...statements];
    await this.executeTransaction([]);
  }

  async retryDeferredStatements(): Promise<void> {
    if (this.deferredStatements.length > 0) await this.executeTransaction([]);
  }

  /** Preserves a corrupt file under another name, and opens an empty database. */
  replaceFile(): Promise<void> {
    return this.transactionQueue.run(async () => {
      this.disconnect();
      await this.file.quarantine();
      await this.open();
    });
  }

  private getConnection(): Database {
    if (!this.connection) throw new ServiceError('UNAVAILABLE', 'The database is not open');
    return this.connection;
  }
}
