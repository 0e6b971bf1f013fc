import {
  type Permission,
  PermissionDeniedError,
  StorageFullError,
} from '../../src/services/errors';

const STALL_POLL_INTERVAL_MS = 50;

/** The operations wait until the condition is removed, which keeps a loading state on screen. */
type StallCondition = 'databaseStalled' | 'filesStalled' | 'timersStalled';
/** These are read once, at launch. */
type LaunchCondition = 'paidTier' | 'pro' | 'largeText' | 'manyDesigns';

export type Condition =
  | `${Permission}Denied`
  | 'diskFull'
  | 'databaseUnavailable'
  | 'keyboard'
  | StallCondition
  | LaunchCondition;

/**
 * The device conditions that the preview simulates. Set them in the URL
 * (`?simulate=cameraDenied,diskFull`) or in the browser console (`simulation.add('diskFull')`).
 */
export const simulation = new Set(new URLSearchParams(location.search).get('simulate')?.split(','));

export function isSimulated(condition: Condition): boolean {
  return simulation.has(condition);
}

export function assertPermissionGranted(permission: Permission): void {
  if (isSimulated(`${permission}Denied`)) throw new PermissionDeniedError(permission);
}

export function assertFreeSpace(): void {
  if (isSimulated('diskFull')) throw new StorageFullError('simulated full disk');
}

export async function waitWhileSimulated(condition: StallCondition): Promise<void> {
  while (isSimulated(condition)) {
    await new Promise((resolve) => setTimeout(resolve, STALL_POLL_INTERVAL_MS));
  }
}
