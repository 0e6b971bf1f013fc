import { type Draft } from 'immer';

import { type Design, type Page, type PageId } from '../../document/design';
import { type DesignNode, type NodeId } from '../../document/node';
import {
  listColorSequence,
  listPaintColors,
  mapNodeColors,
  mapPaintColors,
} from '../../document/nodeColors';
import { type Color } from '../../document/paint';
import { getBaseDesign } from '../commands/command';
import { updateBackground } from '../commands/style';

/**
 * The occurrences of a color: for each node id or page id, indexes among the colors of
 * that node or background. They stay apart from other occurrences even while both have the same color.
 */
export type ColorUsage = ReadonlyMap<NodeId | PageId, readonly number[]>;

/** A node, or a page with its background. */
export type ColorOwner = DesignNode | Page;

export function findColorUsage(owners: readonly ColorOwner[], color: Color): ColorUsage {
  const usage = new Map<string, number[]>();
  for (const owner of owners) {
    const colors = listOwnerColors(owner);
    const indexes = [...colors.keys()].filter((index) => colors[index] === color);
    if (indexes.length > 0) usage.set(owner.id, indexes);
  }
  return usage;
}

/** Returns the color that `design` has at the first occurrence in `usage` that it still contains. */
export function getUsageColor(design: Design, usage: ColorUsage): Color | null {
  for (const [ownerId, [index = 0]] of usage) {
    const owner = findOwner(design, ownerId);
    const color = owner && listOwnerColors(owner)[index];
    if (color) return color;
  }
  return null;
}

/** Skips the occurrences that another edit has given a color of their own. */
export function setUsageColor(draft: Draft<Design>, usage: ColorUsage, newColor: Color): void {
  const design = getBaseDesign(draft);
  const currentColor = getUsageColor(design, usage);
  for (const [ownerId, indexes] of usage) {
    const owner = findOwner(design, ownerId);
    if (!owner) continue;
    let index = -1;
    const mapColor = (color: Color) => {
      index += 1;
      return indexes.includes(index) && color === currentColor ? newColor : color;
    };
    if ('background' in owner) {
      updateBackground(draft, ownerId, { paint: mapPaintColors(owner.background.paint, mapColor) });
    } else {
      draft.nodes[ownerId] = Object.freeze(mapNodeColors(owner, mapColor));
    }
  }
}

function findOwner(design: Design, ownerId: string): ColorOwner | undefined {
  return design.nodes[ownerId] ?? design.pages.find(({ id }) => id === ownerId);
}

function listOwnerColors(owner: ColorOwner): Color[] {
  return 'background' in owner ? listPaintColors(owner.background.paint) : listColorSequence(owner);
}
