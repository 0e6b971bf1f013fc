import { openDatabase as openSqliteDatabase } from '../../src/device/storage/database';
import { keyValueStore as asyncStorage } from '../../src/device/storage/keyValueStore';
import { type Database, type KeyValueStore } from '../../src/services/services';
import { assertFreeSpace, isSimulated, waitWhileSimulated } from '../simulations/conditions';

const ALLOCATING_STATEMENT = /^\s*(INSERT|REPLACE|UPDATE)\b/i;

export async function openDatabase(): Promise<Database> {
  if (isSimulated('databaseUnavailable')) throw new Error('simulated database failure');
  const database = await openSqliteDatabase();
  return {
    ...database,
    async queryRows(sql, parameters) {
      await waitWhileSimulated('databaseStalled');
      return database.queryRows(sql, parameters);
    },
    async runStatement(sql, parameters) {
      if (ALLOCATING_STATEMENT.test(sql)) assertFreeSpace();
      await database.runStatement(sql, parameters);
    },
  };
}

export const keyValueStore: KeyValueStore = {
  ...asyncStorage,
  async setItem(key, value) {
    assertFreeSpace();
    await asyncStorage.setItem(key, value);
  },
};
