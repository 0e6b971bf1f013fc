import { act, fireEvent, screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { SIZE_PRESETS } from '../../src/catalog/sizePresets';
import { createBlankDesign } from '../../src/document/design';
import { EMPTY_HISTORY } from '../../src/document/history';
import { createPageSize } from '../../src/document/pageSize';
import { ImageStore } from '../../src/images/ImageStore';
import { writeDesignFile } from '../../src/storage/designFile/writeDesignFile';
import { chooseMenuItem, pressControl } from '../support/pressControl';
import { flushUpdates, renderApp } from '../support/renderApp';
import { typeText } from '../support/viewEvents';

function createDesign(name, updatedAt = '2026-03-14T11:58:00Z') {
  const generateId = () => name.toLowerCase().replaceAll(' ', '-');
  const size = createPageSize(SIZE_PRESETS.flyerA5);
  return createBlankDesign(name, size, { generateId, now: new Date(updatedAt) });
}

function createFlyers(count) {
  return Array.from({ length: count }, (_, index) => createDesign(`Flyer ${index + 1}`));
}

async function encodeDesignFile(services, design) {
  const state = { design, history: EMPTY_HISTORY, mergeList: null };
  const dependencies = { imageStore: new ImageStore(services), codec: services.codec };
  return (await writeDesignFile(state, { includeHistory: true }, dependencies)).bytes;
}

function getDesignNames() {
  return screen
    .queryAllByRole('button', { name: /^More for / })
    .map((button) => button.props.accessibilityLabel.replace('More for ', ''));
}

describe('Home', () => {
  test('lists designs newest first', async () => {
    await renderApp({
      designs: [createDesign('Old', '2025-01-03T12:00:00Z'), createDesign('Recent')],
    });

    expect(getDesignNames()).toEqual(['Recent', 'Old']);
  });

  test('keeps the time since the last edit current', async () => {
    const { services } = await renderApp({ designs: [createDesign('Sale')] });

    await act(() => services.clock.advanceTime(180_000));

    expect(screen.getByText('A5 · 5 min ago')).toBeOnTheScreen();
  });

  test('renames a design without the surrounding spaces', async () => {
    await renderApp({ designs: [createDesign('Sale')] });

    await chooseMenuItem('More for Sale', 'Rename');
    await typeText('Name', '  Spring sale ');
    await pressControl('Rename');

    expect(getDesignNames()).toEqual(['Spring sale']);
  });

  test.each([
    ['spaces only', '   '],
    ['81 characters', 'x'.repeat(81)],
  ])('refuses a name of %s', async (_description, name) => {
    await renderApp({ designs: [createDesign('Sale')] });

    await chooseMenuItem('More for Sale', 'Rename');
    await typeText('Name', name);

    expect(screen.getByRole('alert')).toHaveTextContent('Use 1 to 80 characters');
    expect(screen.getByRole('button', { name: 'Rename' })).toBeDisabled();
  });

  test('duplicates a design on retry after a full disk', async () => {
    const { services } = await renderApp({ designs: [createDesign('Sale')] });
    services.disk.isFull = true;
    await chooseMenuItem('More for Sale', 'Duplicate');
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();

    services.disk.isFull = false;
    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Sale copy' })).toBeOnTheScreen();
  });

  test.each([
    ['Delete', []],
    ['Cancel', ['Sale']],
  ])('answering %s to a deletion leaves %j', async (buttonName, expectedNames) => {
    await renderApp({ designs: [createDesign('Sale')] });

    await chooseMenuItem('More for Sale', 'Delete');
    await pressControl(buttonName);

    expect(getDesignNames()).toEqual(expectedNames);
  });

  test('opens the menu on a long press, with haptic feedback', async () => {
    const { services } = await renderApp({ designs: [createDesign('Sale')] });

    fireEvent(screen.getByRole('button', { name: 'Sale' }), 'longPress');

    expect(screen.getByRole('menuitem', { name: 'Export' })).toBeOnTheScreen();
    expect(services.haptics.events).toEqual(['longPress']);
  });

  test('opens Export from the menu', async () => {
    const { getPathname } = await renderApp({ designs: [createDesign('Sale')] });

    await chooseMenuItem('More for Sale', 'Export');

    expect(getPathname()).toBe('/export/sale');
  });

  test('has no search field with eight designs', async () => {
    await renderApp({ designs: createFlyers(8) });

    expect(screen.queryByLabelText('Search designs')).toBeNull();
  });

  test('searches nine designs by name', async () => {
    await renderApp({ designs: createFlyers(9) });

    await typeText('Search designs', 'flyer 7');
    await flushUpdates();

    expect(getDesignNames()).toEqual(['Flyer 7']);
  });
});

describe('Open file', () => {
  test('opens a picked design file in the editor', async () => {
    const { services, getPathname } = await renderApp();
    services.filePicker.queueFile(
      'Sale.design',
      await encodeDesignFile(services, createDesign('Sale')),
    );

    await pressControl('Open file');

    expect(getPathname()).toBe('/editor/sale');
  });

  test.each([
    ['Made with a newer version', zipSync({ 'design.json': strToU8('{"version":99}') })],
    ["Can't open this file", strToU8('not a zip file')],
  ])('says %j and adds no design', async (title, bytes) => {
    const { app, services } = await renderApp();
    services.filePicker.queueFile('Sale.design', bytes);

    await pressControl('Open file');

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(app.library.summaries).toEqual([]);
  });
});
