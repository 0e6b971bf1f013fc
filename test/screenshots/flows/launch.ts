import { readFile } from 'node:fs/promises';

import { THEMES } from '../../../src/ui/theme/themes';
import { type Flow, pressControls, type Step, stopSimulation, waitForText } from '../support/steps';

const reportUncaughtError: Step = ({ page }) =>
  page.evaluate(() => dispatchEvent(new ErrorEvent('error', { error: 'simulated error' })));

/** The system draws the icon and the splash screen, so the page shows their image files instead. */
function showAppImage(name: string, imageStyle: string): Step {
  return async ({ page }) => {
    const base64 = await readFile(`assets/icon/${name}.png`, 'base64');
    const background = `light-dark(${THEMES.light.colors.background}, ${THEMES.dark.colors.background})`;
    await page.setContent(`
      <meta name="viewport" content="width=device-width">
      <body style="display: grid; place-items: center; height: 100vh; margin: 0; color-scheme: light dark; background: ${background}">
        <img src="data:image/png;base64,${base64}" style="${imageStyle}">
      </body>`);
  };
}

export const LAUNCH_FLOWS: Flow[] = [
  {
    url: '/',
    conditions: ['databaseUnavailable'],
    states: {
      'launch-storage-error': [],
      'launch-unexpected-error': [
        stopSimulation('databaseUnavailable'),
        pressControls('Try again'),
        waitForText('No designs yet'),
        reportUncaughtError,
        waitForText('Your work is saved'),
      ],
      'launch-splash': [showAppImage('splash', 'width: 200px')],
      'launch-icon': [showAppImage('icon', 'width: 180px; border-radius: 22%')],
    },
  },
];
