import { type Skia } from './skia';

export type SqlValue = string | number | null;

/** One SQLite connection. A write rejects with `StorageFullError` when the disk is full. */
export interface Database {
  /** Runs statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/**
 * A path relative to one of the app's directories, whose absolute location changes between
 * launches. The system may empty `cache`.
 */
export type AppPath = `${'documents' | 'cache'}/${string}`;

export interface FileSystem {
  hasFile(path: AppPath): Promise<boolean>;
  readFile(path: AppPath): Promise<Uint8Array>;
  /**
   * Creates missing directories and never leaves a partial file at `path`. Rejects with
   * `StorageFullError` when the disk is full.
   */
  writeFile(path: AppPath, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: AppPath): Promise<void>;
  /** Returns an empty list when the directory is missing. */
  listFileNames(directory: AppPath): Promise<string[]>;
  /** Returns a URI for an `Image` component. It is valid for this launch only. */
  getFileUri(path: AppPath): Promise<string>;
}

/** A file outside the app's directories. Its size is known before it is read. */
export interface ExternalFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(kind: 'design' | 'image' | 'table'): Promise<ExternalFile | null>;
  /** Opens a `file:` or `content:` URI that another app handed over. */
  openFile(uri: string): Promise<ExternalFile>;
}

export interface ImagePicker {
  /** Rejects with `PermissionDeniedError` if access has already been denied. It never prompts. */
  checkLibraryAccess(): Promise<void>;
  /** Resolves to null when the user cancels, and rejects with `PermissionDeniedError`. */
  pickImage(source: 'photoLibrary' | 'camera'): Promise<ExternalFile | null>;
}

export interface ImageConverter {
  /** Converts a format that Skia cannot decode, such as HEIC, to an upright JPEG or PNG. */
  convertImage(bytes: Uint8Array): Promise<Uint8Array>;
}

export interface MediaLibrary {
  /** Rejects with `PermissionDeniedError`. */
  saveImage(path: AppPath): Promise<void>;
}

export interface OutputFile {
  /** The last path segment is the name that the user sees. */
  path: AppPath;
  mimeType: string;
}

export type DialogResult = 'completed' | 'cancelled';

export interface Share {
  shareFiles(files: readonly OutputFile[]): Promise<DialogResult>;
  /** Copies the files to a location that the user picks. */
  saveFiles(files: readonly OutputFile[]): Promise<DialogResult>;
}

export interface Printer {
  printPdf(path: AppPath): Promise<DialogResult>;
}

export interface Haptics {
  playFeedback(event: 'snap' | 'longPress' | 'success'): void;
}

export interface AppState {
  /** Calls `listener` when the app leaves the foreground. Returns the unsubscribe function. */
  addBackgroundListener(listener: () => void): () => void;
}

export interface UncaughtErrors {
  /** Calls `listener` with an error that would end the app. Returns the unsubscribe function. */
  addListener(listener: (error: unknown) => void): () => void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}

export interface Clock {
  getNow(): Date;
  /** Calls `callback` once after `delayMs`. Returns the function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface AssetLoader {
  /** `assetPath` is the path of a bundled file from the project root. */
  loadAsset(assetPath: string): Promise<Uint8Array>;
}

/** Native implementations of byte loops that take seconds per megabyte without a JIT. */
export interface Codec {
  /** Returns the digest in lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  encodeBase64(bytes: Uint8Array): Promise<Uint8Array>;
  decodeBase64(asciiBytes: Uint8Array): Promise<Uint8Array>;
}

/** Every device capability that the app uses. A composition root supplies the implementations. */
export interface Services {
  skia: Skia;
  openDatabase(): Promise<Database>;
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  filePicker: FilePicker;
  imagePicker: ImagePicker;
  imageConverter: ImageConverter;
  mediaLibrary: MediaLibrary;
  share: Share;
  printer: Printer;
  haptics: Haptics;
  appState: AppState;
  uncaughtErrors: UncaughtErrors;
  systemSettings: SystemSettings;
  clock: Clock;
  generateId: () => string;
  assetLoader: AssetLoader;
  codec: Codec;
  purchases: Purchases;
}

export interface Purchases {
  /** False until a release offers the paid tier. */
  isPaidTierAvailable: boolean;
  hasProPurchase(): Promise<boolean>;
}
