import { autorun } from 'mobx';
import { useEffect, useMemo } from 'react';
import { useAnimatedReaction, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { getPage } from '../../../document/design';
import { getPageRect, getPixelsPerUnit } from '../../../document/pageSize';
import { type Camera } from '../../../editor/camera/camera';
import { type Editor } from '../../../editor/editor';
import { recordArtwork, recordToolArtwork } from '../../../editor/scene/artwork';
import { createCanvasOverlay } from '../../../editor/scene/canvasOverlay';
import { EMPTY_BOUNDS } from '../../../geometry/bounds';
import { type SkPicture } from '../../../services/skia';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { drawOverlayItem } from './drawing/drawOverlay';
import { drawPage } from './drawing/drawPage';
import { drawRulers } from './drawing/drawRulers';
import { drawInPageSpace, recordLayer, type CanvasView } from './drawing/painter';
import { useCanvasFonts } from './useCanvasFonts';
import { useObservedValue } from './useObservedValue';
import { replacePicture, usePictureSlot } from './usePictureSlot';

/**
 * Returns the canvas as two screen-space pictures, which the UI thread records again whenever the
 * camera or the content changes. The rulers are separate, because a drag leaves them unchanged.
 */
export function useCanvasLayers(editor: Editor, camera: SharedValue<Camera>) {
  const { skia } = editor.resources;
  const { colors } = useTheme();
  const fonts = useCanvasFonts();
  const size = useObservedValue(editor, getCanvasSize);
  const page = useObservedValue(editor, getPageAppearance);
  const rulerScale = useObservedValue(editor, getRulerScale);
  const computedOverlay = useMemo(() => createCanvasOverlay(editor), [editor]);
  const overlay = useObservedValue(computedOverlay, getOverlayItems);
  const artwork = useRecordedPicture(editor, recordArtwork);
  const toolArtwork = useRecordedPicture(editor, recordToolArtwork);
  const contentSlot = usePictureSlot(skia);
  const rulerSlot = usePictureSlot(skia);
  const view = useDerivedValue<CanvasView>(() => ({
    camera: camera.get(),
    size: size.get(),
    fonts: fonts.get(),
    colors,
  }));

  useAnimatedReaction(
    () => ({
      view: view.get(),
      scene: { ...page.get(), artwork: artwork.get() },
      toolArtwork: toolArtwork.get(),
      overlay: overlay.get(),
    }),
    (input) => {
      const picture = recordLayer(skia, input.view, (painter) => {
        drawPage(painter, input.scene);
        drawInPageSpace(painter, () => painter.canvas.drawPicture(input.toolArtwork));
        for (const item of input.overlay) drawOverlayItem(painter, item, input.scene);
      });
      replacePicture(contentSlot, picture);
    },
  );

  useAnimatedReaction(
    () => ({ view: view.get(), scale: rulerScale.get() }),
    (input) => {
      const picture = recordLayer(skia, input.view, (painter) => drawRulers(painter, input.scale));
      replacePicture(rulerSlot, picture);
    },
  );

  return { contentPicture: contentSlot.picture, rulerPicture: rulerSlot.picture };
}

/** Records on the JavaScript thread whenever an observable that `record` reads changes. */
function useRecordedPicture(
  editor: Editor,
  record: (editor: Editor) => SkPicture,
): SharedValue<SkPicture> {
  const slot = usePictureSlot(editor.resources.skia);
  useEffect(
    () =>
      autorun(() => {
        if (editor.viewport.hasLayout) scheduleOnUI(replacePicture, slot, record(editor));
      }),
    [editor, record, slot],
  );
  return slot.picture;
}

function getCanvasSize({ viewport }: Editor) {
  const { width, height } = viewport.layout ?? EMPTY_BOUNDS;
  return { width, height };
}

function getPageAppearance({ document: { liveDesign }, selection }: Editor) {
  const { background } = getPage(liveDesign, selection.pageId);
  return { pageRect: getPageRect(liveDesign), hasBackground: background.paint.kind !== 'none' };
}

function getRulerScale({ document: { design } }: Editor) {
  return { unit: design.unit, pixelsPerUnit: getPixelsPerUnit(design) };
}

function getOverlayItems(computedOverlay: ReturnType<typeof createCanvasOverlay>) {
  return computedOverlay.get();
}
