import { screen } from '@testing-library/react-native';

import { createCircle } from '../../src/catalog/templates/nodeBuilder';
import { NO_PAINT } from '../../src/document/paint';
import { createDesignWithNodes } from '../support/outputs';
import { decodeImage, getPixel } from '../support/pixels';
import { pressControl } from '../support/pressControl';
import { renderEditor } from '../support/renderApp';

test('a design whose background is none exports a PNG with fully transparent corners', async () => {
  const disc = createCircle({ name: '', centerX: 100, centerY: 100, radius: 80, fill: '#FF0000' });
  const { services } = await renderEditor(createDesignWithNodes([disc], { background: NO_PAINT }));

  await pressControl('Export');
  await pressControl('Save to device');

  const image = decodeImage(services.mediaLibrary.savedImages[0].bytes);
  const cornerAlphas = [0, 199].flatMap((x) => [0, 199].map((y) => getPixel(image, x, y)[3]));
  expect(screen.getByRole('switch', { name: 'Transparent background' })).toBeChecked();
  expect(cornerAlphas).toEqual([0, 0, 0, 0]);
  expect(getPixel(image, 100, 100)).toEqual([255, 0, 0, 255]);
});
