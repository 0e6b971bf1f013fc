import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';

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
