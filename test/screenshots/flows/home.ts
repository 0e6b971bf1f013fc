import { waitForCanvas } from '../support/editorSteps';
import {
  createCorruptFile,
  createNewerDesignFile,
  readDesignFixture,
} from '../support/sampleFiles';
import {
  chooseFile,
  type Flow,
  pressControls,
  startSimulation,
  stopSimulation,
  typeText,
  waitForText,
} from '../support/steps';

const LONG_NAME = 'Riverside summer festival poster, final version for the print shop';

export const HOME_FLOWS: Flow[] = [
  {
    url: '/',
    states: {
      'home-empty': [],
      'home-newer-version': [
        chooseFile('Open file', createNewerDesignFile),
        waitForText('Made with a newer version'),
      ],
      'home-corrupt-file': [
        pressControls('OK'),
        chooseFile('Open file', createCorruptFile),
        waitForText("Can't open this file"),
      ],
      'home-loading': [
        startSimulation('filesStalled'),
        pressControls('OK', 'New', 'Golden Hour'),
        waitForCanvas,
        pressControls('Back'),
      ],
      'home-one-design': [stopSimulation('filesStalled')],
      'home-menu': [pressControls(/^More for/)],
      'home-rename': [pressControls('Rename')],
      'home-rename-invalid': [typeText('Name', '')],
      'home-long-names': [
        typeText('Name', LONG_NAME),
        pressControls('Rename', /^More for Riverside/, 'Duplicate'),
        waitForText('Copy added'),
      ],
      'home-delete-confirm': [pressControls(/^More for/, 'Delete')],
      'home-opening-file': [
        pressControls('Cancel'),
        startSimulation('databaseStalled'),
        chooseFile('Open file', readDesignFixture),
      ],
    },
  },
  {
    url: '/',
    conditions: ['manyDesigns'],
    states: {
      'home-hundreds': [],
      'home-search': [typeText('Search designs', 'night')],
      'home-search-no-match': [typeText('Search designs', 'zeppelin')],
    },
  },
];
