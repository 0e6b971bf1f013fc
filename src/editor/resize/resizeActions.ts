import { type Design } from '../../document/design';
import { type PageSize } from '../../document/pageSize';
import { applyCommands } from '../commands/command';
import { type Editor } from '../editor';
import { createResizeCommands } from './resizeCommands';

/** Resizes the open design as one undo step. */
export async function resizeDesign(editor: Editor, size: PageSize): Promise<void> {
  const { document, resources } = editor;
  await loadDesignTexts(editor);
  document.runTransaction('Resize', ...createResizeCommands(size, resources.textEngine));
}

/** Returns the open design at `size`, and leaves the open design as it is. */
export async function createResizedDesign(editor: Editor, size: PageSize): Promise<Design> {
  const { document, resources } = editor;
  await loadDesignTexts(editor);
  return applyCommands(document.design, ...createResizeCommands(size, resources.textEngine));
}

/** The editor has loaded only the pages that it has shown. */
function loadDesignTexts({ document, resources }: Editor): Promise<void> {
  const nodes = Object.values(document.design.nodes);
  return resources.textEngine.loadTexts(nodes.filter((node) => node.type === 'text'));
}
