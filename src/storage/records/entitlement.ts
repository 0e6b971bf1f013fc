import { z } from 'zod';

import { type Services } from '../../services/services';
import { PersistedRecord } from './PersistedRecord';

const entitlementSchema = z.object({
  firstInstallAt: z.iso.datetime(),
  earlyAdopter: z.boolean(),
  proActive: z.boolean(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
/** Read-only, so that no screen can clear `earlyAdopter`. */
export type EntitlementRecord = Readonly<Pick<PersistedRecord<Entitlement>, 'value'>>;

/** Any launch before the paid tier exists makes the user an early adopter for good. */
export async function loadEntitlement({
  keyValueStore,
  purchases,
  clock,
}: Pick<Services, 'keyValueStore' | 'purchases' | 'clock'>): Promise<EntitlementRecord> {
  const record = await PersistedRecord.loadRecord<Entitlement>(keyValueStore, {
    key: 'entitlement',
    schema: entitlementSchema,
    defaults: {
      firstInstallAt: clock.getNow().toISOString(),
      earlyAdopter: false,
      proActive: false,
    },
  });
  const stored = record.value;
  const earlyAdopter = stored.earlyAdopter || !purchases.isPaidTierAvailable;
  const proActive =
    earlyAdopter || (await purchases.hasProPurchase().catch(() => stored.proActive));
  // A failed read or write must not stop the launch. The next launch repeats the write.
  await Promise.allSettled([record.updateValue({ ...stored, earlyAdopter, proActive })]);
  return record;
}
