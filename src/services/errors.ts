/** A write to the database or the file system failed because the device has no space left. */
export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

export type Permission = 'photoLibrary' | 'camera' | 'saveToPhotos';

export class PermissionDeniedError extends Error {
  constructor(readonly permission: Permission) {
    super(`permission ${permission} is denied`);
    this.name = 'PermissionDeniedError';
  }
}
