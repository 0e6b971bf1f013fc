import fc from 'fast-check';

import { createPageSize, pageSizeSchema, UNITS } from '../../document/pageSize';
import { createCustomSizeFields, parseCustomSize } from './customSize';

const A4_FIELDS = { unit: 'mm', width: '210', height: '297', dpi: '300' };

test('converts inches with a decimal comma to px', () => {
  const { size } = parseCustomSize({ unit: 'in', width: ' 8,5 ', height: '11', dpi: '150' });

  expect(size).toMatchObject({ width: 8.5, widthPx: 1275, heightPx: 1650 });
});

test.each([
  [{ unit: 'px', width: '15' }, 'width', 'Enter a number from 16 to 20000 px'],
  [{ unit: 'px', height: '20001' }, 'height', 'Enter a number from 16 to 20000 px'],
  [{ unit: 'px', width: '1,080' }, 'width', 'Did you mean 1080 or 1.08?'],
  [{ width: '' }, 'width', 'Enter a number from 1.36 to 1693.33 mm'],
  [{ height: '900', dpi: '600' }, 'height', 'Enter a number from 0.68 to 846.66 mm'],
  [{ dpi: '71' }, 'dpi', 'Enter a number from 72 to 600'],
])('rejects %j', (fields, fieldName, expectedError) => {
  const result = parseCustomSize({ ...A4_FIELDS, ...fields });

  expect(result).toMatchObject({ size: null, errors: { [fieldName]: expectedError } });
});

test('ignores the hidden DPI field of a px size', () => {
  expect(parseCustomSize({ ...A4_FIELDS, unit: 'px', dpi: '' }).size).toMatchObject({ dpi: 96 });
});

test('both ends of the range that an error names make a valid page', () => {
  const property = fc.property(
    fc.constantFrom(...UNITS),
    fc.integer({ min: 72, max: 600 }).map(String),
    (unit, dpi) => {
      const { errors } = parseCustomSize({ unit, dpi, width: '', height: '' });
      const [width, height] = errors.width.match(/[\d.]+/g);
      return pageSizeSchema.safeParse(parseCustomSize({ unit, dpi, width, height }).size).success;
    },
  );

  fc.assert(property, { seed: 1 });
});

test('expresses a size in another unit', () => {
  const size = createPageSize({ width: 210, height: 297, unit: 'mm' });

  expect(createCustomSizeFields(size, 'in')).toMatchObject({ width: '8.268', height: '11.693' });
});
