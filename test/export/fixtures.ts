import {
  createArtwork,
  createPath,
  createPhotoFrame,
} from '../../src/catalog/templates/nodeBuilder';
import { type LeafData } from '../../src/document/nodeData';
import { type PageSizeInput } from '../../src/document/pageSize';
import { type Stroke } from '../../src/document/paint';
import { type Photo } from '../../src/document/photo';
import { IDENTITY_TRANSFORM } from '../../src/document/transform';
import { type Bounds, type Size } from '../../src/geometry/bounds';
import { createColorPaint } from '../support/imageFiles';
import { storePhoto } from '../support/outputs';

export const A5: PageSizeInput = { width: 148, height: 210, unit: 'mm' };
export const BADGE: PageSizeInput = { width: 90, height: 55, unit: 'mm' };

/** A JPEG whose left half is red and whose right half is blue. */
export function storeTwoColorPhoto(size: Size = { width: 160, height: 96 }): Promise<Photo> {
  return storePhoto('jpg', size, (canvas) => {
    const leftHalf = { x: 0, y: 0, width: size.width / 2, height: size.height };
    canvas.drawPaint(createColorPaint('#0000FF'));
    canvas.drawRect(leftHalf, createColorPaint('#FF0000'));
  });
}

/** A 100 px square PNG with a disc of radius 30 on transparency. */
export function storeTransparentLogo(color = '#0000FF'): Promise<Photo> {
  return storePhoto('png', { width: 100, height: 100 }, (canvas) =>
    canvas.drawCircle(50, 50, 30, createColorPaint(color)),
  );
}

export function createImage(
  photo: Photo | null,
  options: Omit<Parameters<typeof createPhotoFrame>[0], 'placeholder'>,
): LeafData<'image'> {
  const placeholder = createArtwork({ width: 2, height: 2 }, [
    { pathData: 'M0 2L1 0L2 2Z', fill: '#2A9D8F' },
  ]);
  return { ...createPhotoFrame({ ...options, placeholder }), photo };
}

/** An icon of a horizontal and a vertical stroke that cross at its center. */
export function createPlusIcon({ x, y, width, height }: Bounds, stroke: Stroke): LeafData<'icon'> {
  const { fillRule: _fillRule, ...path } = createPath({
    name: 'icon',
    pathData: 'M2 12H22M12 2V22',
    stroke,
  });
  return { ...path, type: 'icon', width, height, transform: { ...IDENTITY_TRANSFORM, x, y } };
}
