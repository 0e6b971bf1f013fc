import { z } from 'zod';

import { idSchema, type GenerateId } from './id';
import { MAX_NAME_LENGTH, nodeSchema } from './node';
import { getPageSize, pageSizeSchema, type PageSize } from './pageSize';
import { blendModeSchema, createSolidPaint, paintSchema, unitIntervalSchema, WHITE } from './paint';

export const designNameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

const guideSchema = z.object({
  id: idSchema,
  /** `h` is a horizontal line at y = `position`; `v` is a vertical line at x = `position`. */
  axis: z.enum(['h', 'v']),
  position: z.number(),
});

const backgroundSchema = z.object({
  paint: paintSchema,
  opacity: unitIntervalSchema,
  blendMode: blendModeSchema,
});

export const pageSchema = z.object({
  id: idSchema,
  background: backgroundSchema,
  /** Back to front. */
  rootLayerIds: z.array(z.string()),
  guides: z.array(guideSchema),
});

export const designSchema = pageSizeSchema.extend({
  id: idSchema,
  name: designNameSchema,
  templateId: idSchema.nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  pages: z.array(pageSchema).min(1),
  nodes: z.record(z.string(), nodeSchema),
});

export type DesignId = string;
export type PageId = string;
export type Guide = z.infer<typeof guideSchema>;
export type Background = z.infer<typeof backgroundSchema>;
export type Page = z.infer<typeof pageSchema>;
export type Design = z.infer<typeof designSchema>;

export const WHITE_BACKGROUND: Background = {
  paint: createSolidPaint(WHITE),
  opacity: 1,
  blendMode: 'normal',
};

/** The sources of a new design's ids and timestamps. */
export interface CreationContext {
  generateId: GenerateId;
  now: Date;
}

export function createPage(id: PageId, background: Background = WHITE_BACKGROUND): Page {
  return { id, background, rootLayerIds: [], guides: [] };
}

export function createBlankDesign(
  name: string,
  size: PageSize,
  { generateId, now }: CreationContext,
): Design {
  return {
    ...getPageSize(size),
    id: generateId(),
    name,
    templateId: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    pages: [createPage(generateId())],
    nodes: {},
  };
}

export function getPage(design: Design, pageId: PageId): Page {
  const page = design.pages.find(({ id }) => id === pageId);
  if (!page) throw new RangeError(`pageId ${pageId} is not in design ${design.id}`);
  return page;
}

export function getPageIndex(design: Design, pageId: PageId): number {
  return design.pages.indexOf(getPage(design, pageId));
}

export function getFirstPage(design: Design): Page {
  const [page] = design.pages;
  if (!page) throw new RangeError(`design ${design.id} has no pages`);
  return page;
}
