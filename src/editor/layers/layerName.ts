import { MAX_NAME_LENGTH, type DesignNode, type NodeType } from '../../document/node';

const TYPE_NAMES: Record<NodeType, string> = {
  rect: 'Rectangle',
  ellipse: 'Ellipse',
  polygon: 'Polygon',
  star: 'Star',
  path: 'Path',
  text: 'Text',
  image: 'Photo',
  icon: 'Icon',
  emoji: 'Emoji',
  qr: 'QR code',
  group: 'Group',
};

/** Returns the node's name, or else its text on one line, or else the name of its type. */
export function getLayerName(node: DesignNode): string {
  return node.name || (node.type === 'text' && shortenText(node.content)) || TYPE_NAMES[node.type];
}

/** The result is a valid node name, and never ends in half of a surrogate pair. */
function shortenText(text: string): string {
  return text
    .trimStart()
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '')
    .replace(/\s+/g, ' ')
    .trimEnd();
}
