import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createSolidPaint } from '../../src/document/paint';
import { addPage } from '../../src/editor/pages/pageActions';
import { connectCanvas } from '../support/connectCanvas';
import { getNodes, renderRects, renderSelectedRects } from '../support/editorFixtures';
import { pressControl } from '../support/pressControl';
import { flushUpdates } from '../support/renderApp';
import { enterValue, typeText } from '../support/viewEvents';

const CAMERA_ANIMATION_MS = 500;

describe('paint', () => {
  test('dragging a gradient stop is one undo step', async () => {
    const { editor } = await renderSelectedRects({});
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
    const { editor } = await renderSelectedRects({});
    await pressControl('Fill');
    await pressControl('Custom color');

    await enterValue('Hex color', ' ff7a45');

    expect(editor.selection.singleNode.fill.color).toBe('#FF7A45');
  });

  test('the eyedropper in the stroke sheet takes a color from the page', async () => {
    const { editor } = await renderSelectedRects({ fill: createSolidPaint('#12AB34') });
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
    const { editor } = await renderRects(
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
    const { editor } = await renderRects({}, { x: 200 });
    await pressControl('Colors');
    await pressControl('Change #000000');

    await pressControl('Color #E5322D');
    await pressControl('Color #2563EB');

    expect(getNodes(editor).map(({ fill }) => fill.color)).toEqual(['#2563EB', '#2563EB']);
  });

  test('a shadow is switched on and offset in its sheet', async () => {
    const { editor } = await renderSelectedRects({});
    await pressControl('Shadow');

    await pressControl('Drop shadow', 'switch');
    await enterValue('Across value', '-12');

    expect(editor.selection.singleNode.shadow).toMatchObject({ offsetX: -12, offsetY: 8 });
  });
});

describe('unfinished typing', () => {
  test('a background opacity goes to the page that it was typed for', async () => {
    const { editor } = await renderRects();
    await pressControl('Background');
    await typeText('Opacity value', '40');

    act(() => addPage(editor));
    act(() => editor.panels.closePanel());

    expect(editor.document.design.pages.map((page) => page.background.opacity)).toEqual([0.4, 1]);
  });

  test('a three-digit hex color applies when another node is selected', async () => {
    const { editor, nodeIds } = await renderRects({}, {});
    act(() => editor.selection.selectNodes([nodeIds[0]]));
    await pressControl('Fill');
    await pressControl('Custom color');
    await typeText('Hex color', 'f00');

    act(() => editor.selection.selectNodes([nodeIds[1]]));
    await flushUpdates();

    expect(getNodes(editor).map(({ fill }) => fill.color)).toEqual(['#FF0000', '#000000']);
  });
});
