import { createTestEditor, type TestEditor } from '../../../test/support/createTestEditor';
import { createEllipse, createPath } from '../../catalog/templates/nodeBuilder';
import { createStroke } from '../../catalog/templates/paintBuilder';
import { IMAGE_DEFAULTS } from '../../document/nodeData';
import { NO_PAINT } from '../../document/paint';
import { setNodesHidden, setNodesLocked } from '../actions/arrangement';
import { findSelectablePath } from './hitTest';

const fill = '#000000';

function findLeafId(editor: TestEditor, x: number, y: number) {
  return findSelectablePath(editor, { point: { x, y }, zoom: editor.viewport.zoom }).at(-1);
}

test('hits the frontmost of two overlapping nodes', () => {
  const editor = createTestEditor();
  editor.addRect();
  const frontId = editor.addRect({ x: 50 });

  expect(findLeafId(editor, 75, 50)).toBe(frontId);
});

test('hits the content of an unfilled frame that lies in front of it', () => {
  const editor = createTestEditor();
  const contentId = editor.addRect({ x: 5, y: 5 });
  editor.addRect({ width: 500, height: 500, fill: NO_PAINT, stroke: createStroke(fill, 2) });

  expect(findLeafId(editor, 8, 50)).toBe(contentId);
});

test('hits an unfilled frame on its stroke only', () => {
  const editor = createTestEditor();
  const frameId = editor.addRect({ fill: NO_PAINT, stroke: createStroke(fill, 20) });

  expect(findLeafId(editor, 20, 50)).toBe(frameId);
  expect(findLeafId(editor, 50, 50)).toBeUndefined();
});

test('misses the corner of the box around an ellipse', () => {
  const editor = createTestEditor();
  const ellipseId = editor.addNode(createEllipse({ x: 0, y: 0, width: 400, height: 400, fill }));

  expect(findLeafId(editor, 45, 45)).toBeUndefined();
  expect(findLeafId(editor, 55, 55)).toBe(ellipseId);
});

test('misses a hole in a path', () => {
  const editor = createTestEditor();
  editor.addNode(createPath({ pathData: 'M0 0H300V300H0Z M100 100V200H200V100Z', fill }));

  expect(findLeafId(editor, 150, 150)).toBeUndefined();
});

test('hits the fill of an open path', () => {
  const editor = createTestEditor();
  const pathId = editor.addNode(createPath({ pathData: 'M300 0H0V300H300', fill }));

  expect(findLeafId(editor, 150, 150)).toBe(pathId);
});

test.each([
  { zoom: 0.5, hitX: 123, missX: 125 },
  { zoom: 4, hitX: 102.9, missX: 103.1 },
])('has a tolerance of 12 screen px at zoom $zoom', ({ zoom, hitX, missX }) => {
  const editor = createTestEditor({ zoom });
  const nodeId = editor.addRect();

  expect(findLeafId(editor, hitX, 50)).toBe(nodeId);
  expect(findLeafId(editor, missX, 50)).toBeUndefined();
});

test('prefers an exact hit to a near hit in front of it', () => {
  const editor = createTestEditor();
  const backId = editor.addRect();
  editor.addRect({ x: 55 });

  expect(findLeafId(editor, 50, 50)).toBe(backId);
});

test('prefers the nearer of two near hits', () => {
  const editor = createTestEditor();
  const backId = editor.addRect();
  editor.addRect({ x: 110 });

  expect(findLeafId(editor, 103, 50)).toBe(backId);
});

test('prefers a nearby hairline to the panel behind it', () => {
  const editor = createTestEditor();
  editor.addRect({ width: 500, height: 500 });
  const lineId = editor.addRect({ y: 200, width: 500, height: 1 });

  expect(findLeafId(editor, 250, 207)).toBe(lineId);
});

test('prefers text to a nearby hairline in front of it', async () => {
  const editor = createTestEditor();
  const textId = await editor.addText();
  editor.addRect({ y: 62, width: 500, height: 1 });

  expect(findLeafId(editor, 20, 55)).toBe(textId);
});

test('hits text anywhere in its box', async () => {
  const editor = createTestEditor();
  const textId = await editor.addText({ content: 'I', sizing: 'wrap', width: 600 });

  expect(findLeafId(editor, 500, 30)).toBe(textId);
});

test('hits an empty image frame', () => {
  const editor = createTestEditor();
  const frameId = editor.addNode({ ...IMAGE_DEFAULTS, width: 200, height: 200 });

  expect(findLeafId(editor, 100, 100)).toBe(frameId);
});

test('follows the rotation of a node', () => {
  const editor = createTestEditor();
  const nodeId = editor.addRect({ x: 500, y: 500, width: 300, height: 50, rotation: 90 });

  expect(findLeafId(editor, 475, 750)).toBe(nodeId);
  expect(findLeafId(editor, 750, 525)).toBeUndefined();
});

test.each([
  ['locked', setNodesLocked],
  ['hidden', setNodesHidden],
])('passes through the children of a %s group', (_state, setNodesState) => {
  const editor = createTestEditor();
  const backId = editor.addRect();
  const groupId = editor.addGroup([editor.addRect()]);

  setNodesState(editor, [groupId], true);

  expect(findLeafId(editor, 50, 50)).toBe(backId);
});

test('misses the part of a node that the page edge clips away', () => {
  const editor = createTestEditor();
  editor.addRect({ x: -100, width: 300 });

  expect(findLeafId(editor, -50, 50)).toBeUndefined();
});
