import { z } from 'zod';

import { colorSchema } from '../../document/paint';
import { photoSchema } from '../../document/photo';
import { fontIdSchema } from '../../document/textProps';
import { type KeyValueStore } from '../../services/services';
import { PersistedRecord } from './PersistedRecord';

const MAX_RECENT_ITEM_COUNT = 16;

const preferencesSchema = z.object({
  recentColors: z.array(colorSchema),
  recentAssetIds: z.array(z.string()),
  dismissedHintIds: z.array(z.string()),
  brandColors: z.array(colorSchema),
  brandHeadingFontId: fontIdSchema.nullable(),
  brandBodyFontId: fontIdSchema.nullable(),
  brandLogos: z.array(photoSchema),
});

type Preferences = z.infer<typeof preferencesSchema>;
export type PreferencesRecord = PersistedRecord<Preferences>;

export function loadPreferences(store: KeyValueStore): Promise<PreferencesRecord> {
  return PersistedRecord.loadRecord<Preferences>(store, {
    key: 'preferences',
    schema: preferencesSchema,
    defaults: {
      recentColors: [],
      recentAssetIds: [],
      dismissedHintIds: [],
      brandColors: [],
      brandHeadingFontId: null,
      brandBodyFontId: null,
      brandLogos: [],
    },
  });
}

/** Returns a most-recently-used list that starts with `item`. */
export function prependRecentItem(items: readonly string[], item: string): string[] {
  return [...new Set([item, ...items])].slice(0, MAX_RECENT_ITEM_COUNT);
}
