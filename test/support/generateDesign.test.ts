import { parseDesign } from '../../src/document/validation';
import { generateDesign } from './generateDesign';

test('generates a valid design with the requested node count', () => {
  const design = parseDesign(generateDesign(25));

  expect(Object.keys(design.nodes)).toHaveLength(25);
});

test('generates the same design for the same seed', () => {
  expect(generateDesign(10, 7)).toEqual(generateDesign(10, 7));
});
