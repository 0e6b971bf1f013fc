export const MIN_COLOR_COUNT = 2;
export const MAX_COLOR_COUNT = 16;

type TraceDetail = 'low' | 'medium' | 'high';

export interface TraceSettings {
  /** The most colors in the result. Ignored white counts as one of them; transparency does not. */
  colorCount: number;
  detail: TraceDetail;
  ignoreWhite: boolean;
}

export interface DetailLimits {
  /** How far a curve may lie from a sharp edge. Blurred edges allow a multiple of it. */
  tolerancePx: number;
  /** A region with fewer pixels is merged into a neighbor, whatever its contrast. */
  minRegionArea: number;
  /** Two regions are merged when that adds less to the summed squared color error. */
  minMergeCost: number;
  /** Beyond this count, regions are merged at a higher cost. */
  maxRegionCount: number;
  /** Beyond this count, the smallest shapes of each color share one path. */
  maxPathCount: number;
}

export const DETAIL_LIMITS: Record<TraceDetail, DetailLimits> = {
  low: {
    tolerancePx: 1,
    minRegionArea: 10,
    minMergeCost: 100_000,
    maxRegionCount: 500,
    maxPathCount: 300,
  },
  medium: {
    tolerancePx: 0.65,
    minRegionArea: 3,
    minMergeCost: 30_000,
    maxRegionCount: 2500,
    maxPathCount: 1500,
  },
  high: {
    tolerancePx: 0.4,
    minRegionArea: 2,
    minMergeCost: 4000,
    maxRegionCount: 5000,
    maxPathCount: 3000,
  },
};
