type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: readonly SqlValue[];
}

/** Calls run in order, one at a time. They reject with `DATA_CORRUPT`, `STORAGE_FULL` or `UNKNOWN`. */
export interface Database {
  queryRows<Row>(statement: SqlStatement): Promise<Row[]>;
  /** Commits every statement or none. */
  executeTransaction(statements: readonly SqlStatement[]): Promise<void>;
}

export interface DatabaseFile {
  /** Creates the file if it does not exist. */
  open(): Promise<Database>;
  /** Closes the file and renames it, so that it is preserved and the next `open` creates a new one. */
  quarantine(): Promise<void>;
}
