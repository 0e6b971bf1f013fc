import { createTestEditor } from '../../../test/support/createTestEditor';
import { getAsset } from '../../catalog/assets/assetCatalog';
import { createAssetNode } from '../../catalog/assets/assetNodes';
import { createPath } from '../../catalog/templates/nodeBuilder';
import { createStroke } from '../../catalog/templates/paintBuilder';
import { createSolidPaint } from '../../document/paint';
import { createRotation } from '../../geometry/matrix';
import { transformNodes } from '../commands/transform';
import { readArtworkColor } from '../scene/artwork';
import { combineSelection } from './pathCombination';

const RED = '#FF0000';
const WHITE = '#FFFFFF';

/** A red square from x = 0 to 100, behind a black one that starts at `frontX`. */
function selectTwoSquares(frontX = 50) {
  const editor = createTestEditor();
  const nodeIds = [editor.addRect({ fill: createSolidPaint(RED) }), editor.addRect({ x: frontX })];
  editor.selection.selectNodes([...nodeIds].reverse());
  return editor;
}

const readColors = (editor, xPositions) =>
  xPositions.map((x) => readArtworkColor(editor, { x, y: 50 }).color);

test.each([
  ['union', [RED, RED, RED]],
  ['subtract', [RED, WHITE, WHITE]],
  ['intersect', [WHITE, RED, WHITE]],
  ['exclude', [RED, WHITE, RED]],
])('%s paints the back, shared and front areas as %j', (operation, expectedColors) => {
  const editor = selectTwoSquares();

  combineSelection(editor, operation);

  expect(readColors(editor, [25, 75, 125])).toEqual(expectedColors);
});

test('an empty result leaves the design unchanged', () => {
  const editor = selectTwoSquares(500);
  const startingDesign = editor.document.design;

  expect(combineSelection(editor, 'intersect')).toBe(false);
  expect(editor.document.design).toBe(startingDesign);
});

test('a result inside a rotated group stays where the shapes were', () => {
  const editor = selectTwoSquares();
  const groupId = editor.addGroup(editor.selection.nodeIds);
  editor.document.runTransaction('Rotate', (draft) =>
    transformNodes(draft, [groupId], createRotation(90, { x: 100, y: 100 })),
  );

  combineSelection(editor, 'union');

  expect(editor.getNodeBounds(editor.selection.singleNode.id)).toEqual({
    x: expect.closeTo(100),
    y: expect.closeTo(0),
    width: expect.closeTo(100),
    height: expect.closeTo(150),
  });
});

describe('subtracting a stroke', () => {
  function subtractFromSquare(data, side = 100) {
    const editor = createTestEditor();
    const squareId = editor.addRect({ width: side, height: side, fill: createSolidPaint(RED) });
    editor.selection.selectNodes([squareId, editor.addNode(data)]);
    combineSelection(editor, 'subtract');
    return editor;
  }

  const createLine = (pathData, strokeFields) =>
    createPath({ name: '', pathData, stroke: { ...createStroke('#000000', 20), ...strokeFields } });

  test('removes the area of a line', () => {
    const editor = subtractFromSquare(createLine('M50 0V100'));

    expect(readColors(editor, [30, 50, 70])).toEqual([RED, WHITE, RED]);
  });

  test('keeps the gaps of a dashed line', () => {
    const line = createLine('M0 50H100', { dashPattern: [1, 1], lineCap: 'butt' });

    const editor = subtractFromSquare(line);

    expect(readColors(editor, [10, 30, 50])).toEqual([WHITE, RED, WHITE]);
  });

  test('gives each round end three points', () => {
    const editor = subtractFromSquare(createLine('M30 50H70', { lineCap: 'round' }));

    const pointCounts = editor.selection.singleNode.subpaths.map(({ points }) => points.length);
    expect(pointCounts.sort()).toEqual([4, 6]);
  });

  test('keeps the inside of an icon whose strokes overlap', () => {
    const icon = createAssetNode(getAsset('icon:pill'), { size: 200, color: '#000000' });

    const editor = subtractFromSquare(icon, 300);

    expect(readColors(editor, [40, 90, 135])).toEqual([RED, WHITE, RED]);
  });
});

test('a hidden node in the selection is neither combined nor deleted', () => {
  const editor = selectTwoSquares();
  const hiddenId = editor.addRect({ x: 500, hidden: true });
  editor.selection.toggleNode(hiddenId);

  combineSelection(editor, 'union');

  expect(editor.selection.nodes.map(({ type }) => type)).toEqual(['path', 'rect']);
});

test('the result does not inherit the lock of a leaf inside a group', () => {
  const editor = createTestEditor();
  const groupId = editor.addGroup([editor.addRect({ locked: true })]);
  editor.selection.selectNodes([groupId, editor.addRect({ x: 50 })]);

  combineSelection(editor, 'union');

  expect(editor.selection.singleNode.locked).toBe(false);
});

test('the outline of backmost text stays outside the result', async () => {
  const editor = createTestEditor();
  const textId = await editor.addText({ stroke: createStroke(RED, 8) });
  editor.selection.selectNodes([textId, editor.addRect({ x: 50 })]);

  combineSelection(editor, 'union');

  expect(editor.selection.singleNode.strokeAlignment).toBe('outside');
});

test('subtract removes every other node from the backmost one', () => {
  const editor = selectTwoSquares(70);
  editor.selection.toggleNode(editor.addRect({ x: -70 }));
  editor.selection.toggleNode(editor.addRect({ x: 80 }));

  combineSelection(editor, 'subtract');

  expect(readColors(editor, [15, 50, 90])).toEqual([WHITE, RED, WHITE]);
});
