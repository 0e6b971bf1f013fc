import { createBlankDesign } from './design';
import { LEAF_DEFAULTS, NODE_DEFAULTS } from './nodeData';
import { createPageSize } from './pageSize';
import { parseDesign } from './validation';

const createEllipse = (id, fields = {}) => ({
  ...LEAF_DEFAULTS,
  type: 'ellipse',
  id,
  width: 10,
  height: 10,
  ...fields,
});
const createGroup = (id, childIds) => ({ ...NODE_DEFAULTS, type: 'group', id, childIds });

function createDesign(rootLayerIds, nodes) {
  const size = createPageSize({ width: 100, height: 100, unit: 'px' });
  const design = createBlankDesign('Test', size, { generateId: () => 'id', now: new Date(0) });
  return {
    ...design,
    pages: [{ ...design.pages[0], rootLayerIds }],
    nodes: Object.fromEntries(nodes.map((node) => [node.id, node])),
  };
}

test('a valid design is returned unchanged', () => {
  const design = createDesign(['g'], [createGroup('g', ['a']), createEllipse('a')]);

  expect(parseDesign(design)).toEqual(design);
});

test.each([
  ['a dangling id', ['a'], [], 'nodeId a has no node'],
  ['a prototype key as an id', ['constructor'], [], 'nodeId constructor has no node'],
  ['a cycle', ['g'], [createGroup('g', ['g'])], 'nodeId g is listed twice'],
  ['an unreachable node', [], [createEllipse('a')], '1 nodes are on no page'],
  ['a non-finite number', ['a'], [createEllipse('a', { width: Infinity })], 'nodes.a.width'],
])('a design with %s is rejected', (_description, rootLayerIds, nodes, expectedMessage) => {
  expect(() => parseDesign(createDesign(rootLayerIds, nodes))).toThrow(expectedMessage);
});

test('groups nested 65 deep exceed the limit', () => {
  const groups = Array.from({ length: 65 }, (_value, index) =>
    createGroup(`n${index}`, [`n${index + 1}`]),
  );

  const design = createDesign(['n0'], [...groups, createEllipse('n65')]);

  expect(() => parseDesign(design)).toThrow('groupDepth must be at most 64, received 65');
});

test('a px size that contradicts the entered size is rejected', () => {
  const design = { ...createDesign([], []), widthPx: 200 };

  expect(() => parseDesign(design)).toThrow('page size must be 100 × 100 px');
});
