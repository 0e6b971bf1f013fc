import { type Editor } from '../../../editor/editor';
import { getConvertibleLeaves } from '../../../editor/path/pathConversion';

export function getPenHint({ tools }: Editor): string {
  return tools.getTool('pen').canClosePath
    ? 'Tap the first point to close the shape'
    : 'Tap for a corner, drag for a curve';
}

export function getPointsHint({ document, selection, tools }: Editor): string {
  const { node, hasTooManyPointsInView, isMultiSelecting } = tools.getTool('points').pointSelection;
  if (!node) {
    const canConvert = getConvertibleLeaves(document.design, selection.unlockedNodeIds).length > 0;
    return canConvert
      ? 'Convert this to a path to edit its points'
      : 'Tap a shape to edit its points';
  }
  if (hasTooManyPointsInView) return 'Zoom in to see the points';
  return isMultiSelecting
    ? 'Tap points, or drag around them'
    : 'Drag a point, or tap the line to add one';
}
