import { z } from 'zod';

import { unitIntervalSchema } from './paint';

/** The SHA-256 of the stored image file, in hexadecimal. */
const imageIdSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const photoSchema = z.object({
  imageId: imageIdSchema,
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  /**
   * The chosen region, in fractions of the image size. It is scaled uniformly to cover the node, so
   * no combination of crop and node size distorts a photo.
   */
  cropRect: z.object({
    x: unitIntervalSchema,
    y: unitIntervalSchema,
    width: unitIntervalSchema.positive(),
    height: unitIntervalSchema.positive(),
  }),
});

const adjustmentSchema = z.number().min(-1).max(1);

export const adjustmentsSchema = z.object({
  brightness: adjustmentSchema,
  contrast: adjustmentSchema,
  saturation: adjustmentSchema,
});

export type ImageId = z.infer<typeof imageIdSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type Adjustments = z.infer<typeof adjustmentsSchema>;

export const FULL_CROP_RECT: Photo['cropRect'] = { x: 0, y: 0, width: 1, height: 1 };
export const NO_ADJUSTMENTS: Adjustments = { brightness: 0, contrast: 0, saturation: 0 };
