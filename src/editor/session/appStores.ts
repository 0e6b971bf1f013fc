import { getLeafData } from '../../document/nodeData';
import { type ImageId } from '../../document/photo';
import { ImageStore } from '../../images/ImageStore';
import { type Services } from '../../services/services';
import { DesignRepository } from '../../storage/database/DesignRepository';
import { migrateDatabase } from '../../storage/database/migrations';
import { DesignLibrary } from '../../storage/DesignLibrary';
import { getNodeImageIds } from '../../storage/imageReferences';
import { loadEntitlement, type EntitlementRecord } from '../../storage/records/entitlement';
import { loadPreferences, type PreferencesRecord } from '../../storage/records/preferences';
import { loadSettings, type SettingsRecord } from '../../storage/records/settings';
import { ThumbnailStore } from '../../storage/ThumbnailStore';
import { createTextEngine } from '../../text/createTextEngine';
import { type TextEngine } from '../../text/textLayout';
import { ClipboardStore } from '../stores/ClipboardStore';
import { SessionStore } from './SessionStore';

/** The state that lives from launch to exit. */
export interface AppStores {
  /** Its pickers flush the open designs first. */
  services: Services;
  settings: SettingsRecord;
  entitlement: EntitlementRecord;
  preferences: PreferencesRecord;
  library: DesignLibrary;
  sessions: SessionStore;
  textEngine: TextEngine;
  imageStore: ImageStore;
  clipboard: ClipboardStore;
}

/** Rejects when the database cannot be opened, upgraded or read. */
export async function createAppStores(services: Services): Promise<AppStores> {
  const [settings, entitlement, preferences, databaseQueue] = await Promise.all([
    loadSettings(services.keyValueStore),
    loadEntitlement(services),
    loadPreferences(services.keyValueStore),
    services.openDatabase().then(migrateDatabase),
  ]);
  const repository = new DesignRepository(databaseQueue, services.generateId);
  const textEngine = createTextEngine(services.assetLoader);
  const imageStore = new ImageStore(services);
  const clipboard = new ClipboardStore();
  const dependencies = { services, repository, settings, textEngine, imageStore, clipboard };
  const library = new DesignLibrary({
    ...dependencies,
    thumbnails: new ThumbnailStore(dependencies),
    isImageRetained: (imageId) => isImageRetained(stores, imageId),
  });
  const sessions = new SessionStore(library, dependencies);
  const stores: AppStores = {
    services: flushBeforePickers(services, sessions),
    settings,
    entitlement,
    preferences,
    library,
    sessions,
    textEngine,
    imageStore,
    clipboard,
  };
  await library.loadSummaries();
  // Removes what a force-quit left behind, without delaying Home.
  void library.deleteUnreferencedFiles();
  return stores;
}

function isImageRetained(
  { sessions, preferences, clipboard }: AppStores,
  imageId: ImageId,
): boolean {
  // An open editor may hold a photo that is imported but not yet placed, and unread preferences
  // may list any logo.
  if (sessions.hasOpenSession || !preferences.isLoaded) return true;
  const copiedImageIds = getLeafData(clipboard.content?.nodes ?? []).flatMap(getNodeImageIds);
  return (
    copiedImageIds.includes(imageId) ||
    preferences.value.brandLogos.some((logo) => logo.imageId === imageId)
  );
}

/** The system may end the app while a picker or the camera is in front of it. */
function flushBeforePickers(services: Services, sessions: SessionStore): Services {
  const { filePicker, imagePicker } = services;
  return {
    ...services,
    filePicker: {
      openFile: (uri) => filePicker.openFile(uri),
      pickFile: (kind) => sessions.flushChanges().then(() => filePicker.pickFile(kind)),
    },
    imagePicker: {
      checkLibraryAccess: () => imagePicker.checkLibraryAccess(),
      pickImage: (source) => sessions.flushChanges().then(() => imagePicker.pickImage(source)),
    },
  };
}
