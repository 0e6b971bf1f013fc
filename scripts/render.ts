import { randomUUID } from 'node:crypto';
import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';

import { createDesignFromTemplate } from '../src/catalog/templates/template';
import { TEMPLATES } from '../src/catalog/templates/templates';
import { type Design } from '../src/document/design';
import { type ImageId } from '../src/document/photo';
import { createSingleDesignSequence } from '../src/export/designSequence';
import { writePdf } from '../src/export/pdf/writePdf';
import { getSizeForLongestSide } from '../src/export/raster/rasterSize';
import { renderPageImage } from '../src/export/raster/renderPageImage';
import { writeSvg } from '../src/export/svg/writeSvg';
import { MissingImageError } from '../src/images/errors';
import { ImageCache } from '../src/images/ImageCache';
import { type LayoutResources } from '../src/render/resources';
import { DESIGN_FILE_EXTENSION } from '../src/storage/designFile/format';
import { readDesignFile } from '../src/storage/designFile/readDesignFile';
import { createTextEngine } from '../src/text/createTextEngine';
import { nodeAssetLoader, nodeCodec } from '../test/fakes/nodeServices';
import { getSkia, loadSkia } from '../test/support/skia';
import { resolveArgumentPath } from './paths';

const USAGE = 'usage: npm run render -- OUTPUT_DIRECTORY [FILE.design | TEMPLATE_ID]...';
const LONGEST_SIDE_PX = 1200;

interface RenderInput {
  baseName: string;
  design: Design;
  images: ReadonlyMap<ImageId, Uint8Array>;
}

async function readDesignInput(path: string): Promise<RenderInput> {
  const file = {
    name: basename(path),
    byteCount: (await stat(path)).size,
    readBytes: async () => new Uint8Array(await readFile(path)),
  };
  const { state, images } = await readDesignFile(file, { skia: getSkia(), codec: nodeCodec });
  return { baseName: basename(path, `.${DESIGN_FILE_EXTENSION}`), design: state.design, images };
}

function createTemplateInput(templateId: string): RenderInput {
  const template = TEMPLATES.find(({ id }) => id === templateId);
  if (!template) throw new RangeError(`${templateId} is not a template id or a design file`);
  const design = createDesignFromTemplate(template, { generateId: randomUUID, now: new Date() });
  return { baseName: templateId, design, images: new Map() };
}

/** Writes one PDF, and a PNG and an SVG for each page. Pages after the first are numbered. */
async function renderInput(
  { baseName, design, images }: RenderInput,
  outputDirectory: string,
  layoutResources: LayoutResources,
): Promise<void> {
  const readImage = async (imageId: ImageId) =>
    images.get(imageId) ?? Promise.reject(new MissingImageError(imageId));
  const imageSource = new ImageCache(layoutResources.skia, { readImage }, 'export');
  const resources = { ...layoutResources, imageSource, codec: nodeCodec };
  const basePath = join(outputDirectory, baseName);
  const sizePx = getSizeForLongestSide(design, LONGEST_SIDE_PX);

  for (const [pageIndex, { id: pageId }] of design.pages.entries()) {
    const pagePath = pageIndex === 0 ? basePath : `${basePath}-page-${pageIndex + 1}`;
    const png = await renderPageImage(design, pageId, { format: 'png', sizePx }, resources);
    await writeFile(`${pagePath}.png`, png);
    const svg = await writeSvg(design, pageId, { keepsLiveText: false }, resources);
    await writeFile(`${pagePath}.svg`, svg);
  }
  const pdf = await writePdf(createSingleDesignSequence(design), {}, resources);
  await writeFile(`${basePath}.pdf`, pdf);
  imageSource.dispose();
  console.log(basePath);
}

async function main(): Promise<void> {
  const [directoryArgument, ...sources] = parseArgs({ allowPositionals: true }).positionals;
  if (!directoryArgument) throw new Error(USAGE);
  const outputDirectory = resolveArgumentPath(directoryArgument);
  await mkdir(outputDirectory, { recursive: true });
  const resources = { skia: await loadSkia(), textEngine: createTextEngine(nodeAssetLoader) };

  for (const source of sources.length > 0 ? sources : TEMPLATES.map(({ id }) => id)) {
    const input = source.endsWith(`.${DESIGN_FILE_EXTENSION}`)
      ? await readDesignInput(resolveArgumentPath(source))
      : createTemplateInput(source);
    await renderInput(input, outputDirectory, resources);
  }
}

main().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
