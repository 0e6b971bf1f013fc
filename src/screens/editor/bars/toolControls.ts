import { type ComponentType } from 'react';

import { type Editor } from '../../../editor/editor';
import { type ToolId } from '../../../editor/tools/tools';
import { CropActionBar } from '../image/CropActionBar';
import { PenActionBar } from '../vector/PenActionBar';
import { PointsActionBar } from '../vector/PointsActionBar';
import { getPenHint, getPointsHint } from '../vector/toolHints';

interface ToolControls {
  /** Returns the line of guidance that is shown above the page. */
  getHint?: (editor: Editor) => string;
  /** Replaces the chips on phones and heads the properties on tablets. It has no side margins. */
  ActionBar?: ComponentType;
}

export const TOOL_CONTROLS: Partial<Record<ToolId, ToolControls>> = {
  pen: { getHint: getPenHint, ActionBar: PenActionBar },
  points: { getHint: getPointsHint, ActionBar: PointsActionBar },
  crop: { getHint: () => 'Drag the photo or its handles', ActionBar: CropActionBar },
  eyedropper: { getHint: () => 'Drag over the page to pick a color' },
};
