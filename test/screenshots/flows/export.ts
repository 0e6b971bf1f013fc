import { getGalleryUrl } from '../support/editorSteps';
import { createPhoto } from '../support/sampleFiles';
import {
  chooseFile,
  type Flow,
  pressControls,
  startSimulation,
  stopSimulation,
  waitForText,
} from '../support/steps';

export const EXPORT_FLOWS: Flow[] = [
  {
    url: getGalleryUrl('Big sale'),
    states: {
      'export-png': [pressControls('Big sale', 'Export', 'PNG')],
      'export-webp': [pressControls('WebP')],
      'export-pdf': [pressControls('PDF')],
      'export-svg': [pressControls('SVG')],
      'export-design-file': [pressControls('Design')],
      'export-jpg': [pressControls('JPG')],
      'export-progress': [
        startSimulation('filesStalled'),
        pressControls('Save to device'),
        waitForText('Cancel'),
      ],
      'export-saved': [stopSimulation('filesStalled'), waitForText('Saved to Photos')],
      'export-permission-denied': [
        startSimulation('saveToPhotosDenied'),
        pressControls('Save to device'),
        waitForText('Open settings'),
      ],
      'export-failed': [
        pressControls('Open settings'),
        startSimulation('diskFull'),
        pressControls('Save to device'),
        waitForText('Not enough space'),
      ],
    },
  },
  {
    url: getGalleryUrl('Jazz night'),
    states: {
      'export-disabled-scales': [
        pressControls('Jazz night', 'Image'),
        chooseFile('Files', createPhoto),
        waitForText('Crop'),
        pressControls('Export', 'PNG'),
      ],
      'export-print-warnings': [pressControls('PDF', 'Crop marks')],
    },
  },
];
