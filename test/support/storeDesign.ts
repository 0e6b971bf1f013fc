import { type Design } from '../../src/document/design';
import { EMPTY_HISTORY } from '../../src/document/history';
import { type Services } from '../../src/services/services';
import { DesignRepository } from '../../src/storage/database/DesignRepository';
import { migrateDatabase } from '../../src/storage/database/migrations';

/** Writes `design` to the database, as an earlier launch would have. */
export async function storeDesign(services: Services, design: Design): Promise<void> {
  const databaseQueue = await migrateDatabase(await services.openDatabase());
  const repository = new DesignRepository(databaseQueue, services.generateId);
  await repository.insertState({ design, history: EMPTY_HISTORY, mergeList: null });
}
