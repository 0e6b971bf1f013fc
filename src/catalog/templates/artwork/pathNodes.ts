import { type LeafData } from '../../../document/nodeData';
import { type Stroke } from '../../../document/paint';
import { createPath } from '../nodeBuilder';
import { createStroke, type PaintInput } from '../paintBuilder';

export function createFilledPath(
  name: string,
  fill: PaintInput,
  pathData: string,
): LeafData<'path'> {
  return createPath({ name, fill, pathData });
}

/** The stroke has round caps and joins. */
export function createStrokedPath(
  name: string,
  paint: PaintInput,
  width: number,
  pathData: string,
): LeafData<'path'> {
  const stroke = createStroke(paint, width, { lineCap: 'round', lineJoin: 'round' });
  return createPath({ name, stroke, pathData });
}

export function createOutlinedPath(
  name: string,
  fill: PaintInput,
  stroke: Stroke,
  pathData: string,
): LeafData<'path'> {
  return createPath({ name, fill, stroke, pathData });
}
