import { screen } from '@testing-library/react-native';

import { getNodes, renderRects } from '../support/editorFixtures';
import { encodeDisc } from '../support/imageFiles';
import { pressControls } from '../support/pressControl';

async function openTraceWithoutPhotoAccess() {
  const view = await renderRects();
  view.services.permissions.denyPermission('photoLibrary');
  await pressControls('Image', 'Trace');
  return view;
}

test('Trace shows a notice when photo access is denied', async () => {
  await openTraceWithoutPhotoAccess();

  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
});

test('the editor stays usable after photo access is denied', async () => {
  const { editor, services } = await openTraceWithoutPhotoAccess();
  services.filePicker.queueFile('disc.png', encodeDisc('white'));

  await pressControls('Close', 'Image', 'Files');

  expect(getNodes(editor)).toMatchObject([{ type: 'image' }]);
});
