import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { littleFig } from '../../src/catalog/templates/menus/littleFig';
import { goldenHour } from '../../src/catalog/templates/posters/goldenHour';
import { jazzNight } from '../../src/catalog/templates/posters/jazzNight';
import { TEMPLATES } from '../../src/catalog/templates/templates';
import { createAppStores } from '../../src/editor/session/appStores';
import { renderTemplateThumbnail } from '../../src/storage/TemplateThumbnailStore';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { loadSkia } from '../../test/support/skia';
import { resolveProjectPath } from '../paths';
import { ICON_SVGS_BY_NAME } from './appIcon';
import { createContactSheet } from './contactSheet';

const EMPTY_HOME_TEMPLATES = [littleFig, goldenHour, jazzNight];
const CONTACT_SHEET_COLUMN_COUNT = 9;

function writeImage(projectPath: string, bytes: Uint8Array): void {
  const path = resolveProjectPath(projectPath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
  console.log(path);
}

async function main(): Promise<void> {
  for (const [name, svg] of Object.entries(ICON_SVGS_BY_NAME)) {
    const renderer = new Resvg(svg, { font: { loadSystemFonts: false } });
    writeImage(`assets/icon/${name}.png`, renderer.render().asPng());
  }

  const skia = await loadSkia();
  const stores = await createAppStores(createFakeServices());
  for (const template of EMPTY_HOME_TEMPLATES) {
    writeImage(`assets/home/${template.id}.jpg`, await renderTemplateThumbnail(template, stores));
  }
  const thumbnails = await Promise.all(
    TEMPLATES.map((template) => renderTemplateThumbnail(template, stores)),
  );
  writeImage(
    'docs/images/templates.jpg',
    createContactSheet(skia, thumbnails, CONTACT_SHEET_COLUMN_COUNT),
  );
}

void main();
