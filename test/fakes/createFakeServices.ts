import { type Services } from '../../src/services/services';
import { getSkia } from '../support/skia';
import { FakeClock } from './FakeClock';
import { FakeDatabase } from './FakeDatabase';
import { FakeDisk } from './FakeDisk';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeMediaLibrary, FakePrinter, FakeShare } from './fakeOutputs';
import { FakePermissions } from './FakePermissions';
import { FakeFilePicker, FakeImageConverter, FakeImagePicker } from './fakePickers';
import {
  FakeAppState,
  FakeHaptics,
  FakePurchases,
  FakeSystemSettings,
  FakeUncaughtErrors,
} from './fakeSystem';
import { nodeAssetLoader, nodeCodec } from './nodeServices';

/** The state that outlives the app's process. */
interface FakeDevice {
  disk: FakeDisk;
  fileSystem: FakeFileSystem;
  keyValueStore: FakeKeyValueStore;
  permissions: FakePermissions;
  purchases: FakePurchases;
  generateId: () => string;
}

export interface FakeServices extends FakeDevice, Pick<Services, 'skia' | 'assetLoader' | 'codec'> {
  /** Returns the same connection on every call. */
  openDatabase(): Promise<FakeDatabase>;
  filePicker: FakeFilePicker;
  imagePicker: FakeImagePicker;
  imageConverter: FakeImageConverter;
  mediaLibrary: FakeMediaLibrary;
  share: FakeShare;
  printer: FakePrinter;
  haptics: FakeHaptics;
  appState: FakeAppState;
  uncaughtErrors: FakeUncaughtErrors;
  systemSettings: FakeSystemSettings;
  clock: FakeClock;
  /**
   * Simulates a killed process and returns the services of the next launch. Files, settings and
   * committed rows survive; timers, listeners and an open transaction do not.
   */
  relaunch(): FakeServices;
}

/** Returns a generator of `id-1`, `id-2` and so on. */
export function createSequentialIds(prefix = 'id'): () => string {
  let idCount = 0;
  return () => `${prefix}-${++idCount}`;
}

/** Outside Jest, await `loadSkia()` first. `databaseBytes` is an existing SQLite file. */
export function createFakeServices(options: { databaseBytes?: Uint8Array } = {}): FakeServices {
  const disk = new FakeDisk();
  const device = {
    disk,
    fileSystem: new FakeFileSystem(disk),
    keyValueStore: new FakeKeyValueStore(disk),
    permissions: new FakePermissions(),
    purchases: new FakePurchases(),
    generateId: createSequentialIds(),
  };
  return launchServices(device, new FakeClock(), Promise.resolve(options.databaseBytes));
}

function launchServices(
  device: FakeDevice,
  clock: FakeClock,
  databaseBytes: Promise<Uint8Array | undefined>,
): FakeServices & Services {
  const { disk, fileSystem, permissions } = device;
  let database: Promise<FakeDatabase> | undefined;
  return {
    ...device,
    clock,
    skia: getSkia(),
    assetLoader: { ...nodeAssetLoader },
    codec: { ...nodeCodec },
    filePicker: new FakeFilePicker(),
    imagePicker: new FakeImagePicker(permissions),
    imageConverter: new FakeImageConverter(),
    mediaLibrary: new FakeMediaLibrary(fileSystem, permissions),
    share: new FakeShare(fileSystem),
    printer: new FakePrinter(fileSystem),
    haptics: new FakeHaptics(),
    appState: new FakeAppState(),
    uncaughtErrors: new FakeUncaughtErrors(),
    systemSettings: new FakeSystemSettings(),
    openDatabase() {
      database ??= databaseBytes.then((bytes) => FakeDatabase.open(disk, bytes));
      return database;
    },
    relaunch() {
      const committedBytes = database?.then((opened) => opened.exportBytes()) ?? databaseBytes;
      return launchServices(device, new FakeClock(clock.getNow()), committedBytes);
    },
  };
}
