import { uniteBounds } from '../../geometry/bounds';
import { type SkCanvas, type SkPicture } from '../../services/skia';
import { type DisplayItem } from '../displayList';
import { drawInGroup, drawItems, type DrawResources } from './drawItems';
import { recordPicture } from './recordPicture';

/** Limits the work of splitting a run when one of its items changes. */
const MAX_RUN_DRAW_COUNT = 64;
/** Edits split runs. Once they have added this many, the short runs are merged again. */
const MAX_SURPLUS_RUN_COUNT = 24;

/** Consecutive siblings, recorded as one picture. */
interface Run {
  items: readonly DisplayItem[];
  drawCount: number;
  picture: SkPicture;
}

const drawCounts = new WeakMap<DisplayItem, number>();

/** Returns how many paths, glyph runs and images the items contain. */
export function countDraws(items: readonly DisplayItem[]): number {
  return items.reduce((sum, item) => sum + countItemDraws(item), 0);
}

function countItemDraws(item: DisplayItem): number {
  if (item.type !== 'group') return 1;
  let drawCount = drawCounts.get(item);
  if (drawCount === undefined) {
    drawCount = countDraws(item.children);
    drawCounts.set(item, drawCount);
  }
  return drawCount;
}

/** Draws display items, and replays a recorded picture for each run of unchanged siblings. */
export class PictureCache {
  private runsByFirstItem = new Map<DisplayItem, Run>();
  private usedRuns = new Set<Run>();
  private recordedItems = new WeakSet<DisplayItem>();

  constructor(private readonly resources: DrawResources) {}

  drawSiblings(canvas: SkCanvas, items: readonly DisplayItem[]): void {
    let index = 0;
    for (let item = items[0]; item; item = items[index]) {
      if (item.type === 'group' && countItemDraws(item) > MAX_RUN_DRAW_COUNT) {
        const { children } = item;
        drawInGroup(canvas, item, this.resources.skia, () => this.drawSiblings(canvas, children));
        index += 1;
        continue;
      }
      const run = this.findRun(item, items, index) ?? this.recordRun(item, items, index);
      this.usedRuns.add(run);
      canvas.drawPicture(run.picture);
      index += run.items.length;
    }
  }

  /** Disposes the pictures that have not been drawn since the previous call. */
  disposeUnusedPictures(): void {
    const { usedRuns } = this;
    const shortRuns = [...usedRuns].filter(({ drawCount }) => drawCount < MAX_RUN_DRAW_COUNT / 2);
    const longRunCount = usedRuns.size - shortRuns.length;
    if (shortRuns.length > longRunCount + MAX_SURPLUS_RUN_COUNT) {
      for (const run of shortRuns) usedRuns.delete(run);
    }
    for (const [firstItem, run] of this.runsByFirstItem) {
      if (usedRuns.has(run)) continue;
      run.picture.dispose();
      this.runsByFirstItem.delete(firstItem);
    }
    usedRuns.clear();
  }

  disposePictures(): void {
    this.usedRuns.clear();
    this.disposeUnusedPictures();
  }

  private findRun(firstItem: DisplayItem, items: readonly DisplayItem[], startIndex: number) {
    const run = this.runsByFirstItem.get(firstItem);
    return run?.items.every((item, offset) => item === items[startIndex + offset]) ? run : null;
  }

  /** New items get a run of their own, because the node that was just edited is often edited again. */
  private recordRun(
    firstItem: DisplayItem,
    items: readonly DisplayItem[],
    startIndex: number,
  ): Run {
    const { recordedItems, runsByFirstItem, resources } = this;
    const runItems = [firstItem];
    let drawCount = countItemDraws(firstItem);
    for (const item of items.slice(startIndex + 1, startIndex + MAX_RUN_DRAW_COUNT)) {
      const startsNextRun =
        drawCount + countItemDraws(item) > MAX_RUN_DRAW_COUNT ||
        recordedItems.has(item) !== recordedItems.has(firstItem) ||
        runsByFirstItem.has(item);
      if (startsNextRun) break;
      runItems.push(item);
      drawCount += countItemDraws(item);
    }
    const bounds = uniteBounds(runItems.map((item) => item.bounds));
    const picture = recordPicture(resources.skia, bounds, (canvas) =>
      drawItems(canvas, runItems, resources),
    );
    const run = { items: runItems, drawCount, picture };
    for (const item of runItems) recordedItems.add(item);
    runsByFirstItem.get(firstItem)?.picture.dispose();
    runsByFirstItem.set(firstItem, run);
    return run;
  }
}
