import { formatPathData } from '../../geometry/pathData';
import { type GlyphRunItem } from '../../render/displayList';
import { getGlyphRunOutline } from '../../text/glyphOutlines';
import { type GlyphRun, type RunCluster } from '../../text/textLayout';
import { formatNumbers } from '../vector/numberFormat';
import { type SvgDefinitions } from './SvgDefinitions';
import { getOpacityAttribute, getPaintAttributes } from './svgPaint';
import { escapeXml, formatElement, type Attributes } from './xml';

const GAP_TOLERANCE_PX = 0.01;
const RIGHT_TO_LEFT_MARK = '\u200F';

export function formatTextOutline(
  { run, fill }: GlyphRunItem,
  definitions: SvgDefinitions,
): string {
  return formatElement('path', {
    'aria-label': escapeXml(run.text),
    ...getPaintAttributes('fill', fill, definitions),
    d: formatPathData(getGlyphRunOutline(run)),
  });
}

/** Gives every word its position, so that a viewer neither breaks nor spaces the line itself. */
export function formatLiveText(item: GlyphRunItem, definitions: SvgDefinitions): string {
  const { run, fill } = item;
  const isCurved = run.clusters.some(({ rotation }) => rotation !== 0);
  // Letters that are rotated one by one lose their joined forms and the positions of their marks.
  const needsShaping = run.direction === 'rtl' || /\p{M}/u.test(run.text);
  if (isCurved && needsShaping) return formatTextOutline(item, definitions);

  definitions.defineFont(run.face);
  // `fill-opacity` applies to each glyph, which would darken their overlaps.
  const fillAttributes =
    fill?.kind === 'solid'
      ? { fill: fill.color, opacity: getOpacityAttribute(fill.alpha) }
      : getPaintAttributes('fill', fill, definitions);
  const style = { ...getFontAttributes(run), ...fillAttributes };
  const spans = joinAdjacentClusters(run);
  if (run.direction === 'rtl') return formatElement('g', style, spans.map(formatRtlSpan).join(''));
  if (spans.length === 1 || spans.every(({ text }) => text.length === 1)) {
    return formatTextElement({ ...style, ...getPositionAttributes(spans) }, escapeXml(run.text));
  }
  const children = spans.map((span) =>
    formatElement('tspan', getPositionAttributes([span]), escapeXml(span.text)),
  );
  return formatTextElement(style, children.join(''));
}

/** Chromium does not inherit `xml:space` from the root, and a collapsed space shifts every position. */
function formatTextElement(attributes: Attributes, content: string): string {
  return formatElement('text', { ...attributes, 'xml:space': 'preserve' }, content);
}

function getFontAttributes({ face, size }: GlyphRun): Attributes {
  return {
    'font-family': `'${face.familyName}'`,
    'font-weight': face.weight,
    'font-style': face.italic ? 'italic' : null,
    'font-size': size,
  };
}

/** SVG applies the values of each list to consecutive characters. */
function getPositionAttributes(spans: readonly RunCluster[]): Attributes {
  const isCurved = spans.some(({ rotation }) => rotation !== 0);
  return {
    x: formatNumbers(spans.map(({ x }) => x)),
    y: formatNumbers((isCurved ? spans : spans.slice(0, 1)).map(({ y }) => y)),
    rotate: isCurved ? formatNumbers(spans.map(({ rotation }) => rotation)) : null,
  };
}

/**
 * Viewers disagree on the `direction` attribute, so each word is anchored at its left edge. A mark
 * beside outer punctuation keeps it on the correct side.
 */
function formatRtlSpan(span: RunCluster): string {
  const text = span.text
    .replace(/^\P{L}/u, `${RIGHT_TO_LEFT_MARK}$&`)
    .replace(/\P{L}$/u, `$&${RIGHT_TO_LEFT_MARK}`);
  return formatTextElement(getPositionAttributes([span]), escapeXml(text));
}

/** Returns the words, or the parts of them between letter spacing, in visual order. */
function joinAdjacentClusters({ clusters, direction }: GlyphRun): RunCluster[] {
  const spans: RunCluster[] = [];
  clusters.forEach((cluster, index) => {
    const span = spans.at(-1);
    const followsWhitespace = clusters[index - 1]?.text.trim() === '';
    if (!span || followsWhitespace || !isAdjacent(span, cluster)) {
      spans.push({ ...cluster });
      return;
    }
    span.text = direction === 'ltr' ? span.text + cluster.text : cluster.text + span.text;
    span.width += cluster.width;
  });
  return spans;
}

function isAdjacent(left: RunCluster, right: RunCluster): boolean {
  const gap = right.x - left.x - left.width;
  return left.rotation === right.rotation && Math.abs(gap) < GAP_TOLERANCE_PX;
}
