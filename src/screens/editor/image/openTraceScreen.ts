import { router } from 'expo-router';

import { type NodeId } from '../../../document/node';
import { type Editor } from '../../../editor/editor';

/** Traces the photo of `nodeId`. Without one, the screen asks for an image. */
export function openTraceScreen({ document, panels }: Editor, nodeId?: NodeId): void {
  panels.closePanel();
  const params = { designId: document.design.id, ...(nodeId && { nodeId }) };
  router.navigate({ pathname: '/trace/[designId]', params });
}
