import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { type ExternalFile, type FilePicker } from '../../services/services';
import { getAppUri } from '../storage/fileSystem';
import { generateId } from '../system';

const MIME_TYPES_BY_KIND = {
  // Storage providers do not know the `.design` extension and report any type for it.
  design: ['*/*'],
  image: ['image/*'],
  table: [
    'text/*',
    'application/csv',
    // A CSV file that was uploaded from Windows has Excel's type.
    'application/vnd.ms-excel',
    // A spreadsheet can be picked, so that the app can say how to save it as CSV.
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'application/x-iwork-numbers-sffnumbers',
  ],
};

export function createExternalFile(file: File, name = file.name): ExternalFile {
  if (!file.exists) throw new Error(`no readable file exists at ${file.uri}`);
  return { name, byteCount: file.size, readBytes: () => file.bytes() };
}

export const filePicker: FilePicker = {
  async pickFile(kind) {
    // Without the extra copy, an oversized file is refused before any of it is read.
    const { assets } = await getDocumentAsync({
      type: MIME_TYPES_BY_KIND[kind],
      copyToCacheDirectory: false,
    });
    const asset = assets?.[0];
    return asset ? createExternalFile(new File(asset.uri), asset.name) : null;
  },
  async openFile(uri) {
    const file = new File(uri);
    const { name } = file;
    // iOS leaves its copy in the inbox forever, whereas it empties the cache when space is low.
    if (Platform.OS === 'ios' && file.uri.includes('/Documents/Inbox/')) {
      await file.move(new File(getAppUri(`cache/${generateId()}.tmp`)));
    }
    return createExternalFile(file, name);
  },
};
