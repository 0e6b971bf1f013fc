export const LIMITS = {
  nodeCount: 50_000,
  groupDepth: 64,
  pageCount: 200,
  textLength: 20_000,
  imageMegapixels: 65,
  imageFileMegabytes: 200,
  mergeRowCount: 2_000,
  mergeColumnCount: 100,
  mergeListMegabytes: 2,
  designFileMegabytes: 200,
  unzippedDesignFileMegabytes: 400,
} as const;

export type LimitName = keyof typeof LIMITS;

export class LimitExceededError extends Error {
  constructor(
    readonly limitName: LimitName,
    actualValue: number,
  ) {
    super(`${limitName} must be at most ${LIMITS[limitName]}, received ${actualValue}`);
    this.name = 'LimitExceededError';
  }
}

export function assertWithinLimit(limitName: LimitName, actualValue: number): void {
  if (actualValue > LIMITS[limitName]) throw new LimitExceededError(limitName, actualValue);
}
