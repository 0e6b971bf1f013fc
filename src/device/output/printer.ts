import { printAsync } from 'expo-print';

import { type Printer } from '../../services/services';
import { getAppUri } from '../storage/fileSystem';
import { runDialog } from '../nativeErrors';

export const printer: Printer = {
  printPdf: (path) => runDialog('ERR_PRINT_INCOMPLETE', () => printAsync({ uri: getAppUri(path) })),
};
