import { z } from 'zod';

import { type KeyValueStore } from '../../services/services';
import { PersistedRecord } from './PersistedRecord';

const THEME_IDS = ['light', 'sand', 'mint', 'dark', 'ocean', 'plum'] as const;
export const AUTO_SAVE_SECONDS_OPTIONS = [10, 30, 60] as const;
export const UNDO_LIMIT_OPTIONS = [50, 100, 200, 500] as const;

const settingsSchema = z.object({
  /** Null follows the system's light or dark appearance. */
  theme: z.enum(THEME_IDS).nullable(),
  autoSave: z.boolean(),
  autoSaveSeconds: z.literal(AUTO_SAVE_SECONDS_OPTIONS),
  undoLimit: z.literal(UNDO_LIMIT_OPTIONS),
  keepHistoryInFile: z.boolean(),
});

export type ThemeId = (typeof THEME_IDS)[number];
export type Settings = z.infer<typeof settingsSchema>;
export type SettingsRecord = PersistedRecord<Settings>;

export function loadSettings(store: KeyValueStore): Promise<SettingsRecord> {
  return PersistedRecord.loadRecord<Settings>(store, {
    key: 'settings',
    schema: settingsSchema,
    defaults: {
      theme: null,
      autoSave: true,
      autoSaveSeconds: 10,
      undoLimit: 100,
      keepHistoryInFile: true,
    },
  });
}
