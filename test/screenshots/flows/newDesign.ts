import { TEMPLATE_CATEGORY_LABELS } from '../../../src/catalog/templates/template';
import { type Flow, pressControls, scrollToControl, typeText } from '../support/steps';

const CATEGORY_STATES = Object.values(TEMPLATE_CATEGORY_LABELS).map((label) => [
  `new-category-${label.toLowerCase().replace(' ', '-')}`,
  [pressControls(label)],
]);

export const NEW_DESIGN_FLOWS: Flow[] = [
  {
    url: '/new',
    states: {
      'new-templates': [],
      'new-search-no-match': [typeText('Search templates', 'zeppelin')],
      'new-presets': [pressControls('Blank')],
      'new-custom-size': [pressControls('mm'), scrollToControl('Create')],
      'new-keyboard': [typeText('Width', '148')],
      'new-size-out-of-range': [typeText('Width', '9000'), pressControls('Create')],
      'new-size-not-a-number': [typeText('Width', 'wide'), pressControls('Create')],
      'new-dpi-out-of-range': [
        typeText('Width', '148'),
        typeText('DPI', '20'),
        pressControls('Create'),
      ],
    },
  },
  { url: '/new', states: Object.fromEntries(CATEGORY_STATES) },
];
