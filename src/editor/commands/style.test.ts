import { createTestEditor } from '../../../test/support/createTestEditor';
import { listDesignColors } from '../../document/nodeColors';
import { LEAF_DEFAULTS } from '../../document/nodeData';
import { createSolidPaint, NO_STROKE } from '../../document/paint';
import { parsePathData } from '../../geometry/pathData';
import { replaceDesignColors, setMainColor, updateStroke } from './style';

const BOX = { ...LEAF_DEFAULTS, width: 100, height: 100 };
const SUBPATHS = parsePathData('M0 0H24V24Z');
const WHITE_STROKE = { ...NO_STROKE, width: 2, paint: createSolidPaint('#FFFFFF') };

function runCommand(editor, command, ...parameters) {
  editor.document.runTransaction('Edit', (draft) => command(draft, ...parameters));
}

test('a stroke that is given a color also gets a width', () => {
  const editor = createTestEditor();
  const nodeId = editor.addRect();

  runCommand(editor, updateStroke, [nodeId], { paint: createSolidPaint('#FF0000') });

  expect(editor.getNode(nodeId).stroke.width).toBe(8);
});

test('a stroke that is given a width also gets a color', () => {
  const editor = createTestEditor();
  const nodeId = editor.addRect();

  runCommand(editor, updateStroke, [nodeId], { width: 3 });

  expect(editor.getNode(nodeId).stroke.paint.color).toBe('#000000');
});

test('recoloring an icon edits its stroke', () => {
  const editor = createTestEditor();
  const nodeId = editor.addNode({ ...BOX, type: 'icon', subpaths: SUBPATHS, stroke: WHITE_STROKE });

  runCommand(editor, setMainColor, [nodeId], '#FF0000');

  expect(editor.getNode(nodeId)).toMatchObject({
    fill: { kind: 'none' },
    stroke: { paint: { color: '#FF0000' } },
  });
});

test('replacing a design color updates backgrounds, strokes and gradient stops', () => {
  const editor = createTestEditor();
  const stops = ['#FFFFFF', '#000000'].map((color, offset) => ({ color, offset, alpha: 1 }));
  editor.addGroup([editor.addRect({ stroke: WHITE_STROKE, fill: { kind: 'radial', stops } })]);

  runCommand(editor, replaceDesignColors, new Map([['#FFFFFF', '#FFEE00']]));

  expect(listDesignColors(editor.document.design)).toEqual(['#FFEE00', '#000000']);
});
