import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readFileSync } from 'node:fs';
import { Linking } from 'react-native';

import { TEXT_DEFAULTS } from '../../src/document/nodeData';
import { deleteNodes, insertNodes } from '../../src/editor/commands/nodes';
import { generateDesign } from '../support/generateDesign';
import { setKeyboardHeight } from '../support/keyboard';
import { pressControl, pressControls } from '../support/pressControl';
import { flushUpdates, renderEditor } from '../support/renderApp';
import { createDesignFile } from '../support/testSession';
import { typeText } from '../support/viewEvents';

const DESIGN = { ...generateDesign(2), name: 'Bake sale' };

/** Opens a design of two nodes and deletes one. */
async function renderEditedDesign({ autoSave }) {
  const view = await renderEditor(DESIGN);
  await act(async () => {
    await view.app.settings.updateValue({ autoSave });
    view.editor.document.runTransaction('Delete', (draft) => deleteNodes(draft, ['node-0']));
  });
  return view;
}

async function countStoredNodes({ app }) {
  return Object.keys((await app.library.loadDesign(DESIGN.id)).design.nodes).length;
}

const getRootIds = ({ document }) => document.design.pages[0].rootLayerIds;
const queryUnsavedTitle = () => screen.queryByRole('button', { name: /unsaved changes$/ });

describe('with auto save on', () => {
  test('an edit shows no dot and no Save button', async () => {
    await renderEditedDesign({ autoSave: true });

    expect(queryUnsavedTitle()).toBeNull();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('a name changed from the title is on Home after leaving', async () => {
    await renderEditor(DESIGN);
    await pressControl('Rename Bake sale');
    await typeText('Name', 'Spring fair');
    await pressControl('Rename');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Spring fair' })).toBeOnTheScreen();
  });
});

describe('with auto save off', () => {
  afterEach(() => setKeyboardHeight(0));

  test('Save stores the edit and removes the dot from the title', async () => {
    const view = await renderEditedDesign({ autoSave: false });
    expect(queryUnsavedTitle()).toBeOnTheScreen();

    await pressControl('Save');

    expect(queryUnsavedTitle()).toBeNull();
    expect(await countStoredNodes(view)).toBe(1);
  });

  test('the Save button is hidden while a sheet covers the canvas', async () => {
    setKeyboardHeight(300);
    await renderEditedDesign({ autoSave: false });

    await pressControls('Text', 'Add a heading');

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test.each([
    ['Save', 1, '/'],
    ['Discard', 2, '/'],
    ['Cancel', 2, `/editor/${DESIGN.id}`],
  ])('%s on leaving results in %i stored nodes', async (choice, nodeCount, pathname) => {
    const view = await renderEditedDesign({ autoSave: false });
    await pressControl('Back');

    await pressControl(choice);

    expect(await countStoredNodes(view)).toBe(nodeCount);
    expect(view.getPathname()).toBe(pathname);
  });

  test("the system's back action asks too", async () => {
    await renderEditedDesign({ autoSave: false });

    await act(async () => router.back());

    expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
  });

  test('a file from another app opens after the user has chosen Save', async () => {
    const view = await renderEditedDesign({ autoSave: false });
    const bytes = readFileSync('test/fixtures/storage/version-1.design');
    const openFile = jest
      .spyOn(view.services.filePicker, 'openFile')
      .mockResolvedValue(createDesignFile(bytes));
    const url = 'content://downloads/raw%3AMy%20menu.design';
    const [, handleLink] = Linking.addEventListener.mock.lastCall;

    await act(() => handleLink({ url }));
    await pressControl('Save');
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Rename Menu' })).toBeOnTheScreen();
    expect(openFile).toHaveBeenCalledWith(url);
    expect(await countStoredNodes(view)).toBe(1);
  });
});

describe('after a force-quit with unsaved changes', () => {
  async function reopenAfterForceQuit() {
    const view = await renderEditedDesign({ autoSave: false });
    await act(() => view.services.appState.enterBackground());
    const relaunched = await view.relaunch();
    return { ...relaunched, ...(await relaunched.openEditor(DESIGN.id)) };
  }

  test.each([
    ['Restore', ['node-1']],
    ['Discard', ['node-0', 'node-1']],
  ])('%s leaves the nodes %j', async (choice, nodeIds) => {
    const { editor } = await reopenAfterForceQuit();

    await pressControl(choice);

    expect(getRootIds(editor)).toEqual(nodeIds);
  });

  test('Decide later returns to Home and keeps the offer', async () => {
    await reopenAfterForceQuit();

    await pressControl('Decide later');
    await pressControl('Bake sale');

    expect(await screen.findByText('Restore unsaved changes?')).toBeOnTheScreen();
  });
});

describe('with a full disk', () => {
  async function failToLeave() {
    const view = await renderEditedDesign({ autoSave: true });
    view.services.disk.isFull = true;
    await pressControl('Back');
    return view;
  }

  test('leaving says "Not enough space" and stays in the editor', async () => {
    const view = await failToLeave();

    expect(screen.getByRole('heading', { name: 'Not enough space' })).toBeOnTheScreen();
    expect(view.getPathname()).toBe(`/editor/${DESIGN.id}`);
  });

  test('Try again saves and leaves once there is space', async () => {
    const view = await failToLeave();
    view.services.disk.isFull = false;

    await pressControl('Try again');

    expect(await countStoredNodes(view)).toBe(1);
    expect(view.getPathname()).toBe('/');
  });

  test('the notice over the canvas stays until its retry succeeds', async () => {
    const view = await failToLeave();
    await pressControl('Keep editing');
    view.services.disk.isFull = false;

    await pressControl('Try again');

    expect(screen.queryByText('Not enough space')).toBeNull();
    expect(await countStoredNodes(view)).toBe(1);
  });
});

test('an edit past a limit names the limit', async () => {
  const { editor } = await renderEditor(DESIGN);
  const textData = { ...TEXT_DEFAULTS, size: 20, content: 'x'.repeat(20_001) };

  await act(async () =>
    editor.document.runTransaction('Add', (draft) =>
      insertNodes(draft, editor.selection.pageId, [textData], editor.generateId),
    ),
  );

  expect(screen.getByText('A text box holds up to 20,000 characters.')).toBeOnTheScreen();
});
