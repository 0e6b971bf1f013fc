import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { littleFig } from '../../src/catalog/templates/menus/littleFig';
import { goldenHour } from '../../src/catalog/templates/posters/goldenHour';
import { jazzNight } from '../../src/catalog/templates/posters/jazzNight';
import { createAppStores } from '../../src/editor/session/appStores';
import { renderTemplateThumbnail } from '../../src/storage/TemplateThumbnailStore';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { loadSkia } from '../../test/support/skia';
import { ICON_SVGS_BY_NAME } from './appIcon';

const EMPTY_HOME_TEMPLATES = [littleFig, goldenHour, jazzNight];

function writeAsset(assetPath: string, bytes: Uint8Array): void {
  const path = resolve(__dirname, '../../assets', assetPath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
  console.log(path);
}

async function main(): Promise<void> {
  for (const [name, svg] of Object.entries(ICON_SVGS_BY_NAME)) {
    const renderer = new Resvg(svg, { font: { loadSystemFonts: false } });
    writeAsset(`icon/${name}.png`, renderer.render().asPng());
  }

  await loadSkia();
  const stores = await createAppStores(createFakeServices());
  for (const template of EMPTY_HOME_TEMPLATES) {
    writeAsset(`home/${template.id}.jpg`, await renderTemplateThumbnail(template, stores));
  }
}

void main();
