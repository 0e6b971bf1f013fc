import { action, makeObservable, observableRef } from 'mobx';

import { type DesignNode } from '../../document/node';
import { type Editor } from '../editor';
import { type Tool } from '../tools/tool';
import { createTools, type ToolId, type Tools } from '../tools/tools';

/** The editor's tools, and the one that receives pointer events. */
export class ToolStore {
  activeToolId: ToolId = 'select';
  private readonly tools: Tools;

  constructor(private readonly editor: Editor) {
    this.tools = createTools(editor);
    makeObservable(this, { activeToolId: observableRef, activateTool: action });
  }

  get activeTool(): Tool {
    return this.tools[this.activeToolId];
  }

  getTool<Id extends ToolId>(toolId: Id): Tools[Id] {
    return this.tools[toolId];
  }

  activateTool(toolId: ToolId): void {
    if (toolId === this.activeToolId) return;
    this.editor.pointer.cancelPointer();
    this.activeTool.deactivate?.();
    this.activeToolId = toolId;
    this.activeTool.activate?.();
  }

  /** Activates the tool that edits the content of `node`, if there is one. */
  activateToolForNode(node: DesignNode): void {
    const tools: Record<ToolId, Tool> = this.tools;
    const toolId = (Object.keys(tools) as ToolId[]).find((id) => tools[id].canEditNode?.(node));
    if (toolId) this.activateTool(toolId);
  }
}
