import { basename } from 'node:path';

import { nodeAssetLoader } from '../../test/fakes/nodeServices';
import { createTextData } from '../../test/support/layoutText';
import { createTextEngine } from './createTextEngine';

function createObservedEngine() {
  const loadAsset = jest.fn(nodeAssetLoader.loadAsset);
  const getLoadedFileNames = () => loadAsset.mock.calls.map(([assetPath]) => basename(assetPath));
  return { engine: createTextEngine({ loadAsset }), loadAsset, getLoadedFileNames };
}

test('loads no font for a design without text', async () => {
  const { engine, getLoadedFileNames } = createObservedEngine();

  await engine.loadTexts([]);

  expect(getLoadedFileNames()).toEqual([]);
});

test.each([
  ['Hello', ['Oswald_700Bold.ttf']],
  ['Αθηνά', ['Oswald_700Bold.ttf', 'NotoSans_700Bold.ttf']],
  ['محمد', ['Oswald_700Bold.ttf', 'Rubik_700Bold.ttf']],
  ['Pizza 🍕', ['Oswald_700Bold.ttf', 'emoji_16.zip']],
])('loads only the assets that "%s" uses', async (content, expectedFileNames) => {
  const { engine, getLoadedFileNames } = createObservedEngine();

  await engine.loadTexts([createTextData(content, { fontId: 'oswald', weight: 700 })]);

  expect(getLoadedFileNames()).toEqual(expectedFileNames);
});

test('reads a font once for concurrent loads', async () => {
  const { engine, getLoadedFileNames } = createObservedEngine();

  await Promise.all(['One', 'Two'].map((content) => engine.loadTexts([createTextData(content)])));

  expect(getLoadedFileNames()).toEqual(['Montserrat_400Regular.ttf']);
});

test('loads a font on the next attempt after a failed read', async () => {
  const { engine, loadAsset } = createObservedEngine();
  const text = createTextData('Hello');
  loadAsset.mockRejectedValueOnce(new Error('read failed'));
  await expect(engine.loadTexts([text])).rejects.toThrow('read failed');

  await engine.loadTexts([text]);

  expect(engine.layoutText(text).isComplete).toBe(true);
});

test('estimates the bounds of text whose font is not loaded', () => {
  const { engine } = createObservedEngine();

  const layout = engine.layoutText(createTextData('Hello'));

  expect(layout).toMatchObject({
    isComplete: false,
    runs: [],
    bounds: { width: 275, height: 120 },
  });
});

test('keeps drawing the other characters while a typed emoji loads', async () => {
  const { engine } = createObservedEngine();
  await engine.loadTexts([createTextData('Pizza')]);

  const layout = engine.layoutText(createTextData('Pizza🍕'));

  expect(layout).toMatchObject({
    isComplete: false,
    runs: [{ text: 'Pizza' }],
    missingCharacters: [],
  });
});

test('does not cache an incomplete layout', async () => {
  const { engine } = createObservedEngine();
  const text = createTextData('Pizza🍕');
  await engine.loadTexts([createTextData('Pizza')]);
  engine.layoutText(text);

  await engine.loadTexts([text]);

  expect(engine.layoutText(text).emoji).toHaveLength(1);
});

test('lays out only the edited paragraph after a keystroke', async () => {
  const { engine } = createObservedEngine();
  const text = createTextData('One\nTwo\nThree', { sizing: 'wrap', width: 500 });
  await engine.loadTexts([text]);
  const { runs } = engine.layoutText(text);

  const editedLayout = engine.layoutText({ ...text, content: 'One\nTwos\nThree' });

  expect(editedLayout.runs.map((run) => runs.includes(run))).toEqual([true, false, true]);
});
