import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { FULL_CROP_RECT } from '../../document/photo';
import { CORNERS, type FrameLocation } from '../../editor/frame/frame';
import { getRectPoint } from '../../editor/image/cropGeometry';
import { createStretchMatrix, transformBounds, type Bounds } from '../../geometry/bounds';
import { formatPathData } from '../../geometry/pathData';
import { subtractPoints, type Point } from '../../geometry/point';
import { createRectSubpaths } from '../../geometry/primitives';
import { type SkImage } from '../../services/skia';
import { createAdjustableProps } from '../../ui/adjustableProps';
import { FIXED_COLORS, OVERLAY_COLORS, RADIUS } from '../../ui/theme/tokens';
import { dragCropBox, findDraggedEdges } from './cropDrag';
import { getRectStyle } from './getRectStyle';
import { PictureView } from './PictureView';
import { useDragGesture } from './useDragGesture';

const EDGES = [
  { label: 'Left edge', location: { x: -1, y: 0 }, axis: 'x' },
  { label: 'Top edge', location: { x: 0, y: -1 }, axis: 'y' },
  { label: 'Right edge', location: { x: 1, y: 0 }, axis: 'x' },
  { label: 'Bottom edge', location: { x: 0, y: 1 }, axis: 'y' },
] as const;
const BAR_SIZES = { x: { width: 8, height: 24 }, y: { width: 24, height: 8 } };
const LINE_WIDTH = 1.5;
/** The share of the image by which a screen reader moves an edge. */
const ACCESSIBILITY_STEP = 0.05;

interface CropBoxProps {
  image: SkImage;
  imageRect: Bounds;
  /** In fractions of the image size. */
  cropRect: Bounds;
  onChange: (cropRect: Bounds) => void;
}

export function CropBox({ image, imageRect, cropRect, onChange }: CropBoxProps) {
  const box = transformBounds(cropRect, createStretchMatrix(FULL_CROP_RECT, imageRect));

  function moveEdges(location: FrameLocation, offset: Point) {
    const movedBox = dragCropBox(box, location, offset, imageRect);
    onChange(transformBounds(movedBox, createStretchMatrix(imageRect, FULL_CROP_RECT)));
  }

  const gesture = useDragGesture(
    'trace crop',
    (startPoint) => (point) =>
      moveEdges(findDraggedEdges(box, startPoint), subtractPoints(point, startPoint)),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={getRectStyle(imageRect)}>
          <PictureView content={image} width={imageRect.width} height={imageRect.height} />
        </View>
        <CropOutline box={box} imageRect={imageRect} />
        {EDGES.map(({ label, location, axis }) => {
          const { x, y } = getRectPoint(box, location);
          const { width, height } = BAR_SIZES[axis];
          return (
            <View
              key={label}
              {...createAdjustableProps(
                label,
                `${Math.round(100 * getRectPoint(cropRect, location)[axis])}%`,
                (direction) => {
                  const step = direction * ACCESSIBILITY_STEP;
                  moveEdges(location, { x: step * imageRect.width, y: step * imageRect.height });
                },
              )}
              style={[
                styles.bar,
                getRectStyle({ x: x - width / 2, y: y - height / 2, width, height }),
              ]}
            />
          );
        })}
      </View>
    </GestureDetector>
  );
}

function CropOutline({ box, imageRect }: { box: Bounds; imageRect: Bounds }) {
  const croppedArea = [...createRectSubpaths(imageRect), ...createRectSubpaths(box)];
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path d={formatPathData(croppedArea)} fillRule="evenodd" fill={FIXED_COLORS.scrim} />
      <G stroke={OVERLAY_COLORS.selection} strokeWidth={LINE_WIDTH}>
        <Rect {...box} fill="none" />
        {CORNERS.map((corner, index) => {
          const { x, y } = getRectPoint(box, corner);
          return <Circle key={index} cx={x} cy={y} r={8} fill={OVERLAY_COLORS.handle} />;
        })}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderRadius: RADIUS.pill,
    borderWidth: LINE_WIDTH,
    borderColor: OVERLAY_COLORS.selection,
    backgroundColor: OVERLAY_COLORS.handle,
  },
});
