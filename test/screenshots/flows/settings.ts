import { createPhoto } from '../support/sampleFiles';
import { chooseFile, type Flow, pressControls, scrollToControl } from '../support/steps';

const THEME_STATES = ['Light', 'Sand', 'Mint', 'Dark', 'Ocean', 'Plum'].map((label) => [
  `settings-theme-${label.toLowerCase()}`,
  [pressControls(label)],
]);

export const SETTINGS_FLOWS: Flow[] = [
  {
    url: '/settings',
    states: {
      'settings-early-adopter': [],
      'settings-auto-save-off': [pressControls('Auto save')],
      'settings-licenses': [pressControls('Auto save', 'Licenses and credits')],
      'settings-license-text': [pressControls(/^Lucide/)],
      'settings-about': [pressControls('Back')],
      ...Object.fromEntries(THEME_STATES),
    },
  },
  {
    url: '/settings',
    conditions: ['paidTier'],
    states: {
      'settings-free-tier': [],
      'brand-empty': [pressControls('My brand')],
      'brand-add-color': [pressControls('Add color')],
      'brand-fonts': [pressControls('Save color', 'Heading font')],
      'brand-filled': [
        pressControls('Pacifico'),
        chooseFile('Files', createPhoto),
        scrollToControl('Logo 1'),
      ],
    },
  },
];
