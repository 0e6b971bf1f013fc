import { SIZE_PRESETS } from '../../../src/catalog/sizePresets';
import {
  BLANK_PAGE_STEPS,
  BLANK_PAGE_URL,
  createPageGestures,
  releaseFingers,
} from '../support/editorSteps';
import { type Flow, pressControls } from '../support/steps';

const { tapPage, beginPageDrag } = createPageGestures(SIZE_PRESETS.squarePost);

export const VECTOR_FLOWS: Flow[] = [
  {
    url: BLANK_PAGE_URL,
    states: {
      'editor-blank-page': BLANK_PAGE_STEPS,
      'editor-pen-empty': [pressControls('Pen')],
      'editor-pen': [
        tapPage([0.12, 0.5]),
        beginPageDrag([0.35, 0.25], [0.55, 0.25]),
        releaseFingers,
        tapPage([0.6, 0.6]),
        tapPage([0.25, 0.85]),
      ],
      'editor-path-selected': [pressControls('Close shape', 'Select')],
      'editor-points': [pressControls('Points')],
      'editor-point-selected': [tapPage([0.35, 0.25])],
      'editor-shape-selected': [pressControls('Shape', 'Add Star')],
      'editor-points-convert': [pressControls('Points')],
      'editor-fill-solid': [pressControls('Select', 'Fill')],
      'editor-fill-gradient': [pressControls('Linear', 'Add stop')],
      'editor-stroke': [pressControls('Stroke', 'Solid')],
      'editor-shadow': [pressControls('Shadow', 'Drop shadow')],
      'editor-shape-parameters': [pressControls('Done', 'Star points')],
      'editor-position': [pressControls('Done', 'Position')],
      'editor-align-one': [pressControls('Align')],
      'editor-multi-select': [
        pressControls('Done', 'More', 'Select more'),
        tapPage([0.185, 0.675]),
      ],
      'editor-align': [pressControls('Align')],
      'editor-combine': [pressControls('Done', 'Combine')],
      'editor-group-selected': [pressControls('Done', 'Group')],
      'editor-group-colors': [pressControls('Colors')],
      'editor-opacity': [pressControls('Done', 'Opacity')],
      'editor-blend-modes': [pressControls('Blend mode')],
    },
  },
];
