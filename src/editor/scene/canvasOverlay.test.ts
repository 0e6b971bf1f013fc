import { createTestEditor } from '../../../test/support/createTestEditor';
import { IMAGE_DEFAULTS } from '../../document/nodeData';

test.each([
  { locked: false, expectedCount: 1 },
  { locked: true, expectedCount: 0 },
])(
  'an empty frame has $expectedCount prompts when locked is $locked',
  ({ locked, expectedCount }) => {
    const editor = createTestEditor();

    editor.addNode({ ...IMAGE_DEFAULTS, width: 300, height: 300, locked });

    expect(editor.getOverlayItems('photoPrompt')).toHaveLength(expectedCount);
  },
);
