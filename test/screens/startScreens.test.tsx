import { act, fireEvent, screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { SIZE_PRESETS } from '../../src/catalog/sizePresets';
import { createBlankDesign } from '../../src/document/design';
import { EMPTY_HISTORY } from '../../src/document/history';
import { createPageSize } from '../../src/document/pageSize';
import { ImageStore } from '../../src/images/imageStore';
import { writeDesignFile } from '../../src/storage/designFile/writeDesignFile';
import { createFakeServices } from '../fakes/createFakeServices';
import { pressControl } from '../support/pressControl';
import { flushUpdates, renderApp } from '../support/renderApp';

function createDesign(name, updatedAt = '2026-03-14T11:58:00Z') {
  const generateId = () => name.toLowerCase().replaceAll(' ', '-');
  const size = createPageSize(SIZE_PRESETS.flyerA5);
  return createBlankDesign(name, size, { generateId, now: new Date(updatedAt) });
}

function createFlyers(count) {
  return Array.from({ length: count }, (_, index) => createDesign(`Flyer ${index + 1}`));
}

async function createDesignFile(services, design) {
  const state = { design, history: EMPTY_HISTORY, mergeList: null };
  const dependencies = { imageStore: new ImageStore(services), codec: services.codec };
  return (await writeDesignFile(state, { includeHistory: true }, dependencies)).bytes;
}

async function chooseMenuItem(designName, itemName) {
  await pressControl(`More for ${designName}`);
  await pressControl(itemName, 'menuitem');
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

    await chooseMenuItem('Sale', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), '  Spring sale ');
    await pressControl('Rename');

    expect(getDesignNames()).toEqual(['Spring sale']);
  });

  test.each([
    ['spaces only', '   '],
    ['81 characters', 'x'.repeat(81)],
  ])('refuses a name of %s', async (_description, name) => {
    await renderApp({ designs: [createDesign('Sale')] });

    await chooseMenuItem('Sale', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), name);

    expect(screen.getByRole('alert')).toHaveTextContent('Use 1 to 80 characters');
    expect(screen.getByRole('button', { name: 'Rename' })).toBeDisabled();
  });

  test('duplicates a design on retry after a full disk', async () => {
    const { services } = await renderApp({ designs: [createDesign('Sale')] });
    services.disk.isFull = true;
    await chooseMenuItem('Sale', 'Duplicate');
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

    await chooseMenuItem('Sale', 'Delete');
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

    await chooseMenuItem('Sale', 'Export');

    expect(getPathname()).toBe('/export/sale');
  });

  test('has no search field with eight designs', async () => {
    await renderApp({ designs: createFlyers(8) });

    expect(screen.queryByLabelText('Search designs')).toBeNull();
  });

  test('searches nine designs by name', async () => {
    await renderApp({ designs: createFlyers(9) });

    fireEvent.changeText(screen.getByLabelText('Search designs'), 'flyer 7');
    await flushUpdates();

    expect(getDesignNames()).toEqual(['Flyer 7']);
  });
});

describe('Open file', () => {
  test('opens a picked design file in the editor', async () => {
    const { services, getPathname } = await renderApp();
    services.filePicker.queueFile(
      'Sale.design',
      await createDesignFile(services, createDesign('Sale')),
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

describe('New Design', () => {
  test('a quick-start chip shows the templates of its category', async () => {
    await renderApp({ designs: [createDesign('Sale')] });

    await pressControl('Menu');

    expect(screen.getByRole('button', { name: 'Little Fig' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Golden Hour' })).toBeNull();
  });

  test('a search looks beyond the chosen category', async () => {
    await renderApp({ url: '/new?category=menu' });

    fireEvent.changeText(screen.getByLabelText('Search templates'), 'sunset');
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Golden Hour' })).toBeOnTheScreen();
  });

  test('a search with no match leads back to all templates', async () => {
    await renderApp({ url: '/new?query=zzz' });

    await pressControl('Show all templates');

    expect(screen.getByRole('button', { name: 'Golden Hour' })).toBeOnTheScreen();
  });

  test('a double tap on a preset creates one design', async () => {
    const { app } = await renderApp({ url: '/new' });
    await pressControl('Blank', 'radio');

    fireEvent.press(screen.getByRole('button', { name: 'Poster, A3' }));
    await pressControl('Poster, A3');

    expect(app.library.summaries).toMatchObject([{ name: 'Untitled poster' }]);
  });

  test('the orientation switch rotates a print preset', async () => {
    const { app } = await renderApp({ url: '/new' });
    await pressControl('Blank', 'radio');

    await pressControl('Landscape', 'radio');
    await pressControl('Flyer, A4');

    expect(app.library.summaries).toMatchObject([{ size: { width: 297, height: 210 } }]);
  });

  test('an invalid custom size names the range and creates nothing', async () => {
    const { app } = await renderApp({ url: '/new' });
    await pressControl('Blank', 'radio');

    fireEvent.changeText(screen.getByLabelText('DPI'), '1200');
    await pressControl('Create');

    expect(screen.getByRole('alert')).toHaveTextContent('DPI: Enter a number from 72 to 600');
    expect(app.library.summaries).toEqual([]);
  });

  test('choosing a unit keeps a typed size as typed', async () => {
    await renderApp({ url: '/new' });
    await pressControl('Blank', 'radio');
    fireEvent.changeText(screen.getByLabelText('Width'), '8,5');
    fireEvent.changeText(screen.getByLabelText('Height'), '11');

    await pressControl('in', 'radio');

    expect(screen.getByText('2550 × 3300 px')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('keeps every setting after a relaunch', async () => {
    const { relaunch } = await renderApp({ url: '/settings' });

    await pressControl('Plum', 'radio');
    await pressControl('60 s', 'radio');
    await pressControl('Auto save', 'switch');
    await pressControl('500', 'radio');
    await pressControl('Keep history in saved files', 'switch');
    const { app } = await relaunch();

    expect(app.settings.value).toEqual({
      theme: 'plum',
      autoSave: false,
      autoSaveSeconds: 60,
      undoLimit: 500,
      keepHistoryInFile: false,
    });
  });

  test('goes back to following the system after a theme was chosen', async () => {
    const { app } = await renderApp({ url: '/settings' });
    await pressControl('Plum', 'radio');

    await pressControl('Match device', 'switch');

    expect(app.settings.value.theme).toBeNull();
    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  });

  test('disables the interval while auto save is off', async () => {
    await renderApp({ url: '/settings' });

    await pressControl('Auto save', 'switch');

    expect(screen.getByRole('radio', { name: '30 s' })).toBeDisabled();
  });

  test.each([
    ['Early adopter', { isPaidTierAvailable: false }],
    ['Pro', { isPaidTierAvailable: true, isProPurchased: true }],
    ['Free', { isPaidTierAvailable: true }],
  ])('shows the entitlement %s', async (title, purchaseState) => {
    const services = createFakeServices();
    Object.assign(services.purchases, purchaseState);

    await renderApp({ services, url: '/settings' });

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('leads to the license of Twemoji', async () => {
    await renderApp({ url: '/settings' });

    await pressControl('Licenses and credits');
    await pressControl('Twemoji');

    expect(screen.getByText(/creativecommons\.org\/licenses\/by\/4\.0/)).toBeOnTheScreen();
  });
});
