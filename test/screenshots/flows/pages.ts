import { getGalleryUrl } from '../support/editorSteps';
import { type Flow, pressControls } from '../support/steps';

export const PAGE_FLOWS: Flow[] = [
  {
    url: getGalleryUrl('Little Fig'),
    states: {
      'pages-one': [pressControls('Little Fig', 'Got it', 'Pages')],
      'pages-menu': [pressControls('Page 1')],
      'pages-several': [pressControls('Duplicate page', 'Add page', 'Page 2')],
      'pages-resize': [pressControls('Fold Pages', 'Resize')],
    },
  },
];
