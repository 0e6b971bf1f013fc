import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createDesignFile } from '../../test/support/testSession';
import { createAppStores } from '../editor/session/appStores';

const readFixture = (name) =>
  new Uint8Array(readFileSync(join(__dirname, '../../test/fixtures/storage', name)));

async function openFileFixture() {
  const { library, sessions } = await createAppStores(createFakeServices());
  const designId = await library.importDesignFile(
    createDesignFile(readFixture('version-1.design')),
  );
  return sessions.openSession(designId);
}

async function openDatabaseFixture() {
  const services = createFakeServices({ databaseBytes: readFixture('version-1.sqlite') });
  const { library, sessions } = await createAppStores(services);
  return sessions.openSession(library.summaries[0].id);
}

describe.each([
  ['design file', openFileFixture],
  ['database', openDatabaseFixture],
])('the version 1 %s', (_description, openFixture) => {
  test('opens with a node of every type', async () => {
    const { state } = await openFixture();

    const types = Object.values(state.design.nodes).map(({ type }) => type);
    expect(types.sort().join(' ')).toBe(
      'ellipse emoji group icon image path polygon qr rect star text',
    );
  });

  test('opens with its name, pages, guide and merge list', async () => {
    const { state } = await openFixture();

    expect(state).toMatchObject({
      design: { name: 'Menu', pages: [{ guides: [] }, { guides: [{ axis: 'v', position: 50 }] }] },
      mergeList: { rows: [['Name'], ['Nguyễn'], ['Мария']] },
    });
  });

  test('undoes to a blank page in five steps', async () => {
    const { document } = (await openFixture()).editor;

    for (let stepIndex = 0; stepIndex < 5; stepIndex++) document.undo();

    expect(document.design.nodes).toEqual({});
  });

  test('redoes the step that was undone', async () => {
    const { document } = (await openFixture()).editor;

    document.redo();

    expect(Object.keys(document.design.nodes)).toHaveLength(12);
  });
});

test('the version 1 database offers its recovery snapshot', async () => {
  const { saver } = await openDatabaseFixture();

  expect(saver.recoveryOffer.design.name).toBe('Unsaved name');
});
