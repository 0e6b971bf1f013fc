import { type Editor } from '../editor';
import { CropTool } from './crop/CropTool';
import { EyedropperTool } from './eyedropper/EyedropperTool';
import { PenTool } from './pen/PenTool';
import { PointsTool } from './points/PointsTool';
import { SelectTool } from './select/SelectTool';

/** Every canvas tool, by id. A tool lives as long as its editor. */
export function createTools(editor: Editor) {
  return {
    select: new SelectTool(editor),
    pen: new PenTool(editor),
    points: new PointsTool(editor),
    crop: new CropTool(editor),
    eyedropper: new EyedropperTool(editor),
  };
}

export type Tools = ReturnType<typeof createTools>;
export type ToolId = keyof Tools;
