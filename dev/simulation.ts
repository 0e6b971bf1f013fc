import { type Permission, PermissionDeniedError, StorageFullError } from '../src/services/errors';

type Condition = `${Permission}Denied` | 'diskFull' | 'databaseUnavailable' | 'paidTier' | 'pro';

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
