import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createNameSequence } from '../../../test/support/nameSequence';
import {
  createDesignWithNodes,
  createDesignWithPages,
  exportResources,
} from '../../../test/support/outputs';
import { createText } from '../../catalog/templates/nodeBuilder';
import { PermissionDeniedError, StorageFullError } from '../../services/errors';
import { createSingleDesignSequence } from '../designSequence';
import { planFiles } from './planFiles';
import { runExportJob } from './runExportJob';

const PNG = { format: 'png', scale: 1 };
const DESIGN = createDesignWithNodes([
  createText({ x: 0, y: 0, width: 200, size: 20, content: 'Name' }),
]);

function planImages(...names) {
  return planFiles(createNameSequence(DESIGN, names), PNG, exportResources);
}

function runJob(services, job) {
  const defaults = { destination: 'share', signal: new AbortController().signal, onProgress() {} };
  return runExportJob({ ...defaults, ...job }, services);
}

function getNames(files) {
  return files.map(({ name }) => name);
}

test.each([
  [PNG, 'Menu 1-2 final.png', 'image/png'],
  [{ format: 'jpg', scale: 1 }, 'Menu 1-2 final.jpg', 'image/jpeg'],
  [{ format: 'webp', scale: 1 }, 'Menu 1-2 final.webp', 'image/webp'],
  [{ format: 'svg' }, 'Menu 1-2 final.svg', 'image/svg+xml'],
  [{ format: 'pdf' }, 'Menu 1-2 final.pdf', 'application/pdf'],
])(
  'a design whose name has reserved characters exports with %j as %s',
  async (options, name, mimeType) => {
    const services = createFakeServices();
    const sequence = createSingleDesignSequence({ ...DESIGN, name: 'Menu 1/2: "final"' });

    await runJob(services, { files: planFiles(sequence, options, exportResources) });

    expect(services.share.sharedFiles).toMatchObject([{ name, mimeType }]);
  },
);

test('the images of several pages are numbered', async () => {
  const services = createFakeServices();
  const sequence = createSingleDesignSequence(createDesignWithPages([[], []]));

  await runJob(services, {
    files: planFiles(sequence, PNG, exportResources),
    destination: 'photos',
  });

  expect(getNames(services.mediaLibrary.savedImages)).toEqual([
    'Test - page 1.png',
    'Test - page 2.png',
  ]);
});

test('designs with the same name do not overwrite each other', async () => {
  const services = createFakeServices();

  await runJob(services, { files: planImages('Anna', 'Anna'), destination: 'files' });

  expect(getNames(services.share.savedFiles)).toEqual(['Anna.png', 'Anna (2).png']);
});

test('a job deletes the files of the previous one', async () => {
  const services = createFakeServices();
  await runJob(services, { files: planImages('Old') });

  await runJob(services, { files: planImages('New') });

  expect(await services.fileSystem.listFileNames('cache/exports')).toEqual(['New.png']);
});

test('a job that is cancelled after its first file shares nothing and leaves no file', async () => {
  const services = createFakeServices();
  const controller = new AbortController();
  const [createFirst, createSecond] = planImages('Anna', 'Li');
  const createThird = jest.fn();
  const files = [createFirst, () => createSecond().finally(() => controller.abort()), createThird];

  const result = await runJob(services, { files, signal: controller.signal });

  expect(result).toBe('cancelled');
  expect(createThird).not.toHaveBeenCalled();
  expect(services.share.sharedFiles).toEqual([]);
  expect(await services.fileSystem.listFileNames('cache/exports')).toEqual([]);
});

test('progress is reported after each slow file', async () => {
  const services = createFakeServices();
  const onProgress = jest.fn();
  const files = planImages('Anna', 'Li').map(
    (createFile) => () => services.clock.advanceTime(500).then(createFile),
  );

  await runJob(services, { files, onProgress });

  const counts = onProgress.mock.calls.map(([progress]) => progress && progress.completedCount);
  expect(counts).toEqual([0, 1, 2, null]);
});

test('a denied Photos permission stops the job at its first image', async () => {
  const services = createFakeServices();
  services.permissions.denyPermission('saveToPhotos');
  const createSecond = jest.fn();

  const result = runJob(services, {
    files: [...planImages('Anna'), createSecond],
    destination: 'photos',
  });

  await expect(result).rejects.toThrow(PermissionDeniedError);
  expect(createSecond).not.toHaveBeenCalled();
});

test('a job that fails on a full disk deletes its files', async () => {
  const services = createFakeServices();
  services.disk.failNthWrite(2, new StorageFullError());

  const result = runJob(services, { files: planImages('Anna', 'Li') });

  await expect(result).rejects.toThrow(StorageFullError);
  expect(await services.fileSystem.listFileNames('cache/exports')).toEqual([]);
});
