import { fireEvent, screen } from '@testing-library/react-native';

import { generateDesign } from '../support/generateDesign';
import { pressControl } from '../support/pressControl';
import { flushUpdates, renderApp } from '../support/renderApp';
import { typeText } from '../support/viewEvents';

test('a quick-start chip shows the templates of its category', async () => {
  await renderApp({ designs: [generateDesign(1)] });

  await pressControl('Menu');

  expect(screen.getByRole('button', { name: 'Little Fig' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Golden Hour' })).toBeNull();
});

test('a search looks beyond the chosen category', async () => {
  await renderApp({ url: '/new?category=menu' });

  await typeText('Search templates', 'sunset');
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

  await typeText('DPI', '1200');
  await pressControl('Create');

  expect(screen.getByRole('alert')).toHaveTextContent('DPI: Enter a number from 72 to 600');
  expect(app.library.summaries).toEqual([]);
});

test('choosing a unit keeps a typed size as typed', async () => {
  await renderApp({ url: '/new' });
  await pressControl('Blank', 'radio');
  await typeText('Width', '8,5');
  await typeText('Height', '11');

  await pressControl('in', 'radio');

  expect(screen.getByText('2550 × 3300 px')).toBeOnTheScreen();
});
