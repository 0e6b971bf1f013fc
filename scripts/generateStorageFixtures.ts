// Writes a design file and a database in today's formats, for later releases to test migrations on.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getAsset } from '../src/catalog/assets/assetCatalog';
import { createAssetNode } from '../src/catalog/assets/assetNodes';
import {
  createEllipse,
  createGroup,
  createPath,
  createPolygon,
  createRect,
  createStar,
  createText,
} from '../src/catalog/templates/nodeBuilder';
import { createLinearGradient, createStroke } from '../src/catalog/templates/paintBuilder';
import { createPage } from '../src/document/design';
import { QR_DEFAULTS, type NodeData } from '../src/document/nodeData';
import { DESIGN_FILE_VERSION } from '../src/storage/designFile/format';
import { loadSkia } from '../test/support/skia';
import { MERGE_LIST, openTestSession, type TestSession } from '../test/support/testSession';
import { resolveProjectPath } from './paths';

const OUTPUT_DIRECTORY = resolveProjectPath('test/fixtures/storage');

function createVectorNodes(): NodeData[] {
  const box = { name: '', x: 10, y: 10, width: 30, height: 20, fill: '#FF0000' };
  const star = { centerX: 70, centerY: 30, radius: 15, pointCount: 5, innerRadiusRatio: 0.5 };
  const network = { value: 'Café', password: 'espresso', isHidden: false };
  const assetStyle = { size: 20, color: '#000000' };
  return [
    createGroup({ name: 'Shapes' }, [
      createRect({ ...box, fill: createLinearGradient(90, ['#FF0000', '#0000FF']) }),
      createEllipse({ ...box, stroke: createStroke('#000000', 2) }),
      createPolygon({ ...box, sideCount: 6, rotation: 30 }),
    ]),
    createStar({ name: '', fill: '#FFCC00', ...star }),
    createPath({ name: '', fill: '#008000', pathData: 'M 10 60 C 20 40 40 40 50 60 Z' }),
    createText({ x: 10, y: 70, width: 80, size: 12, fill: '#000000', content: 'Café 🍕' }),
    createAssetNode(getAsset('icon:map-pin'), assetStyle),
    createAssetNode(getAsset('emoji:1f355'), assetStyle),
    { ...QR_DEFAULTS, width: 30, height: 30, content: { kind: 'wifi', ...network } },
  ];
}

/** Leaves five undo steps, one redo step, and a photo that only the history refers to. */
async function editDesign(context: TestSession): Promise<void> {
  context.deleteNodes(await context.addPhoto('#00FF00'));
  await context.addPhoto('#0000FF');
  context.addNodes(createVectorNodes());
  context.document.runTransaction('Add page', (draft) => {
    draft.pages.push({ ...createPage('back'), guides: [{ id: 'guide', axis: 'v', position: 50 }] });
  });
  context.addNodes();
  context.document.undo();
  context.session.setMergeList(MERGE_LIST);
  await context.saver.saveChanges();
}

async function writeFixtures(): Promise<void> {
  await loadSkia();
  const context = await openTestSession();
  await editDesign(context);
  const { bytes } = await context.writeFile({ includeMergeList: true });
  writeFileSync(join(OUTPUT_DIRECTORY, `version-${DESIGN_FILE_VERSION}.design`), bytes);

  await context.app.settings.updateValue({ autoSave: false });
  context.document.renameDesign('Unsaved name');
  await context.saver.flushChanges();
  const database = await context.services.openDatabase();
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  writeFileSync(
    join(OUTPUT_DIRECTORY, `version-${row?.user_version}.sqlite`),
    database.exportBytes(),
  );
}

void writeFixtures();
