import { SIZE_PRESETS } from '../../../src/catalog/sizePresets';
import {
  beginGuideDrag,
  createPageGestures,
  getGalleryUrl,
  releaseFingers,
  waitForCanvas,
} from '../support/editorSteps';
import { type Flow, pressControls, typeText } from '../support/steps';

const { tapPage, longPressPage, beginPageDrag } = createPageGestures(SIZE_PRESETS.posterA3);

export const EDITOR_FLOWS: Flow[] = [
  { url: '/editor/deleted-design', states: { 'editor-missing-design': [] } },
  {
    url: getGalleryUrl('Golden Hour'),
    states: {
      'editor-template': [pressControls('Golden Hour'), waitForCanvas],
      'editor-background': [pressControls('Got it', 'Background')],
      'editor-design-colors': [pressControls('Colors')],
      'editor-text-selected': [pressControls('Done'), tapPage([0.5, 0.2])],
      'editor-font': [pressControls('Font')],
      'editor-text-format': [pressControls('Format')],
      'editor-text-color': [pressControls('Color')],
      'editor-custom-color': [pressControls('Custom color')],
      'editor-text-outline': [pressControls('Outline')],
      'editor-typing': [pressControls('Done', 'Edit')],
      'editor-missing-glyph': [typeText('Text content', 'Golden\n時間')],
      'editor-snapping': [
        typeText('Text content', 'Golden\nHour'),
        pressControls('Done'),
        beginPageDrag([0.5, 0.2], [0.505, 0.27]),
      ],
      'editor-context-menu': [releaseFingers, pressControls('Undo'), longPressPage([0.5, 0.2])],
      'editor-convert-confirm': [pressControls('Convert to path')],
      'editor-guide-drag': [pressControls('Cancel'), beginGuideDrag],
      'editor-loupe': [
        releaseFingers,
        pressControls('Dropper'),
        beginPageDrag([0.5, 0.7], [0.33, 0.55]),
      ],
      'editor-color-picked': [releaseFingers],
    },
  },
];
