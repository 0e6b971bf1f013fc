import { openDatabaseAsync } from 'expo-sqlite';

import { type Database, type SqlValue } from '../../services/services';
import { throwStorageError } from '../nativeErrors';

const DATABASE_NAME = 'designs.db';

export async function openDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME).catch(throwStorageError);
  return {
    executeScript: (sql) => connection.execAsync(sql).catch(throwStorageError),
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, parameters).catch(throwStorageError);
    },
    queryRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      connection.getAllAsync<Row>(sql, parameters).catch(throwStorageError),
  };
}
