import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { encodeDisc } from '../../../test/support/imageFiles';
import { getPixel, readRgbaImage } from '../../../test/support/pixels';
import { FULL_CROP_RECT, NO_ADJUSTMENTS } from '../../document/photo';
import { AllocationError } from '../../images/errors';
import { openEncodedImage } from '../../images/rasterImage';
import { TraceStore } from './TraceStore';

test.each(['overviewImage', 'inputImage'])("applies a photo's adjustments to %s", (imageName) => {
  const services = createFakeServices();
  const image = openEncodedImage(services.skia, encodeDisc('white'));
  const adjustments = { ...NO_ADJUSTMENTS, saturation: -1 };
  const store = new TraceStore(services, image, FULL_CROP_RECT, adjustments);

  void store.confirmCrop();
  store.cancelTrace();

  expect(getPixel(readRgbaImage(store[imageName]), 50, 50)).toEqual([54, 54, 54, 255]);
});

test('disposes the source image when the overview cannot be allocated', () => {
  const services = createFakeServices();
  const image = openEncodedImage(services.skia, encodeDisc('white'));
  const disposeImage = jest.spyOn(image, 'dispose');
  jest.spyOn(services.skia.Surface, 'Make').mockReturnValueOnce(null);

  expect(() => new TraceStore(services, image)).toThrow(AllocationError);

  expect(disposeImage).toHaveBeenCalledTimes(1);
});
