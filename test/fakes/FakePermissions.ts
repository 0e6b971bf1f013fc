import { type Permission, PermissionDeniedError } from '../../src/services/errors';

/** Every permission starts granted. */
export class FakePermissions {
  private readonly deniedPermissions = new Set<Permission>();

  denyPermission(permission: Permission): void {
    this.deniedPermissions.add(permission);
  }

  grantPermission(permission: Permission): void {
    this.deniedPermissions.delete(permission);
  }

  assertGranted(permission: Permission): void {
    if (this.deniedPermissions.has(permission)) throw new PermissionDeniedError(permission);
  }
}
