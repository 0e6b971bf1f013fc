import { type DesignNode } from '../document/node';
import { type NodeData } from '../document/nodeData';
import { type ImageSource } from '../images/imageSource';
import { type Skia } from '../services/skia';
import { type TextEngine } from '../text/textLayout';

/** What building a display list needs. */
export interface LayoutResources {
  skia: Skia;
  textEngine: TextEngine;
}

/** What drawing a display list with Skia needs. */
export interface RenderResources extends LayoutResources {
  imageSource: ImageSource;
}

/** Loads the fonts, emoji and images of the leaves among `nodes`. */
export async function loadResources(
  nodes: readonly (DesignNode | NodeData)[],
  { textEngine, imageSource }: RenderResources,
): Promise<void> {
  const textNodes = nodes.filter((node) => node.type === 'text');
  const imageIds = nodes
    .filter((node) => node.type === 'image')
    .flatMap(({ photo }) => (photo ? [photo.imageId] : []));
  await Promise.all([
    textEngine.loadTexts(textNodes),
    imageSource.loadImages([...new Set(imageIds)]),
  ]);
}
