import { importImage } from '../../src/images/importImage';
import { createFakeServices } from '../fakes/createFakeServices';
import { addExif } from '../support/imageFiles';
import { createDesignWithNodes, exportImageStore, OUTPUTS, renderOutput } from '../support/outputs';
import { getPixel } from '../support/pixels';
import { createImage, storeTransparentLogo, storeTwoColorPhoto } from './fixtures';
import { expectColor, getDarkestChannel } from './pixelAssertions';

const PAGE = { name: '', x: 0, y: 0, width: 200, height: 200 };
const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const YELLOW = [255, 255, 0];

describe.each(OUTPUTS)('%s', (output) => {
  test('a cropped transparent logo on yellow has yellow corners', async () => {
    const cropRect = { x: 0.15, y: 0.15, width: 0.7, height: 0.7 };
    const logo = createImage({ ...(await storeTransparentLogo()), cropRect }, PAGE);

    const image = await renderOutput(
      createDesignWithNodes([logo], { background: '#FFFF00' }),
      output,
    );

    expectColor(image, { x: 2, y: 2 }, YELLOW);
    expectColor(image, { x: 197, y: 197 }, YELLOW);
    expectColor(image, { x: 100, y: 100 }, BLUE);
  });

  test('an enlarged white logo has no dark fringe', async () => {
    const logo = createImage(await storeTransparentLogo('#FFFFFF'), PAGE);

    const image = await renderOutput(createDesignWithNodes([logo]), output);

    expect(getDarkestChannel(image)).toBeGreaterThan(250);
  });

  test('a crop that ends within a pixel leaves no dark edge', async () => {
    const cropRect = { x: 0.105, y: 0.101, width: 0.06, height: 0.1 };
    const photo = createImage({ ...(await storeTwoColorPhoto()), cropRect }, PAGE);

    const image = await renderOutput(createDesignWithNodes([photo]), output);

    expectColor(image, { x: 1, y: 1 }, RED);
    expectColor(image, { x: 198, y: 198 }, RED);
  });

  test('photos with EXIF orientations 1 to 8 are upright', async () => {
    const photos = await importOrientedPhotos();
    const nodes = photos.map((photo, index) =>
      createImage(photo, { ...PAGE, x: 48 * index, width: 48, height: 48 }),
    );
    const size = { width: 384, height: 48, unit: 'px' };

    const image = await renderOutput(createDesignWithNodes(nodes, { size }), output);

    const redSides = photos.map((_photo, index) => findRedSide(image, 48 * index));
    expect(redSides).toEqual(['left', 'right', 'right', 'left', 'top', 'top', 'bottom', 'bottom']);
  });
});

/** Imports one JPEG, whose first columns are red, under each of the eight orientation tags. */
async function importOrientedPhotos() {
  const services = createFakeServices();
  const { imageId } = await storeTwoColorPhoto({ width: 48, height: 48 });
  const jpeg = await exportImageStore.readImage(imageId);
  return Promise.all(
    [1, 2, 3, 4, 5, 6, 7, 8].map(async (orientation) => {
      const uri = services.filePicker.registerFile(
        `${orientation}.jpg`,
        addExif(jpeg, orientation),
      );
      return importImage(await services.filePicker.openFile(uri), services, exportImageStore);
    }),
  );
}

function findRedSide(image, left) {
  const sides = { left: [4, 24], right: [44, 24], top: [24, 4], bottom: [24, 44] };
  const isRed = (x, y) => getPixel(image, left + x, y)[0] > 200;
  return Object.keys(sides).find((side) => {
    const [x, y] = sides[side];
    return isRed(x - 3, y - 3) && isRed(x + 3, y + 3);
  });
}
