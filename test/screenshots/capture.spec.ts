import { type Page } from '@playwright/test';
import { join } from 'node:path';

import { test } from '../e2e/support/fixtures';
import { ASSET_FLOWS } from './flows/assets';
import { EDITOR_FLOWS } from './flows/editor';
import { EXPORT_FLOWS } from './flows/export';
import { HOME_FLOWS } from './flows/home';
import { LAUNCH_FLOWS } from './flows/launch';
import { LAYER_FLOWS } from './flows/layers';
import { MERGE_FLOWS } from './flows/merge';
import { NEW_DESIGN_FLOWS } from './flows/newDesign';
import { PAGE_FLOWS } from './flows/pages';
import { PHOTO_FLOWS } from './flows/photos';
import { SAVING_FLOWS } from './flows/saving';
import { SETTINGS_FLOWS } from './flows/settings';
import { VECTOR_FLOWS } from './flows/vector';
import { type CaptureOptions, DEVICES } from './support/options';
import { holdLongTimers, runHeldTimers, waitUntilSettled } from './support/timing';

const LAUNCH_TIMEOUT_MS = 180_000;
const FLOWS = [
  ...LAUNCH_FLOWS,
  ...HOME_FLOWS,
  ...NEW_DESIGN_FLOWS,
  ...EDITOR_FLOWS,
  ...VECTOR_FLOWS,
  ...SAVING_FLOWS,
  ...ASSET_FLOWS,
  ...LAYER_FLOWS,
  ...PAGE_FLOWS,
  ...PHOTO_FLOWS,
  ...MERGE_FLOWS,
  ...EXPORT_FLOWS,
  ...SETTINGS_FLOWS,
];

if (!process.env.CAPTURE_OPTIONS)
  throw new Error('CAPTURE_OPTIONS is unset; use npm run screenshots');
const options: CaptureOptions = JSON.parse(process.env.CAPTURE_OPTIONS);
const statePattern = new RegExp(options.statePattern);

/** Starts with the theme that is showing, which saves one render of the whole app. */
async function captureThemes(page: Page, basePath: string): Promise<void> {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  for (const theme of isDark ? options.themes.toReversed() : options.themes) {
    await page.emulateMedia({ colorScheme: theme });
    await waitUntilSettled(page);
    await page.screenshot({ path: `${basePath}.${theme}.png`, caret: 'initial' });
  }
}

for (const [size, { viewport, insets }] of Object.entries(DEVICES)) {
  if (!options.sizes.includes(size)) continue;

  test.describe(size, () => {
    test.use({ viewport, deviceScaleFactor: options.scale, colorScheme: options.themes[0] });

    for (const { url, conditions = [], states } of FLOWS) {
      const capturedNames = Object.keys(states).filter((name) => statePattern.test(name));
      if (capturedNames.length === 0) continue;

      test(`from ${capturedNames[0]}`, async ({ baseURL, context, page, touchscreen }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        // Otherwise a dev server reloads the page when a source file changes.
        await page.routeWebSocket(/.*/, () => {});
        await holdLongTimers(page);
        const launchUrl = new URL(url, baseURL);
        const textConditions = options.hasLargeText ? ['largeText'] : [];
        launchUrl.searchParams.set(
          'simulate',
          ['keyboard', ...textConditions, ...conditions].join(),
        );
        await page.goto(launchUrl.href);
        await page.getByRole('button').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });

        for (const [name, steps] of Object.entries(states)) {
          await test.step(name, async () => {
            await runHeldTimers(page);
            for (const runStep of steps) await runStep({ page, touchscreen });
            if (!capturedNames.includes(name)) return waitUntilSettled(page);
            await captureThemes(page, join(options.outputDirectory, size, name));
          });
          if (name === capturedNames.at(-1)) break;
        }
      });
    }
  });
}
