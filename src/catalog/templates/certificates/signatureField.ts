import { type NodeData } from '../../../document/nodeData';
import { type Color } from '../../../document/paint';
import { createRect, createText, type TextOptions } from '../nodeBuilder';

/** Returns a line to write on at `y`, and its caption below it. */
export function createSignatureField(
  caption: Omit<TextOptions, 'size'> & { fill: Color; size?: number },
): NodeData[] {
  const { x, y, width, fill } = caption;
  return [
    createRect({ name: 'Signature line', x, y, width, height: 1, fill }),
    createText({
      size: 12,
      weight: 600,
      uppercase: true,
      letterSpacing: 0.16,
      align: 'center',
      ...caption,
      y: y + 11,
    }),
  ];
}
