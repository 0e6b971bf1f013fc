import { createTestEditor } from '../../../test/support/createTestEditor';
import { setNodesHidden, setNodesLocked } from '../actions/arrangement';
import { deleteNodes, updateNodes } from '../commands/nodes';
import { moveLayerOutOfGroup } from './layerActions';
import { LayerListStore } from './LayerListStore';

/** The rows are Top, Group, Group/Front, Group/Back and Bottom. */
function createLayers() {
  const editor = createTestEditor();
  const [bottomId, backId, frontId, topId] = ['Bottom', 'Back', 'Front', 'Top'].map((name) =>
    editor.addRect({ name }),
  );
  const groupId = editor.addGroup([backId, frontId]);
  editor.document.runTransaction('Rename', (draft) =>
    updateNodes(draft, [groupId], { name: 'Group' }),
  );
  editor.selection.clearSelection();
  const store = new LayerListStore(editor);
  store.toggleGroup(groupId);
  return { editor, store, bottomId, backId, topId, groupId };
}

function getRowPaths({ rows }) {
  return rows
    .map(({ node, parent }) => (parent ? `${parent.node.name}/${node.name}` : node.name))
    .join(' ');
}

function dragRow(store, { from, to, depthChange = 0 }) {
  store.startDrag(from);
  store.updateDrag(to, depthChange);
  store.commitDrag();
}

describe('rows', () => {
  test('lists layers front to back with children below their group', () => {
    const { store } = createLayers();

    expect(getRowPaths(store)).toBe('Top Group Group/Front Group/Back Bottom');
  });

  test('omits the children of a collapsed group', () => {
    const { store, groupId } = createLayers();

    store.toggleGroup(groupId);

    expect(getRowPaths(store)).toBe('Top Group Bottom');
  });

  test('starts with the groups around the selection expanded', () => {
    const { editor, backId } = createLayers();
    editor.selection.selectNodes([backId]);

    const store = new LayerListStore(editor);

    expect(getRowPaths(store)).toContain('Group/Back');
  });

  test.each([
    ['isLocked', setNodesLocked],
    ['isHidden', setNodesHidden],
  ])('children inherit %s from their group', (field, setState) => {
    const { editor, store, groupId } = createLayers();

    setState(editor, [groupId], true);

    expect(store.rows.map((row) => row[field])).toEqual([false, true, true, true, false]);
  });
});

describe('dragging', () => {
  test.each([
    ['above the first row', { from: 4, to: -3 }, 'Bottom Top Group Group/Front Group/Back'],
    ['below the last row', { from: 0, to: 9 }, 'Group Group/Front Group/Back Bottom Top'],
    ['onto a group', { from: 4, to: 1.4 }, 'Top Group Group/Bottom Group/Front Group/Back'],
    ['above a first child', { from: 4, to: 2 }, 'Top Group Group/Bottom Group/Front Group/Back'],
    ['between children', { from: 0, to: 3 }, 'Group Group/Front Group/Top Group/Back Bottom'],
    ['out of a group', { from: 3, to: 1 }, 'Top Back Group Group/Front Bottom'],
    [
      'below a group at its own depth',
      { from: 0, to: 4 },
      'Group Group/Front Group/Back Top Bottom',
    ],
    [
      'rightward into the end of a group',
      { from: 0, to: 4, depthChange: 3 },
      'Group Group/Front Group/Back Group/Top Bottom',
    ],
    [
      'leftward out of the end of a group',
      { from: 2, to: 4, depthChange: -3 },
      'Top Group Group/Back Front Bottom',
    ],
    ['with its children', { from: 1, to: 0 }, 'Group Group/Front Group/Back Top Bottom'],
  ])('moves a layer %s', (_description, drag, expectedPaths) => {
    const { store } = createLayers();

    dragRow(store, drag);

    expect(getRowPaths(store)).toBe(expectedPaths);
  });

  test('moves the whole selection with a selected row', () => {
    const { editor, store, topId, bottomId } = createLayers();
    editor.selection.selectNodes([topId, bottomId]);

    dragRow(store, { from: 0, to: 3 });

    expect(getRowPaths(store)).toBe('Group Group/Front Group/Top Group/Bottom Group/Back');
  });

  test('offers no drop of a group inside itself', () => {
    const { store } = createLayers();

    store.startDrag(1);
    store.updateDrag(3, 0);

    expect(store.drop).toBeNull();
  });

  test('leaves the design unchanged when a row is dropped at its own index', () => {
    const { editor, store } = createLayers();
    const { design } = editor.document;

    dragRow(store, { from: 2, to: 2.6 });

    expect(editor.document.design).toBe(design);
  });

  test('ignores a drop whose group was deleted during the drag', () => {
    const { editor, store, groupId } = createLayers();
    store.startDrag(0);
    store.updateDrag(3, 0);
    editor.document.runTransaction('Delete', (draft) => deleteNodes(draft, [groupId]));

    store.commitDrag();

    expect(getRowPaths(store)).toBe('Top Bottom');
  });
});

test('moveLayerOutOfGroup puts the layer directly in front of its group', () => {
  const { editor, store } = createLayers();

  moveLayerOutOfGroup(editor, store.rows[3]);

  expect(getRowPaths(store)).toBe('Top Back Group Group/Front Bottom');
});
