import { getGalleryUrl } from '../support/editorSteps';
import { createNameTable } from '../support/sampleFiles';
import { chooseFile, type Flow, pressControls, waitForText } from '../support/steps';

export const MERGE_FLOWS: Flow[] = [
  {
    url: getGalleryUrl('Achievement'),
    states: {
      'merge-empty': [pressControls('Achievement', 'One for each name')],
      'merge-review': [chooseFile('Choose CSV', createNameTable), waitForText('Export 3 copies')],
      'merge-export': [pressControls('Export 3 copies')],
    },
  },
];
