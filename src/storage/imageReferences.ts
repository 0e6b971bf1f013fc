import { type Design } from '../document/design';
import { type HistoryEntry } from '../document/history';
import { photoSchema, type ImageId } from '../document/photo';
import { type DesignState } from './designState';

/** `fields` is a node, or one side of a node's change in a patch. */
export function getNodeImageIds(fields: object | null): ImageId[] {
  if (!fields || !('photo' in fields) || !fields.photo) return [];
  return [photoSchema.parse(fields.photo).imageId];
}

export function getDesignImageIds(design: Design): ImageId[] {
  return Object.values(design.nodes).flatMap(getNodeImageIds);
}

export function getHistoryEntryImageIds({ patch }: HistoryEntry): ImageId[] {
  return Object.values(patch.nodes)
    .flatMap(({ before, after }) => [before, after])
    .flatMap(getNodeImageIds);
}

export function getStateImageIds({ design, history }: DesignState): ImageId[] {
  return [...getDesignImageIds(design), ...history.entries.flatMap(getHistoryEntryImageIds)];
}
