import { createTestEditor } from '../../../test/support/createTestEditor';
import { updateTextStyle } from './textCommands';

async function restyleText(initialFields, fields) {
  const editor = createTestEditor();
  const { textEngine } = editor.resources;
  const baseFields = {
    content: 'abcde',
    fontId: 'ibm-plex-mono',
    size: 100,
    x: 500,
    align: 'center',
  };
  const nodeId = await editor.addText({ ...baseFields, ...initialFields });
  editor.document.runTransaction('Style', (draft) =>
    updateTextStyle(draft, [nodeId], fields, textEngine),
  );
  return {
    bounds: editor.getNodeBounds(nodeId),
    layout: textEngine.layoutText(editor.getNode(nodeId)),
  };
}

test.each([{ align: 'left' }, { align: 'right' }, { sizing: 'wrap' }, { sizing: 'shrink' }])(
  'keeps text of automatic width where it is after setting %j',
  async (fields) => {
    const { bounds } = await restyleText({}, fields);

    expect(bounds).toEqual({ x: 350, y: 0, width: 300, height: 120 });
  },
);

test('widens a shrink-to-fit box so that a larger size shows', async () => {
  const { bounds, layout } = await restyleText({ sizing: 'shrink', width: 400 }, { size: 200 });

  expect(layout.drawnSize).toBeCloseTo(200);
  expect(bounds).toMatchObject({ x: expect.closeTo(400), width: expect.closeTo(600) });
});

test('keeps a shrink-to-fit box that the new size fits', async () => {
  const { bounds } = await restyleText({ sizing: 'shrink', width: 400 }, { size: 50 });

  expect(bounds).toMatchObject({ x: 500, width: 400 });
});

test('does not move shrunk text that is set to its drawn size', async () => {
  const { bounds } = await restyleText({ sizing: 'shrink', width: 150 }, { size: 50 });

  expect(bounds).toEqual({ x: 500, y: 30, width: 150, height: 60 });
});
