import { fireEvent, screen } from '@testing-library/react-native';

import { type Size } from '../../src/geometry/bounds';
import { flushUpdates } from './renderApp';

/** Replaces the text of the field with this label, and does not leave the field. */
export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Focuses the field with this label, replaces its text and leaves it, which commits the value. */
export async function enterValue(label: string, text: string): Promise<void> {
  const field = screen.getByLabelText(label);
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  await flushUpdates();
}

/** Performs a screen reader's action, such as `increment`, on the control with this label. */
export async function performAccessibilityAction(label: string, actionName: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

/** Reports a size to a view, because Jest has no layout engine. */
export async function layOutView(testId: string, size: Size): Promise<void> {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: size } });
  await flushUpdates();
}
