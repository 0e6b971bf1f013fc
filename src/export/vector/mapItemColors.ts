import { type MapColor } from '../../document/nodeColors';
import { type DisplayItem, type DisplayPaint, type GroupItem } from '../../render/displayList';

/** Replaces the color of every paint and shadow, at any depth. Alphas and images are unchanged. */
export function mapItemColors(item: DisplayItem, mapColor: MapColor): DisplayItem {
  const mapPaint = (paint: DisplayPaint): DisplayPaint =>
    paint.kind === 'solid'
      ? { ...paint, color: mapColor(paint.color) }
      : { ...paint, stops: paint.stops.map((stop) => ({ ...stop, color: mapColor(stop.color) })) };

  switch (item.type) {
    case 'group':
      return mapGroupColors(item, mapColor);
    case 'path':
      return {
        ...item,
        fill: item.fill && mapPaint(item.fill),
        stroke: item.stroke && { ...item.stroke, paint: mapPaint(item.stroke.paint) },
      };
    case 'glyphRun':
      return { ...item, fill: item.fill && mapPaint(item.fill) };
    case 'image':
      return item;
  }
}

export function mapGroupColors(group: GroupItem, mapColor: MapColor): GroupItem {
  return {
    ...group,
    shadow: group.shadow && { ...group.shadow, color: mapColor(group.shadow.color) },
    children: group.children.map((child) => mapItemColors(child, mapColor)),
  };
}
