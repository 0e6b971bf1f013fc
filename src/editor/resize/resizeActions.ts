import { dequal } from 'dequal/lite';

import { type Design } from '../../document/design';
import { getPageSize, type PageSize } from '../../document/pageSize';
import { applyPatch } from '../../document/patch';
import { applyCommands } from '../commands/command';
import { type Editor } from '../editor';
import { createResizeCommands } from './resizeCommands';

/** Resizes the open design as one undo step. */
export async function resizeDesign(editor: Editor, size: PageSize): Promise<void> {
  await loadDesignTexts(editor);
  editor.document.runTransaction('Resize', (draft) =>
    Object.assign(draft, layOutDesign(editor, size)),
  );
}

/** Returns the open design at `size`, and leaves the open design as it is. */
export async function createResizedDesign(editor: Editor, size: PageSize): Promise<Design> {
  await loadDesignTexts(editor);
  return layOutDesign(editor, size);
}

/** The editor has loaded only the pages that it has shown. */
function loadDesignTexts({ document, resources }: Editor): Promise<void> {
  const nodes = Object.values(document.design.nodes);
  return resources.textEngine.loadTexts(nodes.filter((node) => node.type === 'text'));
}

function layOutDesign(editor: Editor, size: PageSize): Design {
  const design = getDesignBeforeResizes(editor);
  if (dequal(getPageSize(design), getPageSize(size))) return design;
  return applyCommands(design, ...createResizeCommands(size, editor.resources.textEngine));
}

/** Trying sizes in a row starts from the same layout each time, or the content would keep shrinking. */
function getDesignBeforeResizes({ document }: Editor): Design {
  const { entries, appliedCount } = document.history;
  let { design } = document;
  for (const { patch } of entries.slice(0, appliedCount).reverse()) {
    if (!patch.size) break;
    design = applyPatch(design, patch, 'before');
  }
  return design;
}
