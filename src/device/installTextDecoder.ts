// Expo installs its own TextDecoder when it loads, so it must load first.
import 'expo';

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's decoder accepts UTF-8 only. Font tables and CSV files also use UTF-16 and 8-bit encodings.
Object.assign(globalThis, { TextDecoder });
