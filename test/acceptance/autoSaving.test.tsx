import { act } from '@testing-library/react-native';

import { createTestEditor } from '../support/createTestEditor';
import { getNodes } from '../support/editorFixtures';
import { pressControl, pressControls } from '../support/pressControl';
import { renderApp } from '../support/renderApp';

test('with auto save at 10 s, an edit is present after 12 s and a force-quit', async () => {
  const { design } = createTestEditor().document;
  const { services, relaunch } = await renderApp({ designs: [design] });
  await pressControl('Settings');
  await pressControl('10 s', 'radio');
  await pressControls('Back', design.name, 'Shape', 'Add Star');

  await act(() => services.clock.advanceTime(12_000));
  const { openEditor } = await relaunch();
  const { editor } = await openEditor(design.id);

  expect(getNodes(editor)).toMatchObject([{ type: 'star' }]);
});
