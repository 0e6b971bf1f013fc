import { BLANK_PAGE_STEPS, BLANK_PAGE_URL, showLayers } from '../support/editorSteps';
import { type Flow, pressControls, typeText } from '../support/steps';

export const ASSET_FLOWS: Flow[] = [
  {
    url: BLANK_PAGE_URL,
    states: {
      'assets-shapes': [...BLANK_PAGE_STEPS, pressControls('Shape')],
      'assets-icons': [pressControls('Done', 'Icon')],
      'assets-emoji': [pressControls('Done', 'Emoji')],
      'assets-no-match': [typeText(/^Search \d+/, 'zeppelin')],
      'assets-search': [typeText(/^Search \d+/, 'party')],
      'editor-emoji-selected': [pressControls('Add Party face')],
      'editor-emoji-colors': [pressControls('Colors')],
      'editor-icon-selected': [pressControls('Done', 'Delete', 'Icon', 'Add Phone')],
      'editor-add-text': [pressControls('Delete', 'Text')],
      'qr-form': [pressControls('Done', 'Image', 'QR code')],
      'qr-wifi': [pressControls('Wi-Fi')],
      'qr-selected': [
        pressControls('Link'),
        typeText('Web address', 'example.com'),
        pressControls('Add QR code'),
      ],
      'qr-colors': [pressControls('Content', 'Colors')],
      'layers-empty': [pressControls('Done', 'Delete'), showLayers],
    },
  },
];
