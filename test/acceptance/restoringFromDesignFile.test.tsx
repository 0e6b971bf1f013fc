import { screen, waitFor } from '@testing-library/react-native';

import { getNodes, renderRects } from '../support/editorFixtures';
import { chooseMenuItem, pressControl, pressControls } from '../support/pressControl';

test('a deleted design reappears from its design file, and undo works', async () => {
  const { app, editor, services } = await renderRects();
  const { design } = editor.document;
  await pressControls('Shape', 'Add Star', 'Export');
  await pressControl('Design', 'radio');
  await pressControl('Save to device');
  await waitFor(() => expect(services.share.savedFiles).toHaveLength(1));
  await pressControls('Close', 'Back');
  await chooseMenuItem(`More for ${design.name}`, 'Delete');
  await pressControl('Delete');
  expect(screen.getByText('No designs yet')).toBeOnTheScreen();
  const [{ name, bytes }] = services.share.savedFiles;
  services.filePicker.queueFile(name, bytes);

  await pressControl('Open file');
  const reopenedEditor = app.sessions.getSession(design.id).editor;
  const reopenedNodes = getNodes(reopenedEditor);
  await pressControl('Undo');

  expect(reopenedNodes).toMatchObject([{ type: 'star' }]);
  expect(getNodes(reopenedEditor)).toEqual([]);
});
