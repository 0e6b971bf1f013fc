import {
  type ExternalFile,
  type FilePicker,
  type ImageConverter,
  type ImagePicker,
} from '../../src/services/services';
import { assertPermissionGranted } from '../simulations/conditions';

function createExternalFile(file: File): ExternalFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function showFileInput(accept = ''): Promise<ExternalFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? createExternalFile(file) : null);
    });
    input.click();
  });
}

export const filePicker: FilePicker = {
  pickFile: () => showFileInput(),
  openFile: (uri) => Promise.reject(new Error(`a browser cannot read ${uri}`)),
};

export const imagePicker: ImagePicker = {
  checkLibraryAccess: async () => assertPermissionGranted('photoLibrary'),
  async pickImage(source) {
    assertPermissionGranted(source);
    return showFileInput('image/*');
  },
};

export const imageConverter: ImageConverter = {
  async convertImage(bytes) {
    const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
    const png = await canvas.convertToBlob({ type: 'image/png' });
    return new Uint8Array(await png.arrayBuffer());
  },
};
