import { createSolidPaint, NO_PAINT } from '../../document/paint';
import {
  addGradientStop,
  convertPaintKind,
  getWidestGapCenter,
  removeGradientStop,
  updatePaintStop,
} from './paintEditing';

const GRADIENT = {
  kind: 'radial',
  stops: [
    { offset: 0, color: '#000000', alpha: 1 },
    { offset: 1, color: '#FF0000', alpha: 0 },
  ],
};

test('a solid color becomes the first stop of a gradient with a visibly different end', () => {
  const paint = convertPaintKind(createSolidPaint('#0000FF'), 'linear', '#000000');

  expect(paint.stops.map(({ color }) => color)).toEqual(['#0000FF', '#9999FF']);
});

test('switching between gradient kinds keeps the stops', () => {
  expect(convertPaintKind(GRADIENT, 'linear', '#000000').stops).toBe(GRADIENT.stops);
});

test('choosing a color for a paint of none makes it solid', () => {
  expect(updatePaintStop(NO_PAINT, 0, { color: '#123456' })).toEqual({
    kind: 'solid',
    color: '#123456',
    alpha: 1,
  });
});

test('a new stop has the color and alpha that the gradient had there', () => {
  expect(addGradientStop(GRADIENT, 0.5).stops[2]).toEqual({
    offset: 0.5,
    color: '#800000',
    alpha: 0.5,
  });
});

test('a gradient gets no ninth stop', () => {
  const offsets = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7];

  expect(offsets.reduce(addGradientStop, GRADIENT).stops).toHaveLength(8);
});

test('a gradient keeps at least two stops', () => {
  expect(removeGradientStop(GRADIENT, 0).stops).toHaveLength(2);
});

test('the widest gap is found among unsorted stops', () => {
  expect(getWidestGapCenter(addGradientStop(GRADIENT, 0.25))).toBe(0.625);
});
