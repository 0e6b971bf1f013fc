import { createDesignFromTemplate, type Template } from '../../src/catalog/templates/template';
import { type Design } from '../../src/document/design';
import { loadMerge, type Merge } from '../../src/merge/loadMerge';
import { importList } from '../../src/merge/mergeLists';
import { createSequentialIds } from '../fakes/createFakeServices';
import { exportResources } from './outputs';

export function createTemplateDesign(template: Template): Design {
  return createDesignFromTemplate(template, {
    generateId: createSequentialIds(),
    now: new Date(0),
  });
}

/** Merges pasted `text` into `design` with the default fields. */
export function mergeText(design: Design, text: string): Promise<Merge> {
  return loadMerge(design, importList(text, { design }).list, exportResources.textEngine);
}
