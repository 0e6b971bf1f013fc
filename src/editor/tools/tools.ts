import { type Editor } from '../editor';
import { CropTool } from '../image/CropTool';
import { EyedropperTool } from './EyedropperTool';
import { SelectTool } from './select/SelectTool';

/** Every canvas tool, by id. A tool lives as long as its editor. */
export function createTools(editor: Editor) {
  return {
    select: new SelectTool(editor),
    crop: new CropTool(editor),
    eyedropper: new EyedropperTool(editor),
  };
}

export type Tools = ReturnType<typeof createTools>;
export type ToolId = keyof Tools;
