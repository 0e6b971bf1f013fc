import { fireEvent, screen } from '@testing-library/react-native';

import { renderRects } from '../support/editorFixtures';
import { pressControl } from '../support/pressControl';
import { flushUpdates } from '../support/renderApp';

test('a long press on a locked object in the layers panel offers Unlock', async () => {
  const { editor } = await renderRects({ name: 'Sky', locked: true });
  await pressControl('Layers');

  fireEvent(screen.getByLabelText('Sky layer'), 'longPress');
  await flushUpdates();
  await pressControl('Unlock', 'menuitem');

  expect(editor.selection.singleNode).toMatchObject({ name: 'Sky', locked: false });
});
