import initializeSqlJs, { type Database as Connection } from 'sql.js';

import { type Database, type SqlValue } from '../../src/services/services';
import { type FakeDisk } from './FakeDisk';

const ALLOCATING_STATEMENT = /(^|;)\s*(INSERT|REPLACE|UPDATE|CREATE|ALTER)\b/i;
const NON_ALLOCATING_STATEMENT = /(^|;)\s*(DELETE|DROP|COMMIT)\b/i;

/** Real SQLite, in memory. */
export class FakeDatabase implements Database {
  private constructor(
    private readonly connection: Connection,
    private readonly disk: FakeDisk,
  ) {}

  static async open(disk: FakeDisk, fileBytes?: Uint8Array): Promise<FakeDatabase> {
    const sqlJs = await initializeSqlJs();
    return new FakeDatabase(new sqlJs.Database(fileBytes), disk);
  }

  async executeScript(sql: string): Promise<void> {
    this.recordWrite(sql);
    this.connection.exec(sql);
  }

  async runStatement(sql: string, parameters: SqlValue[] = []): Promise<void> {
    await this.queryRows(sql, parameters);
  }

  async queryRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    this.recordWrite(sql);
    const statement = this.connection.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  /** Rolls back any open transaction and returns the database file. */
  exportBytes(): Uint8Array {
    // The savepoint starts a transaction when none is open, so that ROLLBACK cannot fail.
    this.connection.exec('SAVEPOINT export; ROLLBACK');
    return this.connection.export();
  }

  private recordWrite(sql: string): void {
    const needsSpace = ALLOCATING_STATEMENT.test(sql);
    if (needsSpace || NON_ALLOCATING_STATEMENT.test(sql)) this.disk.recordWrite({ needsSpace });
  }
}
