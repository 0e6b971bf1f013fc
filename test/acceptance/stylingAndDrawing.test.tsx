import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createSolidPaint } from '../../src/document/paint';
import { addPage } from '../../src/editor/pages/pageActions';
import { getPageSubpaths } from '../../src/editor/path/pageSubpaths';
import { formatPathData } from '../../src/geometry/pathData';
import { connectCanvas } from '../support/connectCanvas';
import { createTestEditor } from '../support/createTestEditor';
import { pressControl } from '../support/pressControl';
import { flushUpdates, renderEditor } from '../support/renderApp';

const CAMERA_ANIMATION_MS = 500;

/** Opens a 1000 px square page with one rectangle for each entry. */
async function openRects(...rects) {
  const testEditor = createTestEditor();
  const nodeIds = rects.map(testEditor.addRect);
  return { ...(await renderEditor(testEditor.document.design)), nodeIds };
}

async function openSelectedRects(...rects) {
  const view = await openRects(...rects);
  act(() => view.editor.selection.selectNodes(view.nodeIds));
  return view;
}

async function typeValue(label, text) {
  const field = screen.getByLabelText(label);
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  await flushUpdates();
}

const getNodes = ({ document }) => Object.values(document.design.nodes);

describe('paint', () => {
  test('three undos return a star with a three-stop gradient to its solid fill', async () => {
    const { editor } = await openRects();
    await pressControl('Shape');
    await pressControl('Add Star');
    await pressControl('Fill');
    await pressControl('Linear', 'radio');
    await pressControl('Add stop');
    await pressControl('Color #FFFFFF');
    const gradient = editor.selection.singleNode.fill;

    for (let undoCount = 0; undoCount < 3; undoCount += 1) await pressControl('Undo');

    expect(gradient.stops).toMatchObject([{ offset: 0 }, { offset: 1 }, { color: '#FFFFFF' }]);
    expect(editor.selection.singleNode.fill).toEqual({ kind: 'solid', color: '#6C4CF1', alpha: 1 });
  });

  test('dragging a gradient stop is one undo step', async () => {
    const { editor } = await openSelectedRects({});
    await pressControl('Fill');
    await pressControl('Radial', 'radio');

    act(() =>
      fireGestureHandler(getByGestureTestId('Stop 1'), [
        { state: State.ACTIVE, translationX: 0.1 },
        { translationX: 0.2 },
        { translationX: 0.4 },
      ]),
    );

    expect(editor.selection.singleNode.fill.stops[0].offset).toBe(0.4);
    expect(editor.document.history.entries).toHaveLength(2);
  });

  test('a hex color can be typed without the number sign', async () => {
    const { editor } = await openSelectedRects({});
    await pressControl('Fill');
    await pressControl('Custom color');

    await typeValue('Hex color', ' ff7a45');

    expect(editor.selection.singleNode.fill.color).toBe('#FF7A45');
  });

  test('the eyedropper in the stroke sheet takes a color from the page', async () => {
    const { editor } = await openSelectedRects({ fill: createSolidPaint('#12AB34') });
    const canvas = await connectCanvas(editor);
    await pressControl('Stroke');
    await flushUpdates(CAMERA_ANIMATION_MS);

    await pressControl('Pick a color from the page');
    canvas.tapPointer({ x: 50, y: 50 });
    await flushUpdates();

    expect(editor.selection.singleNode.stroke.paint.color).toBe('#12AB34');
  });

  test('yellow with multiply over cyan is green on the canvas', async () => {
    const size = { width: 600, height: 600 };
    const { editor } = await openRects(
      { ...size, fill: createSolidPaint('#00FFFF') },
      { ...size, fill: createSolidPaint('#FFFF00') },
    );
    const canvas = await connectCanvas(editor);
    canvas.tapPointer({ x: 300, y: 300 });

    await pressControl('Opacity');
    await pressControl('Blend mode');
    await pressControl('Multiply');
    await flushUpdates(CAMERA_ANIMATION_MS);

    expect(canvas.readPixel({ x: 300, y: 300 })).toEqual([0, 255, 0, 255]);
  });

  test('a design color can be changed twice in a row', async () => {
    const { editor } = await openRects({}, { x: 200 });
    await pressControl('Colors');
    await pressControl('Change #000000');

    await pressControl('Color #E5322D');
    await pressControl('Color #2563EB');

    expect(getNodes(editor).map(({ fill }) => fill.color)).toEqual(['#2563EB', '#2563EB']);
  });

  test('a shadow is switched on and offset in its sheet', async () => {
    const { editor } = await openSelectedRects({});
    await pressControl('Shadow');

    await pressControl('Drop shadow', 'switch');
    await typeValue('Across value', '-12');

    expect(editor.selection.singleNode.shadow).toMatchObject({ offsetX: -12, offsetY: 8 });
  });
});

describe('arrangement', () => {
  test('three objects selected by touch are distributed with equal gaps', async () => {
    const { editor } = await openRects(
      { x: 50, y: 200 },
      { x: 250, y: 450, width: 200 },
      { x: 850, y: 700 },
    );
    const canvas = await connectCanvas(editor);
    canvas.tapPointer({ x: 100, y: 250 });
    await pressControl('More');
    await pressControl('Select more', 'menuitem');
    canvas.tapPointer({ x: 350, y: 500 });
    canvas.tapPointer({ x: 900, y: 750 });

    await pressControl('Align');
    await pressControl('Distribute horizontally');

    expect(getNodes(editor).map(({ transform }) => transform.x)).toEqual([50, 400, 850]);
  });

  test('a disabled distribute control says how many objects it needs', async () => {
    await openSelectedRects({}, { x: 200 });

    await pressControl('Align');

    expect(screen.getByLabelText('Distribute horizontally')).toBeDisabled();
    expect(screen.getByText('Needs 3 or more objects')).toBeOnTheScreen();
  });

  test('a position can be typed with a decimal comma', async () => {
    const { editor } = await openSelectedRects({});
    await pressControl('Position');

    await typeValue('X', '120,5');

    expect(editor.selection.singleNode.transform.x).toBe(120.5);
  });

  test('a value typed for one object stays with it when another is selected', async () => {
    const { editor, nodeIds } = await openRects({}, { x: 500 });
    act(() => editor.selection.selectNodes([nodeIds[0]]));
    await pressControl('Position');
    fireEvent(screen.getByLabelText('X'), 'focus');
    fireEvent.changeText(screen.getByLabelText('X'), '70');

    act(() => editor.selection.selectNodes([nodeIds[1]]));

    expect(getNodes(editor).map(({ transform }) => transform.x)).toEqual([70, 500]);
  });

  test('a sheet closes when its object is deselected', async () => {
    const { editor } = await openSelectedRects({});
    await pressControl('Fill');

    act(() => editor.selection.clearSelection());

    expect(editor.panels.openPanelId).toBeNull();
  });
});

describe('paths', () => {
  test('a closed pen path with a dragged handle is unchanged after a relaunch', async () => {
    const { editor, relaunch } = await openRects();
    const canvas = await connectCanvas(editor);
    await pressControl('Pen');
    canvas.tapPointer({ x: 200, y: 200 });
    canvas.dragPointer({ from: { x: 700, y: 250 }, to: { x: 850, y: 350 } });
    for (const point of [
      { x: 750, y: 800 },
      { x: 250, y: 750 },
      { x: 200, y: 200 },
    ])
      canvas.tapPointer(point);
    await pressControl('Points');
    canvas.tapPointer({ x: 700, y: 250 });
    canvas.dragPointer({ from: { x: 850, y: 350 }, to: { x: 900, y: 400 } });
    await pressControl('Back');

    const { openEditor } = await relaunch();
    const reopened = await openEditor(editor.document.design.id);

    const [node] = getNodes(reopened.editor);
    expect(formatPathData(getPageSubpaths(reopened.editor.document.design, node))).toBe(
      'M200 200C200 200 500 100 700 250C900 400 750 800 750 800L250 750Z',
    );
  });

  test('undo removes a first pen point before any earlier edit', async () => {
    const { editor } = await openSelectedRects({});
    const canvas = await connectCanvas(editor);
    await pressControl('Duplicate');
    await pressControl('Pen');
    canvas.tapPointer({ x: 600, y: 600 });

    await pressControl('Undo');

    expect(editor.tools.getTool('pen').points).toEqual([]);
    expect(getNodes(editor)).toHaveLength(2);
  });

  test('text converts to a path after a warning about editability', async () => {
    const testEditor = createTestEditor();
    const nodeId = await testEditor.addText();
    const { editor } = await renderEditor(testEditor.document.design);
    act(() => editor.selection.selectNodes([nodeId]));
    await pressControl('Points');

    await pressControl('Convert to path');
    const warning = screen.queryByText(/the text is no longer editable/);
    await pressControl('Convert');

    expect(warning).not.toBeNull();
    expect(editor.selection.singleNode.type).toBe('path');
  });

  test('intersecting shapes that do not overlap says why nothing changed', async () => {
    await openSelectedRects({}, { x: 500 });
    await pressControl('Combine');

    await pressControl('Intersect');

    expect(screen.getByText(/Nothing would be left/)).toBeOnTheScreen();
  });
});

describe('unfinished typing', () => {
  test('a background opacity goes to the page that it was typed for', async () => {
    const { editor } = await openRects();
    await pressControl('Background');
    fireEvent.changeText(screen.getByLabelText('Opacity value'), '40');

    act(() => addPage(editor));
    act(() => editor.panels.closePanel());

    expect(editor.document.design.pages.map((page) => page.background.opacity)).toEqual([0.4, 1]);
  });

  test('a three-digit hex color applies when another node is selected', async () => {
    const { editor, nodeIds } = await openRects({}, {});
    act(() => editor.selection.selectNodes([nodeIds[0]]));
    await pressControl('Fill');
    await pressControl('Custom color');
    fireEvent.changeText(screen.getByLabelText('Hex color'), 'f00');

    act(() => editor.selection.selectNodes([nodeIds[1]]));
    await flushUpdates();

    expect(getNodes(editor).map(({ fill }) => fill.color)).toEqual(['#FF0000', '#000000']);
  });
});
