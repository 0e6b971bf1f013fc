import { act, screen, within } from '@testing-library/react-native';
import { Dimensions, Image } from 'react-native';

import { createPageSize } from '../../src/document/pageSize';
import { readArtworkColor } from '../../src/editor/scene/artwork';
import { containsBounds } from '../../src/geometry/bounds';
import { getPageBounds } from '../../src/render/nodeBounds';
import { createTestEditor } from '../support/createTestEditor';
import { setKeyboardHeight } from '../support/keyboard';
import { chooseMenuItem, pressControl } from '../support/pressControl';
import { renderEditor } from '../support/renderApp';
import { enterValue, layOutView, typeText } from '../support/viewEvents';

/** Opens a design with one selected text for each entry of `texts`, and presses a chip. */
async function openTextPanel(chipLabel, { texts = [{}], size } = {}) {
  const source = createTestEditor({ size });
  const nodeIds = await Promise.all(texts.map(source.addText));
  const view = await renderEditor(source.document.design);
  act(() => view.editor.selection.selectNodes(nodeIds));
  await pressControl(chipLabel);
  return { ...view, getText: () => view.editor.selection.singleNode };
}

const openTextTool = () => openTextPanel('Text', { texts: [] });

describe('the Text tool', () => {
  test('adds a heading and opens it for typing', async () => {
    const { getText } = await openTextTool();

    await pressControl('Add a heading');
    await typeText('Text content', 'Spring fair');

    expect(getText()).toMatchObject({ content: 'Spring fair', weight: 700 });
  });

  test('previews a style and adds it', async () => {
    const { getText } = await openTextTool();
    const preview = within(screen.getByLabelText('Sticker')).UNSAFE_getByType(Image);
    expect(preview.props.source).toBeDefined();

    await pressControl('Sticker');

    expect(getText()).toMatchObject({ fontId: 'rubik', stroke: { width: 9 } });
  });

  test('sets new body text in the brand font', async () => {
    const { app, getText } = await openTextTool();
    await act(() => app.preferences.updateValue({ brandBodyFontId: 'oswald' }));

    await pressControl('Add body text');

    expect(getText().fontId).toBe('oswald');
  });
});

describe('typing', () => {
  afterEach(() => setKeyboardHeight(0));

  test('draws a typed emoji on the page', async () => {
    const { editor } = await openTextPanel('Edit');

    await typeText('Text content', '🟩');

    expect(readArtworkColor(editor, { x: 28, y: 30 }).color).toBe('#78B159');
  });

  test('keeps growing text above the keyboard and the sheet', async () => {
    setKeyboardHeight(600);
    const { editor, getText } = await openTextPanel('Edit', { texts: [{ y: 900 }] });
    await layOutView('editor-canvas', Dimensions.get('window'));

    await typeText('Text content', 'Line\n'.repeat(12));

    const { viewport, document, resources } = editor;
    const textBounds = getPageBounds(document.design, getText().id, resources.textEngine);
    expect(viewport.layout.coveredHeight).toBeGreaterThan(600);
    expect(containsBounds(viewport.uncoveredPageBounds, textBounds)).toBe(true);
  });

  test('removes text that is left empty', async () => {
    const { editor } = await openTextPanel('Edit');
    await typeText('Text content', '');

    await pressControl('Done');

    expect(editor.document.design.nodes).toEqual({});
  });

  test('refuses text past the length limit and names the limit', async () => {
    const { getText } = await openTextPanel('Edit');

    await typeText('Text content', 'a'.repeat(20_001));

    expect(screen.getByText('A text box holds up to 20,000 characters.')).toBeOnTheScreen();
    expect(getText().content).toBe('Text');
  });

  test('keeps and names the characters that no font has', async () => {
    const { getText } = await openTextPanel('Edit');

    await typeText('Text content', 'Sushi 寿司');

    expect(screen.getByText('No font here has 寿 司, so they show as boxes.')).toBeOnTheScreen();
    expect(getText().content).toBe('Sushi 寿司');
  });
});

describe('the Font tab', () => {
  test('changes the font of every selected text', async () => {
    const { editor } = await openTextPanel('Font', { texts: [{}, {}] });

    await pressControl('Oswald', 'radio');

    expect(editor.selection.nodes.map(({ fontId }) => fontId)).toEqual(['oswald', 'oswald']);
  });

  test('keeps the font when the new one cannot be read', async () => {
    const { services, getText } = await openTextPanel('Font');
    jest.spyOn(services.assetLoader, 'loadAsset').mockRejectedValue(new Error('read failed'));

    await pressControl('Oswald', 'radio');

    expect(getText().fontId).toBe('montserrat');
  });

  test('offers only the weights and italics that the font has', async () => {
    await openTextPanel('Font', { texts: [{ fontId: 'oswald' }] });
    expect(screen.getByLabelText('Italic')).toBeDisabled();

    await pressControl('Weight');

    const labels = screen.getAllByRole('menuitem').map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['Regular', 'Medium', 'Bold']);
  });

  test('sets the weight, italics and alignment', async () => {
    const { getText } = await openTextPanel('Font');

    await pressControl('Italic');
    await pressControl('Justify', 'radio');
    await chooseMenuItem('Weight', 'Bold');

    expect(getText()).toMatchObject({ italic: true, align: 'justify', weight: 700 });
  });

  test('takes the size in points on a print page', async () => {
    const size = createPageSize({ width: 5, height: 7, unit: 'in' });
    const { getText } = await openTextPanel('Font', { size });

    await enterValue('Size value', '36');

    expect(getText().size).toBeCloseTo(150);
  });
});

describe('the Format tab', () => {
  test('sets typed spacing and curve values', async () => {
    const { getText } = await openTextPanel('Size');

    await enterValue('Letter spacing value', '-5');
    await enterValue('Line height value', '1,5');
    await enterValue('Curve value', '-90');

    expect(getText()).toMatchObject({ letterSpacing: -0.05, lineHeight: 1.5, curveAngle: -90 });
  });

  test('sets the case, the width mode and the list style', async () => {
    const { getText } = await openTextPanel('Size');

    for (const label of ['UPPERCASE', 'Shrink', 'Prices']) await pressControl(label, 'radio');
    await pressControl('Dot leaders', 'switch');

    expect(getText()).toMatchObject({ uppercase: true, sizing: 'shrink', listStyle: 'price' });
  });
});
