import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';

test('a fresh install shows the empty Home, and New opens New Design', async () => {
  await renderApp();
  expect(screen.getByText('No designs yet')).toBeOnTheScreen();

  await pressControl('New');

  expect(screen.getByRole('heading', { name: 'New design' })).toBeOnTheScreen();
});
