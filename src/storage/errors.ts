import { type DesignId } from '../document/design';

export class DesignNotFoundError extends Error {
  constructor(designId: DesignId) {
    super(`designId ${designId} is not in the database`);
    this.name = 'DesignNotFoundError';
  }
}

/** A design file or the database was written by a later release. */
export class UnsupportedVersionError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`version must be at most ${supportedVersion}, received ${version}`);
    this.name = 'UnsupportedVersionError';
  }
}

/** A file is damaged or is not a design file. `cause` holds the check that failed. */
export class CorruptFileError extends Error {
  override name = 'CorruptFileError';
}
