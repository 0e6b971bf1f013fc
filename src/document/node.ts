import { z } from 'zod';

import { artworkSchema, pathGeometrySchema, subpathsSchema } from './artwork';
import { idSchema } from './id';
import {
  blendModeSchema,
  colorSchema,
  paintSchema,
  shadowSchema,
  strokeSchema,
  unitIntervalSchema,
} from './paint';
import { adjustmentsSchema, photoSchema } from './photo';
import { qrContentSchema } from './qrContent';
import { textPropsSchema } from './textProps';
import { transformSchema } from './transform';

export const MAX_NAME_LENGTH = 80;
export const MIN_VERTEX_COUNT = 3;
export const MAX_VERTEX_COUNT = 60;
export const ICON_VIEW_BOX_SIZE = 24;

const nodeBaseSchema = z.object({
  id: idSchema,
  /** An empty name is shown as the node's text or type. */
  name: z.string().max(MAX_NAME_LENGTH),
  transform: transformSchema,
  opacity: unitIntervalSchema,
  blendMode: blendModeSchema,
  shadow: shadowSchema.nullable(),
  locked: z.boolean(),
  hidden: z.boolean(),
});

const paintedNodeSchema = nodeBaseSchema.extend({ fill: paintSchema, stroke: strokeSchema });

/** A node that spans (0, 0) to (`width`, `height`) in its local space. */
const boxNodeSchema = paintedNodeSchema.extend({
  width: z.number().min(0),
  height: z.number().min(0),
});

/** The default stroke is centered on the path. */
const strokeAlignmentSchema = z.literal('outside').optional();
const vertexCountSchema = z.int().min(MIN_VERTEX_COUNT).max(MAX_VERTEX_COUNT);

export const nodeSchema = z.discriminatedUnion('type', [
  boxNodeSchema.extend({ type: z.literal('rect'), cornerRadius: z.number().min(0) }),
  boxNodeSchema.extend({ type: z.literal('ellipse') }),
  boxNodeSchema.extend({ type: z.literal('polygon'), sideCount: vertexCountSchema }),
  boxNodeSchema.extend({
    type: z.literal('star'),
    pointCount: vertexCountSchema,
    innerRadiusRatio: unitIntervalSchema,
  }),
  // The subpaths are stretched until their bounds fill the box, so a resize rewrites no point.
  boxNodeSchema.extend({
    type: z.literal('path'),
    ...pathGeometrySchema.shape,
    // These two let a converted node paint as it did before.
    /** The region that gradients span, in fractions of the box. The default is the whole box. */
    gradientRect: z
      .object({ x: z.number(), y: z.number(), width: z.number().min(0), height: z.number().min(0) })
      .optional(),
    strokeAlignment: strokeAlignmentSchema,
  }),
  // The stroke is the outline, painted outside the glyphs.
  paintedNodeSchema.extend({ type: z.literal('text'), ...textPropsSchema.shape }),
  boxNodeSchema.extend({
    type: z.literal('image'),
    /** Null in an empty frame. */
    photo: photoSchema.nullable(),
    /** The clip shape, stretched to the box. Null is a rectangle with `cornerRadius`. */
    frame: pathGeometrySchema.nullable(),
    cornerRadius: z.number().min(0),
    /** Covers an empty frame, above its fill. */
    placeholder: artworkSchema.nullable(),
    adjustments: adjustmentsSchema,
    strokeAlignment: strokeAlignmentSchema,
  }),
  boxNodeSchema.extend({
    type: z.literal('icon'),
    /** In a square view box of `ICON_VIEW_BOX_SIZE`. */
    subpaths: subpathsSchema,
  }),
  boxNodeSchema.extend({
    type: z.literal('emoji'),
    artwork: artworkSchema,
    /** Replacement colors, keyed by the artwork's original color. */
    colorOverrides: z.record(colorSchema, colorSchema),
  }),
  // The box is square and includes the quiet zone. The fill and the stroke are not painted.
  boxNodeSchema.extend({
    type: z.literal('qr'),
    content: qrContentSchema,
    moduleColor: colorSchema,
    backgroundColor: colorSchema,
  }),
  nodeBaseSchema.extend({
    type: z.literal('group'),
    /** Back to front. */
    childIds: z.array(z.string()).min(1),
  }),
]);

export type NodeId = string;
export type DesignNode = z.infer<typeof nodeSchema>;
export type NodeType = DesignNode['type'];
export type NodeOfType<Type extends NodeType> = Extract<DesignNode, { type: Type }>;
export type GroupNode = NodeOfType<'group'>;
export type TextNode = NodeOfType<'text'>;
export type PathNode = NodeOfType<'path'>;
export type ImageNode = NodeOfType<'image'>;
export type QrNode = NodeOfType<'qr'>;
export type LeafNode = Exclude<DesignNode, GroupNode>;
export type NodeRecord = Record<NodeId, DesignNode>;

/** True for text, and for a path or frame that was made from text. */
export function hasOutsideStroke(node: LeafNode): boolean {
  return node.type === 'text' || ('strokeAlignment' in node && node.strokeAlignment === 'outside');
}
