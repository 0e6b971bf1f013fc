import {
  type ExternalFile,
  type FilePicker,
  type ImageConverter,
  type ImagePicker,
} from '../../src/services/services';
import { type FakePermissions } from './FakePermissions';

function createExternalFile(name: string, bytes: Uint8Array, byteCount: number): ExternalFile {
  return { name, byteCount, readBytes: async () => new Uint8Array(bytes) };
}

/** Each pick takes the next queued result. With an empty queue, the user cancels. */
class FakePicker {
  private readonly results: (ExternalFile | Error)[] = [];

  /** `byteCount` can claim a large file without allocating it. */
  queueFile(name: string, bytes: Uint8Array, byteCount = bytes.length): void {
    this.results.push(createExternalFile(name, bytes, byteCount));
  }

  queueError(error: Error): void {
    this.results.push(error);
  }

  protected takeResult(): ExternalFile | null {
    const result = this.results.shift() ?? null;
    if (result instanceof Error) throw result;
    return result;
  }
}

export class FakeFilePicker extends FakePicker implements FilePicker {
  private readonly filesByUri = new Map<string, ExternalFile>();

  /** Returns the URI under which another app would hand the file over. */
  registerFile(name: string, bytes: Uint8Array): string {
    const uri = `content://downloads/${this.filesByUri.size + 1}`;
    this.filesByUri.set(uri, createExternalFile(name, bytes, bytes.length));
    return uri;
  }

  async pickFile(): Promise<ExternalFile | null> {
    return this.takeResult();
  }

  async openFile(uri: string): Promise<ExternalFile> {
    const file = this.filesByUri.get(uri);
    if (!file) throw new Error(`no file exists at ${uri}`);
    return file;
  }
}

export class FakeImagePicker extends FakePicker implements ImagePicker {
  constructor(private readonly permissions: FakePermissions) {
    super();
  }

  async checkLibraryAccess(): Promise<void> {
    this.permissions.assertGranted('photoLibrary');
  }

  async pickImage(source: 'photoLibrary' | 'camera'): Promise<ExternalFile | null> {
    this.permissions.assertGranted(source);
    return this.takeResult();
  }
}

export class FakeImageConverter implements ImageConverter {
  /** The result of every conversion. While it is undefined, conversions fail. */
  jpegBytes: Uint8Array | undefined;

  async convertImage(bytes: Uint8Array): Promise<Uint8Array> {
    if (!this.jpegBytes) throw new Error(`cannot convert ${bytes.length} bytes to JPEG`);
    return this.jpegBytes;
  }
}
