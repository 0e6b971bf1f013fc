import { createLinearGradient, createStroke } from '../catalog/templates/paintBuilder';
import { resolveStroke } from './displayPaint';

test('a vertical gradient on a horizontal line spans the stroke width', () => {
  const stroke = createStroke(createLinearGradient(90, ['#FF0000', '#0000FF']), 20);

  const { paint } = resolveStroke(stroke, { x: 0, y: 0, width: 300, height: 0 });

  expect([paint.start.y, paint.end.y]).toEqual([-10, 10]);
});
