import { type Design } from '../../src/document/design';
import { createSingleDesignSequence, type DesignSequence } from '../../src/export/designSequence';

/** Returns one variant of `design` for each name, with that name in its largest text node. */
export function createNameSequence(design: Design, names: readonly string[]): DesignSequence {
  const [field] = Object.values(design.nodes)
    .filter((node) => node.type === 'text')
    .sort((first, second) => second.size - first.size);
  if (!field) throw new RangeError(`design ${design.id} has no text node`);
  return {
    ...createSingleDesignSequence(design),
    designCount: names.length,
    getDesign: (designIndex) => {
      const name = names[designIndex] ?? '';
      return {
        ...design,
        name,
        nodes: { ...design.nodes, [field.id]: { ...field, content: name } },
      };
    },
  };
}
