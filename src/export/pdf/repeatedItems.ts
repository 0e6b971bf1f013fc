import { type DisplayItem } from '../../render/displayList';

/** The items that are drawn on several pages, each with a number that identifies it. */
export type RepeatedItems = ReadonlyMap<DisplayItem, number>;

interface ItemRun {
  items: DisplayItem[];
  /** Empty when the items do not repeat. */
  itemIds: number[];
}

/** Returns the group items, at any depth, that have the same identity in both lists. */
export function findRepeatedItems(
  firstItems: readonly DisplayItem[],
  secondItems: readonly DisplayItem[],
): RepeatedItems {
  const firstGroups = new Set(collectGroups(firstItems));
  const repeatedGroups = collectGroups(secondItems).filter((item) => firstGroups.has(item));
  return new Map(repeatedGroups.map((item, index) => [item, index]));
}

/** Splits siblings into alternating runs of repeated and other items, in paint order. */
export function splitIntoRuns(
  items: readonly DisplayItem[],
  repeatedItems: RepeatedItems,
): ItemRun[] {
  const runs: ItemRun[] = [];
  let run: ItemRun | undefined;
  for (const item of items) {
    const itemId = repeatedItems.get(item);
    const isRepeated = itemId !== undefined;
    if (!run || isRepeated !== run.itemIds.length > 0) {
      run = { items: [], itemIds: [] };
      runs.push(run);
    }
    run.items.push(item);
    if (isRepeated) run.itemIds.push(itemId);
  }
  return runs;
}

function collectGroups(items: readonly DisplayItem[]): DisplayItem[] {
  return items.flatMap((item) =>
    item.type === 'group' ? [item, ...collectGroups(item.children)] : [],
  );
}
