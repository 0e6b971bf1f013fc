import { getBounds } from '../../e2e/support/Touchscreen';
import { getGalleryUrl, releaseFingers, showLayers, waitForCanvas } from '../support/editorSteps';
import { type Flow, getControl, pressControls, type Step } from '../support/steps';
import { waitUntilSettled } from '../support/timing';

/** The distance from the left edge of a row's label to the center of its grip. */
const GRIP_OFFSET = 16;

const beginLayerDrag: Step = async ({ page, touchscreen }) => {
  await waitUntilSettled(page);
  const { x, y, height } = await getBounds(getControl(page, 'Entry badge layer'));
  const from = { x: x - GRIP_OFFSET, y: y + height / 2 };
  await touchscreen.beginDrag({ from, to: { x: from.x, y: from.y + 1.4 * height } });
};

export const LAYER_FLOWS: Flow[] = [
  {
    url: getGalleryUrl('Golden Hour'),
    states: {
      'layers-list': [
        pressControls('Golden Hour'),
        waitForCanvas,
        showLayers,
        pressControls('Entry badge layer'),
      ],
      'layers-renaming': [pressControls('Rename layer')],
      'layers-dragging': [pressControls('Cancel'), beginLayerDrag],
      'layers-multi-select': [
        releaseFingers,
        pressControls('Undo', 'Select several layers', 'Free entry layer'),
      ],
      'layers-nested': [pressControls('Group layers', 'Unfold Group')],
      'layers-hidden': [pressControls('Hide Free entry')],
      'layers-locked': [pressControls('Lock Group')],
    },
  },
];
