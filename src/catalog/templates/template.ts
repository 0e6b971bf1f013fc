import {
  createBlankDesign,
  getFirstPage,
  WHITE_BACKGROUND,
  type CreationContext,
  type Design,
} from '../../document/design';
import { instantiateNode, type NodeData } from '../../document/nodeData';
import { transformNodeData } from '../../document/nodeTransform';
import { createPageSize, type PageSizeInput } from '../../document/pageSize';
import { createScale } from '../../geometry/matrix';
import { convertToPaint, type PaintInput } from './paintBuilder';

/** Every template is drawn on a page of this width, then scaled to its size in px. */
export const LAYOUT_WIDTH = 1000;

export const TEMPLATE_CATEGORY_LABELS = {
  poster: 'Posters',
  flyer: 'Flyers',
  social: 'Social',
  invitation: 'Invitations',
  menu: 'Menus',
  certificate: 'Certificates',
  card: 'Cards',
  resume: 'Resumes',
  invoice: 'Invoices',
  bookCover: 'Book covers',
  nameBadge: 'Name badges',
} as const;

export type TemplateCategory = keyof typeof TEMPLATE_CATEGORY_LABELS;

export interface Template {
  id: string;
  name: string;
  category: TemplateCategory;
  /** Search terms besides the name and the category. */
  tags: readonly string[];
  sizePreset: PageSizeInput;
  background: PaintInput;
  /** Returns the nodes back to front, in the coordinates of a page `LAYOUT_WIDTH` wide. */
  createNodes(): NodeData[];
}

export function createDesignFromTemplate(template: Template, context: CreationContext): Design {
  const design = createBlankDesign(template.name, createPageSize(template.sizePreset), context);
  const scale = design.widthPx / LAYOUT_WIDTH;
  const nodes: Design['nodes'] = {};
  const rootLayerIds = template
    .createNodes()
    .map((data) => transformNodeData(data, createScale(scale, scale)))
    .map((data) => instantiateNode(nodes, data, context.generateId));
  const background = { ...WHITE_BACKGROUND, paint: convertToPaint(template.background) };
  const page = { ...getFirstPage(design), background, rootLayerIds };
  return { ...design, templateId: template.id, pages: [page], nodes };
}
