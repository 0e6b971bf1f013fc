import { type Color } from '../../../document/paint';
import { type Editor } from '../../editor';
import { readArtworkColor } from '../../scene/artwork';
import { type OverlayItem } from '../overlay';
import { type Drag, type Press, type Tool } from '../tool';

/** Samples the artwork under a loupe while a finger is down, and reports the color on release. */
export class EyedropperTool implements Tool {
  private onPick: ((color: Color) => void) | null = null;

  constructor(private readonly editor: Editor) {}

  /** Activates the tool. `onPick` is not called when another tool is activated first. */
  requestColor(onPick: (color: Color) => void): void {
    this.editor.tools.activateTool('eyedropper');
    this.onPick = onPick;
  }

  /** Deactivates the tool if it is still picking for `onPick`. */
  cancelRequest(onPick: (color: Color) => void): void {
    if (this.onPick === onPick) this.editor.tools.activateTool('select');
  }

  handlePointerDown(): Press {
    return { skipsDragThreshold: true, startDrag: () => this.startSampling() };
  }

  getOverlay(): OverlayItem[] {
    return [];
  }

  deactivate(): void {
    this.onPick = null;
  }

  private startSampling(): Drag {
    let color: Color | null = null;
    return {
      update: ({ point }) => {
        color = readArtworkColor(this.editor, point)?.color ?? null;
        return [{ kind: 'loupe', point, color }];
      },
      commit: () => {
        if (!color) return;
        this.onPick?.(color);
        this.editor.tools.activateTool('select');
      },
    };
  }
}
