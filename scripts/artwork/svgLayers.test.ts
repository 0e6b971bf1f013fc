import { parseArtwork } from '../../src/document/serializedArtwork';
import { getSubpathsBounds } from '../../src/geometry/pathBounds';
import { roundNumber } from '../../src/geometry/scalar';
import { convertSvgToArtwork } from './svgLayers';

function convertToLayers(content, viewBox = '0 0 36 36') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
  return parseArtwork(convertSvgToArtwork(globalThis.CanvasKit, svg)).layers;
}

function getRoundedBounds({ subpaths }) {
  const entries = Object.entries(getSubpathsBounds(subpaths));
  return Object.fromEntries(entries.map(([key, value]) => [key, roundNumber(value, 2)]));
}

test('inherits the fill and multiplies the opacities of groups', () => {
  const [layer] = convertToLayers(
    '<g fill="navy" opacity=".5"><circle cx="9" cy="9" r="4" fill-opacity=".5"/></g>',
  );

  expect(layer.fill).toEqual({ kind: 'solid', color: '#000080', alpha: 0.25 });
});

test('keeps the even-odd fill rule', () => {
  const [layer] = convertToLayers('<path fill-rule="evenodd" d="M0 0h9v9z"/>');

  expect(layer.fillRule).toBe('evenodd');
});

test.each([
  [
    'nested transforms',
    '<g transform="translate(10 0)"><path transform="scale(2)" d="M1 1h4v4z"/></g>',
    { x: 12, y: 2, width: 8, height: 8 },
  ],
  [
    'a clip path',
    '<defs><clipPath id="a"><path d="M0 0h5v9H0z"/></clipPath></defs><path clip-path="url(#a)" d="M2 2h20v20H2z"/>',
    { x: 2, y: 2, width: 3, height: 7 },
  ],
  ['the view box clip', '<path d="M30 30h20v20H30z"/>', { x: 30, y: 30, width: 6, height: 6 }],
  [
    'a stroke',
    '<path fill="none" stroke="red" stroke-width="2" d="M5 5h10"/>',
    { x: 4, y: 4, width: 12, height: 2 },
  ],
])('resolves %s into the geometry', (_description, content, expectedBounds) => {
  const layers = convertToLayers(content);

  expect(layers.map(getRoundedBounds)).toEqual([expectedBounds]);
});

test('centers a view box that is not square', () => {
  const [layer] = convertToLayers('<path d="M0 0h36v20H0z"/>', '0 0 36 20');

  expect(getRoundedBounds(layer)).toEqual({ x: 0, y: 8, width: 36, height: 20 });
});

test('rejects an element that it cannot draw', () => {
  expect(() => convertToLayers('<text>A</text>')).toThrow('received text');
});
