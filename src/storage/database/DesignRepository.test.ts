import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  addBlankDesign,
  createRectData,
  MERGE_LIST,
  openTestSession,
} from '../../../test/support/testSession';
import { InvalidDesignError } from '../../document/validation';
import { updateNodes } from '../../editor/commands/nodes';
import { createAppStores } from '../../editor/session/appStores';
import { UnsupportedVersionError } from '../errors';

const createRects = (count) => Array.from({ length: count }, () => createRectData());

async function openSavedSession(nodeCount) {
  const context = await openTestSession();
  const nodeIds = context.addNodes(createRects(nodeCount));
  await context.saver.saveChanges();
  return { context, nodeIds, database: await context.services.openDatabase() };
}

async function countChangedRows(database) {
  const [{ rowCount }] = await database.queryRows('SELECT total_changes() AS rowCount');
  return rowCount;
}

test('restores the design, its undo and redo steps and its merge list after a relaunch', async () => {
  const { context, nodeIds } = await openSavedSession(3);
  context.deleteNodes([nodeIds[0]]);
  context.addNodes();
  context.document.undo();
  context.session.setMergeList(MERGE_LIST);
  await context.saver.saveChanges();

  const relaunched = await context.relaunchApp();

  expect(relaunched.session.state).toEqual(context.session.state);
});

test('writes four rows for an edit to one of 300 nodes', async () => {
  const { context, nodeIds, database } = await openSavedSession(300);
  const initialRowCount = await countChangedRows(database);
  context.document.runTransaction('Hide', (draft) =>
    updateNodes(draft, [nodeIds[7]], { hidden: true }),
  );

  await context.saver.saveChanges();

  expect((await countChangedRows(database)) - initialRowCount).toBe(4);
});

test('writes 450 new nodes in three statements', async () => {
  const { context, database } = await openSavedSession(0);
  context.addNodes(createRects(450));
  const runStatement = jest.spyOn(database, 'runStatement');

  await context.saver.saveChanges();

  expect(runStatement.mock.calls.filter(([sql]) => sql.includes('INTO nodes'))).toHaveLength(3);
});

describe('a save that deletes nodes, adds two batches and sets a merge list', () => {
  const WRITE_ORDINALS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

  async function prepareSave() {
    const { context, nodeIds, database } = await openSavedSession(2);
    const previousState = context.session.state;
    context.deleteNodes([nodeIds[0]]);
    context.addNodes(createRects(201));
    context.session.setMergeList(MERGE_LIST);
    return { context, database, previousState };
  }

  test('makes ten writes', async () => {
    const { context } = await prepareSave();
    const initialWriteCount = context.services.disk.writeCount;

    await context.saver.saveChanges();

    expect(context.services.disk.writeCount - initialWriteCount).toBe(WRITE_ORDINALS.length);
  });

  test.each(WRITE_ORDINALS)('leaves the previous save when killed at write %i', async (ordinal) => {
    const { context, database, previousState } = await prepareSave();
    context.services.disk.failNthWrite(ordinal);
    // A killed process sends no ROLLBACK.
    const executeScript = database.executeScript.bind(database);
    database.executeScript = async (sql) => sql !== 'ROLLBACK' && executeScript(sql);

    await context.saver.saveChanges();

    expect((await context.relaunchApp()).session.state).toEqual(previousState);
  });

  test.each(WRITE_ORDINALS)('succeeds on retry after write %i fails', async (ordinal) => {
    const { context } = await prepareSave();
    context.services.disk.failNthWrite(ordinal);

    const results = [await context.saver.saveChanges(), await context.saver.saveChanges()];

    expect(results).toEqual([false, true]);
    expect(await context.loadStoredState()).toEqual(context.session.state);
  });

  test('reports the cause and keeps the previous save when SQLite runs out of pages', async () => {
    const { context, database, previousState } = await prepareSave();
    await database.executeScript('PRAGMA max_page_count = 1');

    await context.saver.saveChanges();

    expect(context.saver.error.message).toContain('database or disk is full');
    expect(await context.loadStoredState()).toEqual(previousState);
  });
});

describe('an unreadable history', () => {
  async function relaunchWithUnreadableHistory() {
    const { context, database } = await openSavedSession(1);
    context.addNodes();
    await context.saver.saveChanges();
    await database.executeScript("UPDATE history_entries SET data = '{' WHERE seq = 1");
    return context.relaunchApp();
  }

  test('does not keep the design from opening', async () => {
    const { document } = await relaunchWithUnreadableHistory();

    expect(Object.keys(document.design.nodes)).toHaveLength(2);
    expect(document.canUndo).toBe(false);
  });

  test('is replaced by the next save', async () => {
    const context = await relaunchWithUnreadableHistory();
    context.addNodes();

    await context.saver.saveChanges();

    expect((await context.loadStoredState()).history.entries).toHaveLength(1);
  });
});

test('rejects a design with an unreadable node instead of dropping the node', async () => {
  const { context, nodeIds, database } = await openSavedSession(2);

  await database.runStatement("UPDATE nodes SET data = '{' WHERE id = ?", [nodeIds[0]]);

  await expect(context.loadStoredState()).rejects.toThrow(InvalidDesignError);
});

test('lists the other designs when one summary is unreadable', async () => {
  const { context, database } = await openSavedSession(0);
  await database.executeScript("UPDATE designs SET metadata = '{'");
  await addBlankDesign(context.app, 'Poster');

  const { library } = await createAppStores(context.services.relaunch());

  expect(library.summaries.map(({ name }) => name)).toEqual(['Poster']);
});

test('deletes every row of a deleted design', async () => {
  const { context, database } = await openSavedSession(2);
  context.session.setMergeList(MERGE_LIST);
  await context.closeSession();

  await context.app.library.deleteDesign(context.designId);

  const sql = `SELECT data FROM nodes UNION SELECT data FROM history_entries
    UNION SELECT data FROM merge_lists`;
  expect(await database.queryRows(sql)).toEqual([]);
});

test('refuses a database from a later release', async () => {
  const services = createFakeServices();

  await (await services.openDatabase()).executeScript('PRAGMA user_version = 99');

  await expect(createAppStores(services)).rejects.toThrow(UnsupportedVersionError);
});
