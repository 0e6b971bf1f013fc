import { type Database } from '../../services/services';
import { TaskQueue } from '../TaskQueue';

type DatabaseTask<Result> = (database: Database) => Promise<Result>;

/**
 * Gives the connection to one task at a time. A transaction belongs to its connection, so a
 * statement from another task would otherwise join it or read its uncommitted rows.
 */
export class DatabaseQueue {
  private readonly queue = new TaskQueue();

  constructor(private readonly database: Database) {}

  runRead<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return this.queue.runTask(() => task(this.database));
  }

  runTransaction(task: DatabaseTask<void>): Promise<void> {
    const { database } = this;
    return this.queue.runTask(async () => {
      try {
        await database.executeScript('BEGIN IMMEDIATE');
        await task(database);
        await database.executeScript('COMMIT');
      } catch (error) {
        // On a full disk SQLite may have rolled back already, and ROLLBACK then fails.
        await Promise.allSettled([database.executeScript('ROLLBACK')]);
        throw error;
      }
    });
  }
}
