import { LimitExceededError, type LimitName, LIMITS } from '../document/limits';
import { InvalidDesignError } from '../document/validation';
import { AllocationError, MissingImageError, UnreadableImageError } from '../images/errors';
import { type Permission, PermissionDeniedError, StorageFullError } from '../services/errors';
import { CorruptFileError, DesignNotFoundError, UnsupportedVersionError } from '../storage/errors';

export interface ErrorDescription {
  title: string;
  message: string;
}

type ErrorClass = new (...parameters: never[]) => Error;

const ERROR_DESCRIPTIONS: readonly [ErrorClass, title: string, message: string][] = [
  [StorageFullError, 'Not enough space', 'Free up some space on this device, then try again.'],
  [UnsupportedVersionError, 'Made with a newer version', 'Update the app to open it.'],
  [CorruptFileError, "Can't open this file", "It is damaged, or it isn't a design file."],
  [DesignNotFoundError, 'Design not found', 'It may have been deleted.'],
  [InvalidDesignError, "Can't open this design", 'Its saved data is damaged.'],
  [MissingImageError, 'A photo is missing', 'Replace it in the design, then try again.'],
  [
    UnreadableImageError,
    "Can't read this image",
    'It may be damaged. Choose a JPG, PNG, WebP, GIF or HEIC image.',
  ],
  [AllocationError, 'Not enough memory', 'Close other apps or use a smaller size, then try again.'],
];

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
  for (const [errorClass, title, message] of ERROR_DESCRIPTIONS) {
    if (error instanceof errorClass) return { title, message };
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
    case 'imageFileMegabytes':
      return { title: 'This photo is too large', message: `The limit is ${limit} MB.` };
    case 'mergeRowCount':
      return { title: 'This list is too long', message: `A list can have up to ${limit} rows.` };
    case 'mergeColumnCount':
      return { title: 'This list is too wide', message: `A list can have up to ${limit} columns.` };
    case 'mergeListMegabytes':
      return { title: 'This list is too large', message: `A list can be up to ${limit} MB.` };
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
