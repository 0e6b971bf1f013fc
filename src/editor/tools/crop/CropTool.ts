import { when } from 'mobx';

import { type DesignNode } from '../../../document/node';
import { FULL_CROP_RECT } from '../../../document/photo';
import { convertToTransform } from '../../../document/transform';
import { getPageMatrix } from '../../../document/tree';
import { containsPoint } from '../../../geometry/bounds';
import { invertMatrix, transformPoint, type Matrix } from '../../../geometry/matrix';
import { transformSubpaths } from '../../../geometry/path';
import { getDistance, subtractPoints, type Point } from '../../../geometry/point';
import { createRectSubpaths } from '../../../geometry/primitives';
import { createGroupItem } from '../../../render/displayItems';
import { type DisplayItem } from '../../../render/displayList';
import { createImageItem } from '../../../render/imageItems';
import { getNodeGeometry } from '../../../render/nodeGeometry';
import { type Editor } from '../../editor';
import {
  getCrop,
  isPhotoNode,
  movePhoto,
  type Crop,
  type PhotoNode,
} from '../../image/cropGeometry';
import { updateCrop } from '../../image/imageCommands';
import { createDimming, createOutline, type OverlayItem } from '../overlay';
import { type Drag, type Press, type Tool, type ToolPointerEvent } from '../tool';
import { getCropHandles, HANDLE_TOLERANCE_SCREEN_PX } from './cropHandles';

const CROPPED_AREA_OPACITY = 0.8;

/** Moves and zooms the selected photo inside its frame, and moves the edges of a rectangular one. */
export class CropTool implements Tool {
  private stopExitReaction: (() => void) | null = null;

  constructor(private readonly editor: Editor) {}

  /** The node being cropped, with the updates of a drag in progress. */
  get node(): PhotoNode | null {
    const { singleNode, firstUnlockedNode } = this.editor.selection;
    return singleNode && isPhotoNode(firstUnlockedNode) ? firstUnlockedNode : null;
  }

  canEditNode(node: DesignNode): boolean {
    return isPhotoNode(node);
  }

  activate(): void {
    const { panels, tools } = this.editor;
    panels.closePanel();
    this.stopExitReaction = when(
      () => this.node === null,
      () => tools.activateTool('select'),
    );
  }

  deactivate(): void {
    this.stopExitReaction?.();
  }

  handlePointerDown({ point, zoom }: ToolPointerEvent): Press {
    const { node } = this;
    if (!node) return {};
    const localPoint = transformPoint(point, invertMatrix(this.getMatrix(node)));
    const [handle] = getCropHandles(node, zoom)
      .map((candidate) => ({ ...candidate, distance: getDistance(candidate.point, localPoint) }))
      .filter(({ distance }) => distance * zoom <= HANDLE_TOLERANCE_SCREEN_PX)
      .sort((first, second) => first.distance - second.distance);
    if (handle) return { startDrag: () => this.startDrag(node, localPoint, handle.applyOffset) };
    if (containsPoint(getCrop(node).photoRect, localPoint)) {
      return { startDrag: () => this.startDrag(node, localPoint, movePhoto) };
    }
    return { onTap: () => this.editor.tools.activateTool('select') };
  }

  getOverlay(): OverlayItem[] {
    const { node } = this;
    if (!node) return [];
    const { viewport } = this.editor;
    const matrix = this.getMatrix(node);
    const { rotation } = convertToTransform(matrix, 1);
    const frameSubpaths = transformSubpaths(getNodeGeometry(node).subpaths, matrix);
    const photoSubpaths = transformSubpaths(createRectSubpaths(getCrop(node).photoRect), matrix);
    const handles = getCropHandles(node, viewport.zoom).map(
      ({ point, shape, location }): OverlayItem => ({
        kind: 'handle',
        shape,
        point: transformPoint(point, matrix),
        rotation: rotation + (location.x === 0 ? 90 : 0),
      }),
    );
    return [
      createDimming(frameSubpaths),
      createOutline(photoSubpaths, 'member'),
      createOutline(frameSubpaths, 'contrast'),
      ...handles,
    ];
  }

  /** Returns the part of the photo that the frame crops away. */
  getOverlayArtwork(): DisplayItem[] {
    const { node } = this;
    if (!node) return [];
    const { photoRect } = getCrop(node);
    const subpaths = [...createRectSubpaths(photoRect), ...getNodeGeometry(node).subpaths];
    const imageItem = createImageItem(node.photo, node.adjustments, FULL_CROP_RECT, photoRect);
    return [
      createGroupItem([imageItem], {
        matrix: this.getMatrix(node),
        opacity: CROPPED_AREA_OPACITY,
        clip: { subpaths, fillRule: 'evenodd' },
      }),
    ];
  }

  private startDrag(
    node: PhotoNode,
    localStart: Point,
    applyOffset: (crop: Crop, offset: Point) => Crop,
  ): Drag {
    const pageToLocal = invertMatrix(this.getMatrix(node));
    const transaction = this.editor.document.beginTransaction('Crop', [node.id]);
    return {
      update({ point }) {
        const offset = subtractPoints(transformPoint(point, pageToLocal), localStart);
        transaction.update((draft) =>
          updateCrop(draft, node.id, (crop) => applyOffset(crop, offset)),
        );
        return [];
      },
      commit: transaction.commit,
      cancel: transaction.abort,
    };
  }

  private getMatrix(node: PhotoNode): Matrix {
    return getPageMatrix(this.editor.selection.liveDesign, node.id);
  }
}
