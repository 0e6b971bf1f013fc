import { getSkia } from '../../test/support/skia';
import { getImageSize, renderImage } from '../images/rasterImage';
import { createTraceInput } from './traceInput';

const createWideImage = () => renderImage(getSkia(), { width: 2048, height: 100 }, () => {});

test('reduces the longest side to 1024 px', () => {
  const input = createTraceInput(getSkia(), createWideImage());

  expect(getImageSize(input)).toEqual({ width: 1024, height: 50 });
});

test('keeps the full resolution of a small crop', () => {
  const input = createTraceInput(getSkia(), createWideImage(), {
    x: 0.5,
    y: 0,
    width: 0.25,
    height: 1,
  });

  expect(getImageSize(input)).toEqual({ width: 512, height: 100 });
});
