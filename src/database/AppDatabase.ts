import type { Database, DatabaseFile, SqlStatement } from '../services/Database';
import { ServiceError } from '../services/ServiceError';
import { migrateDatabase } from './migrateDatabase';

/** The migrated database. Every call rejects with `UNAVAILABLE` while it is not open. */
export class AppDatabase implements Database {
  private readonly file: DatabaseFile;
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
  }

  async queryRows<Row>(statement: SqlStatement): Promise<Row[]> {
    return this.getConnection().queryRows<Row>(statement);
  }

  async executeTransaction(statements: readonly SqlStatement[]): Promise<void> {
    const connection = this.getConnection();
    const deferredStatements = this.deferredStatements.splice(0);
    try {
      await connection.executeTransaction([...deferredStatements, ...statements]);
    } catch (error) {
      this.deferredStatements = [...deferredStatements, ...this.deferredStatements];
      throw error;
    }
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

  private getConnection(): Database {
    if (!this.connection) throw new ServiceError('UNAVAILABLE', 'The database is not open');
    return this.connection;
  }
}
