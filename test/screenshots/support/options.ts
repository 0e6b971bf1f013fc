export const THEMES = ['light', 'dark'] as const;

/** Window sizes, with the safe-area insets of a typical device of that size. */
export const DEVICES = {
  '360x640': { viewport: { width: 360, height: 640 }, insets: { top: 24 } },
  '390x844': { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  '844x390': { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  '820x1180': { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  '1180x820': { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
};

/** `scripts/screenshots.ts` passes these as JSON in the environment variable CAPTURE_OPTIONS. */
export interface CaptureOptions {
  outputDirectory: string;
  statePattern: string;
  sizes: string[];
  themes: (typeof THEMES)[number][];
  scale: number;
  hasLargeText: boolean;
}
