import { type Shape } from './contours';

/**
 * Returns at most `maxCount` shapes, back to front, by combining the smallest shapes of each layer
 * into one. Nothing is removed from the picture.
 */
export function limitShapeCount(shapes: Shape[], maxCount: number): Shape[] {
  if (shapes.length <= maxCount) return shapes;
  const layers = [...new Set(shapes.map(({ layer }) => layer))];
  const largeShapes = [...shapes].sort(
    (first, second) => getPerimeter(second) - getPerimeter(first),
  );
  const smallShapes = largeShapes.splice(maxCount - layers.length);
  return layers.flatMap((layer) => {
    const isInLayer = (shape: Shape) => shape.layer === layer;
    const contours = smallShapes.filter(isInLayer).flatMap((shape) => shape.contours);
    return [...largeShapes.filter(isInLayer), { layer, contours }];
  });
}

function getPerimeter({ contours }: Shape): number {
  return contours[0]?.length ?? 0;
}
