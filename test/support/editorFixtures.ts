import { act } from '@testing-library/react-native';

import { type Editor } from '../../src/editor/editor';
import { createTestEditor } from './createTestEditor';
import { renderEditor } from './renderApp';

type RectFields = Parameters<ReturnType<typeof createTestEditor>['addRect']>[0];

/** Opens the editor on a 1000 px square page with one rectangle for each entry of `rects`. */
export async function renderRects(...rects: RectFields[]) {
  const source = createTestEditor();
  const nodeIds = rects.map((fields) => source.addRect(fields));
  return { ...(await renderEditor(source.document.design)), nodeIds };
}

export async function renderSelectedRects(...rects: RectFields[]) {
  const view = await renderRects(...rects);
  act(() => view.editor.selection.selectNodes(view.nodeIds));
  return view;
}

export function getNodes({ document }: Editor) {
  return Object.values(document.design.nodes);
}
