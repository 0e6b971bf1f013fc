import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

/** Presses the control with this accessible name, and lets the resulting updates settle. */
export async function pressControl(name: string, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Presses the buttons in order. */
export async function pressControls(...names: string[]): Promise<void> {
  for (const name of names) await pressControl(name);
}

export async function chooseMenuItem(buttonName: string, itemName: string): Promise<void> {
  await pressControl(buttonName);
  await pressControl(itemName, 'menuitem');
}
