import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { loadSkia } from '../../test/support/skia';
import { resolveProjectPath } from '../paths';
import { ICON_SVGS_BY_NAME } from './appIcon';
import { createContactSheet } from './contactSheet';

const CONTACT_SHEET_COLUMN_COUNT = 9;

function writeProjectFile(projectPath: string, content: Uint8Array | string): void {
  const path = resolveProjectPath(projectPath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
  console.log(path);
}

async function main(): Promise<void> {
  for (const [name, svg] of Object.entries(ICON_SVGS_BY_NAME)) {
    const renderer = new Resvg(svg, { font: { loadSystemFonts: false } });
    writeProjectFile(`assets/icon/${name}.png`, renderer.render().asPng());
  }

  const skia = await loadSkia();
  // The module creates its render resources on import, so Skia must be loaded first.
  const { formatPreviewIndex, PREVIEW_INDEX_PATH, PREVIEWS, TEMPLATE_PREVIEWS } =
    await import('./previews');
  for (const { name, renderImage } of PREVIEWS) {
    writeProjectFile(`assets/previews/${name}`, await renderImage());
  }
  writeProjectFile(PREVIEW_INDEX_PATH, formatPreviewIndex());
  const thumbnails = await Promise.all(TEMPLATE_PREVIEWS.map(({ renderImage }) => renderImage()));
  writeProjectFile(
    'docs/images/templates.jpg',
    createContactSheet(skia, thumbnails, CONTACT_SHEET_COLUMN_COUNT),
  );
}

void main();
