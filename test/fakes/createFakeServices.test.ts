import { StorageFullError } from '../../src/services/errors';
import { createFakeServices } from './createFakeServices';

async function createServicesWithTable() {
  const services = createFakeServices();
  const database = await services.openDatabase();
  await database.executeScript('CREATE TABLE notes (title TEXT)');
  return { services, database };
}

test('keeps only committed rows after a relaunch', async () => {
  const { services, database } = await createServicesWithTable();
  await database.runStatement('INSERT INTO notes VALUES (?)', ['committed']);
  await database.executeScript('BEGIN');
  await database.runStatement('INSERT INTO notes VALUES (?)', ['uncommitted']);

  const reopened = await services.relaunch().openDatabase();

  expect(await reopened.queryRows('SELECT title FROM notes')).toEqual([{ title: 'committed' }]);
});

test('rejects an insert while the disk is full', async () => {
  const { services, database } = await createServicesWithTable();
  services.disk.isFull = true;

  const insertion = database.runStatement('INSERT INTO notes VALUES (?)', ['title']);

  await expect(insertion).rejects.toThrow(StorageFullError);
});

test('fails only the Nth write', async () => {
  const { disk, fileSystem } = createFakeServices();
  disk.failNthWrite(2);

  await Promise.allSettled(
    ['a', 'b', 'c'].map((name) => fileSystem.writeFile(`cache/files/${name}`, new Uint8Array(1))),
  );

  expect(await fileSystem.listFileNames('cache/files')).toEqual(['a', 'c']);
});

test('fires the due timers in time order', async () => {
  const { clock } = createFakeServices();
  const firedDelays = [];
  for (const delayMs of [300, 100, 200]) clock.startTimer(() => firedDelays.push(delayMs), delayMs);

  await clock.advanceTime(200);

  expect(firedDelays).toEqual([100, 200]);
});
