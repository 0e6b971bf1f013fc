import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Pressable, TextInput, View } from 'react-native';

import { createPath, createRect, createText } from '../../src/catalog/templates/nodeBuilder';
import { QR_DEFAULTS } from '../../src/document/nodeData';
import { IDENTITY_TRANSFORM } from '../../src/document/transform';
import { PANEL_DEFINITIONS } from '../../src/screens/editor/panels/panelDefinitions';
import { createImage } from '../export/fixtures';
import { listAccessibilityFaults } from '../support/accessibilityFaults';
import { createDesignWithNodes } from '../support/outputs';
import { pressControl } from '../support/pressControl';
import { flushUpdates, navigateTo, renderEditor } from '../support/renderApp';
import { performAccessibilityAction, typeText } from '../support/viewEvents';

const BOX = { x: 10, y: 10, width: 50, height: 50 };
const DESIGN = createDesignWithNodes([
  createRect({ name: 'Badge', ...BOX, fill: '#FF0000' }),
  createPath({ name: 'Hill', pathData: 'M0 40L20 0L40 40Z', fill: '#00FF00' }),
  createImage(null, { name: 'Frame', ...BOX }),
  createText({ content: 'Sale', x: 0, y: 0, width: 80, size: 20 }),
  {
    ...QR_DEFAULTS,
    name: 'Code',
    transform: IDENTITY_TRANSFORM,
    width: 50,
    height: 50,
    content: { kind: 'link', value: 'https://example.com' },
  },
]);

const SCREEN_URLS = [
  '/',
  '/new?query=Reedbank',
  '/settings',
  '/licenses',
  '/brand',
  ...['export', 'trace', 'merge'].map((name) => `/${name}/${DESIGN.id}`),
];

/** One entry for each content component. */
const DISTINCT_PANELS = Object.entries(PANEL_DEFINITIONS).filter(
  ([, { Content }], index, entries) =>
    index === entries.findIndex(([, other]) => other.Content === Content),
);

function findNode(design, nodeTypes) {
  return Object.values(design.nodes).find(
    ({ type }) => nodeTypes === 'any' || nodeTypes.includes(type),
  );
}

async function selectLayer(name) {
  await pressControl('Layers');
  await pressControl(`${name} layer`);
  await pressControl('Done');
}

describe('every control has a role, a name and its state', () => {
  test('the check reports each kind of fault', () => {
    render(
      <>
        <TextInput />
        <Pressable aria-label="Open" />
        <Pressable role="switch" aria-label="Bleed" />
        <View accessible>
          <Pressable role="button" aria-label="More" />
        </View>
      </>,
    );

    expect(listAccessibilityFaults()).toEqual([
      'input has no name',
      'Open has no role',
      'Bleed has no checked state',
      'More is inside an accessible element',
    ]);
  });

  test('on each screen', async () => {
    await renderEditor(DESIGN);

    for (const url of SCREEN_URLS) {
      await navigateTo(url);

      expect([url, listAccessibilityFaults()]).toEqual([url, []]);
      act(() => router.back());
    }
  });

  test('in each editor panel', async () => {
    const { editor } = await renderEditor(DESIGN);

    for (const [panelId, { nodeTypes = 'any' }] of DISTINCT_PANELS) {
      act(() => {
        editor.selection.selectNodes([findNode(DESIGN, nodeTypes).id]);
        editor.panels.openPanel(panelId);
      });
      await flushUpdates();

      expect([editor.panels.openPanelId, listAccessibilityFaults()]).toEqual([panelId, []]);
    }
  });

  test.each([
    ['the points bar', ['Points']],
    ['the gradient editor and the color picker', ['Fill', 'Linear', 'Custom color']],
    ['a menu', ['More']],
    ['a dialog', [`Rename ${DESIGN.name}`]],
  ])('in %s', async (_description, labels) => {
    await renderEditor(DESIGN);
    await selectLayer('Hill');

    for (const label of labels) {
      fireEvent.press(screen.getByLabelText(label));
      await flushUpdates();
    }

    expect(listAccessibilityFaults()).toEqual([]);
  });
});

describe('without touching the canvas, a screen reader can', () => {
  test('select a node', async () => {
    await renderEditor(DESIGN);

    await pressControl('Layers');
    await pressControl('Badge layer');

    expect(screen.getByRole('button', { name: 'Badge layer' })).toBeSelected();
  });

  test('move a node', async () => {
    const { editor } = await renderEditor(DESIGN);
    await selectLayer('Badge');

    await pressControl('Position');
    await typeText('X', '30');
    fireEvent(screen.getByLabelText('X'), 'submitEditing');
    await pressControl('Nudge down');

    expect(findNode(editor.document.design, ['rect']).transform).toMatchObject({ x: 30, y: 11 });
  });

  test('edit a text', async () => {
    const { editor } = await renderEditor(DESIGN);
    await selectLayer('Sale');

    await pressControl('Edit');
    await typeText('Text content', 'Open day');
    await flushUpdates();

    expect(findNode(editor.document.design, ['text']).content).toBe('Open day');
  });

  test('open a path', async () => {
    const { editor } = await renderEditor(DESIGN);
    await selectLayer('Hill');

    await pressControl('Edit points');
    await pressControl('Open path');

    expect(findNode(editor.document.design, ['path']).subpaths[0].closed).toBe(false);
  });

  test('step a slider', async () => {
    const { editor } = await renderEditor(DESIGN);
    await selectLayer('Badge');

    await pressControl('Opacity');
    await performAccessibilityAction('Opacity', 'decrement');

    expect(findNode(editor.document.design, ['rect']).opacity).toBe(0.95);
  });
});
