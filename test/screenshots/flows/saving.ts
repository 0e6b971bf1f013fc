import { SIZE_PRESETS } from '../../../src/catalog/sizePresets';
import { createPageGestures, waitForCanvas } from '../support/editorSteps';
import {
  type Flow,
  pressControls,
  startSimulation,
  type Step,
  stopSimulation,
  waitForText,
} from '../support/steps';

const { tapPage } = createPageGestures(SIZE_PRESETS.posterA3);

/** Sends the app to the background, where it writes a recovery snapshot, and launches it again. */
const relaunchApp: Step = async ({ page }) => {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  // Nothing on screen shows that the snapshot has been written.
  await page.waitForTimeout(1000);
  await page.reload();
};

export const SAVING_FLOWS: Flow[] = [
  {
    url: '/',
    states: {
      'editor-loading': [
        pressControls('New', 'Golden Hour'),
        waitForCanvas,
        startSimulation('databaseStalled'),
        pressControls('Back', 'Golden Hour'),
      ],
      'editor-unsaved-dot': [
        stopSimulation('databaseStalled'),
        waitForCanvas,
        pressControls('Settings', 'Auto save', 'Back'),
        tapPage([0.5, 0.2]),
        pressControls('Font', 'Rubik', 'Done'),
      ],
      'editor-save-or-discard': [pressControls('Back')],
      'editor-not-enough-space-dialog': [
        startSimulation('diskFull'),
        pressControls('Save'),
        waitForText('Keep editing'),
      ],
      'editor-not-enough-space': [pressControls('Keep editing')],
      'editor-recovery': [
        stopSimulation('diskFull'),
        relaunchApp,
        waitForText('Restore unsaved changes?'),
      ],
    },
  },
];
