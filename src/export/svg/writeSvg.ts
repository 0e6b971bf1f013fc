import { strToU8 } from 'fflate';

import { type Design, type PageId } from '../../document/design';
import { getPageRect } from '../../document/pageSize';
import { createRectSubpaths } from '../../geometry/primitives';
import { createGroupItem } from '../../render/displayItems';
import { getPageItems } from '../../render/displayList';
import { type RenderResources } from '../../render/resources';
import { type Codec } from '../../services/services';
import { concatenateBytes } from '../concatenateBytes';
import { loadDisplayList } from '../designSequence';
import { createVectorResources } from '../vector/vectorResources';
import { SvgDefinitions } from './SvgDefinitions';
import { formatItems } from './svgItems';
import { escapeXml } from './xml';

/** Returns one page as an SVG file of its physical size. Text is outlined unless `keepsLiveText`. */
export async function writeSvg(
  design: Design,
  pageId: PageId,
  { keepsLiveText }: { keepsLiveText: boolean },
  resources: RenderResources & { codec: Codec },
): Promise<Uint8Array> {
  const displayList = await loadDisplayList({ design, pageId }, resources);
  const pageRect = getPageRect(design);
  // The view box does not clip in an editor, or in a viewport of another aspect ratio.
  const page = createGroupItem(getPageItems(displayList), {
    clip: { subpaths: createRectSubpaths(pageRect), fillRule: 'nonzero' },
  });
  const definitions = new SvgDefinitions();
  const body = formatItems([page], {
    resources: createVectorResources(resources, design),
    definitions,
    keepsLiveText,
    visibleBounds: pageRect,
  });
  return concatenateBytes([
    strToU8(`${formatHeader(design)}\n<defs>\n`),
    ...(await definitions.encodeDefinitions(resources.codec)),
    strToU8(`\n</defs>\n${body}\n</svg>\n`),
  ]);
}

function formatHeader({ name, width, height, unit, widthPx, heightPx }: Design): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"',
    `  width="${width}${unit}" height="${height}${unit}" viewBox="0 0 ${widthPx} ${heightPx}"`,
    '  text-rendering="geometricPrecision">',
    `<title>${escapeXml(name)}</title>`,
  ].join('\n');
}
