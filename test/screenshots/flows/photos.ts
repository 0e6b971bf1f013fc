import { BLANK_PAGE_STEPS, BLANK_PAGE_URL } from '../support/editorSteps';
import { createCorruptFile, createPhoto, createWhitePhoto } from '../support/sampleFiles';
import {
  chooseFile,
  dismissKeyboard,
  type Flow,
  pressControls,
  startSimulation,
  stopSimulation,
  typeText,
  waitForText,
} from '../support/steps';

export const PHOTO_FLOWS: Flow[] = [
  {
    url: BLANK_PAGE_URL,
    states: {
      'editor-add-image': [...BLANK_PAGE_STEPS, pressControls('Image')],
      'editor-image-selected': [chooseFile('Files', createPhoto), waitForText('Crop')],
      'editor-image-adjustments': [pressControls('Adjust')],
      'editor-image-replace': [pressControls('Done', 'Replace')],
      'editor-image-corners': [pressControls('Done', 'Corners')],
      'editor-image-border': [pressControls('Done', 'Border')],
      'editor-crop': [
        pressControls('Done', 'Crop'),
        typeText('Zoom value', '140'),
        dismissKeyboard,
      ],
      'trace-source': [
        pressControls('Done', 'Delete', 'Image', 'Trace'),
        waitForText('Turn a picture into shapes'),
      ],
      'trace-library-denied': [startSimulation('photoLibraryDenied'), pressControls('Library')],
      'trace-camera-denied': [startSimulation('cameraDenied'), pressControls('Camera')],
      'trace-unreadable-image': [chooseFile('Files', createCorruptFile)],
      'trace-nothing': [
        chooseFile('Files', createWhitePhoto),
        pressControls('Next', 'Ignore white'),
        waitForText('Nothing to trace'),
      ],
      'trace-crop': [
        pressControls('Crop', 'Change image'),
        chooseFile('Files', createPhoto),
        waitForText('Next'),
      ],
      'trace-progress': [startSimulation('timersStalled'), pressControls('Next')],
      'trace-preview': [stopSimulation('timersStalled')],
    },
  },
];
