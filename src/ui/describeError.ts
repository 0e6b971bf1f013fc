import { LimitExceededError, type LimitName, LIMITS } from '../document/limits';
import { type Permission, PermissionDeniedError, StorageFullError } from '../services/errors';

export interface ErrorDescription {
  title: string;
  message: string;
}

const PERMISSION_DESCRIPTIONS: Record<Permission, ErrorDescription> = {
  photoLibrary: {
    title: 'Photo access is off',
    message: 'To choose a photo, allow access to your photos in Settings.',
  },
  camera: {
    title: 'Camera access is off',
    message: 'To take a photo, allow access to the camera in Settings.',
  },
  saveToPhotos: {
    title: "Can't save to Photos",
    message: 'To save images, allow this app to add to your photos in Settings.',
  },
};

/** Maps an error to the words that the user sees. */
export function describeError(error: unknown): ErrorDescription {
  if (error instanceof LimitExceededError) return describeLimit(error.limitName);
  if (error instanceof PermissionDeniedError) return PERMISSION_DESCRIPTIONS[error.permission];
  if (error instanceof StorageFullError) {
    return {
      title: 'Not enough space',
      message: 'Free up some space on this device, then try again.',
    };
  }
  return { title: 'Something went wrong', message: "That didn't work. Please try again." };
}

function describeLimit(limitName: LimitName): ErrorDescription {
  const limit = LIMITS[limitName].toLocaleString('en-US');
  switch (limitName) {
    case 'nodeCount':
      return { title: 'Too many objects', message: `A design can hold up to ${limit} objects.` };
    case 'groupDepth':
      return { title: 'Too many groups', message: `Groups can be nested up to ${limit} deep.` };
    case 'pageCount':
      return { title: 'Too many pages', message: `A design can have up to ${limit} pages.` };
    case 'textLength':
      return { title: 'Too much text', message: `A text box holds up to ${limit} characters.` };
    case 'imageMegapixels':
      return { title: 'This photo is too large', message: `The limit is ${limit} megapixels.` };
    case 'mergeRowCount':
      return { title: 'This list is too long', message: `A list can have up to ${limit} rows.` };
    case 'designFileMegabytes':
      return {
        title: 'This file is too large',
        message: `A design file can be up to ${limit} MB.`,
      };
    case 'unzippedDesignFileMegabytes':
      return {
        title: 'This file is too large',
        message: `A design file can hold up to ${limit} MB once unpacked.`,
      };
  }
}
