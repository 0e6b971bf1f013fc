import { type Artwork } from './artwork';
import { type Design } from './design';
import { type DesignNode, type NodeOfType } from './node';
import { isStrokeVisible, type Color, type Paint } from './paint';

export type MapColor = (color: Color) => Color;

export function mapPaintColors(paint: Paint, mapColor: MapColor): Paint {
  if (paint.kind === 'none') return paint;
  if (paint.kind === 'solid') return { ...paint, color: mapColor(paint.color) };
  return { ...paint, stops: paint.stops.map((stop) => ({ ...stop, color: mapColor(stop.color) })) };
}

/** Returns a copy of `source` in which every color that it paints has passed through `mapColor`. */
export function mapNodeColors(source: DesignNode, mapColor: MapColor): DesignNode {
  const node = { ...source };
  if (node.type === 'emoji') {
    node.colorOverrides = mapEmojiColors(node, mapColor);
  } else if (node.type === 'qr') {
    node.moduleColor = mapColor(node.moduleColor);
    node.backgroundColor = mapColor(node.backgroundColor);
  } else if (node.type !== 'group') {
    node.fill = mapPaintColors(node.fill, mapColor);
    if (isStrokeVisible(node.stroke)) {
      node.stroke = { ...node.stroke, paint: mapPaintColors(node.stroke.paint, mapColor) };
    }
  }
  if (node.type === 'image' && node.placeholder && !node.photo) {
    node.placeholder = mapArtworkColors(node.placeholder, mapColor);
  }
  if (node.shadow) node.shadow = { ...node.shadow, color: mapColor(node.shadow.color) };
  return node;
}

export function listPaintColors(paint: Paint): Color[] {
  if (paint.kind === 'none') return [];
  return paint.kind === 'solid' ? [paint.color] : paint.stops.map(({ color }) => color);
}

/** Returns the node's colors in the order that `mapNodeColors` visits them, with repeats. */
export function listColorSequence(node: DesignNode): Color[] {
  const colors: Color[] = [];
  mapNodeColors(node, (color) => {
    colors.push(color);
    return color;
  });
  return colors;
}

/** Returns the distinct colors in order of first use. */
export function listNodeColors(nodes: readonly DesignNode[]): Color[] {
  return [...new Set(nodes.flatMap(listColorSequence))];
}

/** Returns the nodes that make up the design's color scheme. Emoji keep their own colors. */
export function getColorSchemeNodes(design: Design): DesignNode[] {
  return Object.values(design.nodes).filter(({ type }) => type !== 'emoji');
}

/** Returns the distinct colors of the design's color scheme, backgrounds first. */
export function listDesignColors(design: Design): Color[] {
  const backgroundColors = design.pages.flatMap(({ background }) =>
    listPaintColors(background.paint),
  );
  return [...new Set([...backgroundColors, ...listNodeColors(getColorSchemeNodes(design))])];
}

function mapArtworkColors(artwork: Artwork, mapColor: MapColor): Artwork {
  const layers = artwork.layers.map((layer) => ({
    ...layer,
    fill: mapPaintColors(layer.fill, mapColor),
  }));
  return { ...artwork, layers };
}

function mapEmojiColors(node: NodeOfType<'emoji'>, mapColor: MapColor): Record<Color, Color> {
  const overrides: Record<Color, Color> = {};
  for (const originalColor of node.artwork.layers.flatMap(({ fill }) => listPaintColors(fill))) {
    const color = mapColor(node.colorOverrides[originalColor] ?? originalColor);
    if (color !== originalColor) overrides[originalColor] = color;
  }
  return overrides;
}
