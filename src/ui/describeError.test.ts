import { LimitExceededError } from '../document/limits';
import { PermissionDeniedError } from '../services/errors';
import { describeError } from './describeError';

test.each([
  ['nodeCount', '50,000 objects'],
  ['groupDepth', '64 deep'],
  ['pageCount', '200 pages'],
  ['textLength', '20,000 characters'],
  ['imageMegapixels', '65 megapixels'],
  ['mergeRowCount', '2,000 rows'],
  ['designFileMegabytes', '200 MB'],
  ['unzippedDesignFileMegabytes', '400 MB'],
])('names the %s limit', (limitName, expectedText) => {
  expect(describeError(new LimitExceededError(limitName, 1e9)).message).toContain(expectedText);
});

test('names the denied permission', () => {
  expect(describeError(new PermissionDeniedError('camera')).title).toBe('Camera access is off');
});

test('does not show the technical message of an unexpected error', () => {
  expect(describeError(new TypeError('node is undefined'))).toEqual({
    title: 'Something went wrong',
    message: "That didn't work. Please try again.",
  });
});
