import fc from 'fast-check';

import { traceGridOutlines } from './gridOutlines';
import { measurePathProximity } from './pathDistance';

const parseGrid = (...lines) => lines.map((line) => [...line].map((cell) => cell === '#'));

test('a ring of cells is two outlines of four corners', () => {
  const subpaths = traceGridOutlines(parseGrid('####', '#..#', '#..#', '####'));

  expect(subpaths.map(({ points }) => points.length)).toEqual([4, 4]);
});

test('the outlines of any grid fill exactly its true cells', () => {
  const length = { minLength: 6, maxLength: 6 };
  const property = fc.property(fc.array(fc.array(fc.boolean(), length), length), (rows) => {
    const geometry = { subpaths: traceGridOutlines(rows), fillRule: 'nonzero' };

    const filledRows = rows.map((row, y) =>
      row.map((_cell, x) => measurePathProximity(geometry, { x: x + 0.5, y: y + 0.5 }, 1).isInside),
    );

    expect(filledRows).toEqual(rows);
  });
  fc.assert(property, { seed: 20_260_314, numRuns: 50 });
});
