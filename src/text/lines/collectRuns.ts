import { transformBounds, uniteBounds, type Bounds } from '../../geometry/bounds';
import { createTranslation, multiplyMatrices, transformPoint } from '../../geometry/matrix';
import { scalePoint } from '../../geometry/point';
import { getGlyphMatrix } from '../glyphOutlines';
import { getDirection, type Cluster } from '../shaping/cluster';
import { type GlyphRun, type InlineEmoji } from '../textLayout';
import { type PositionedCluster } from './alignLine';

export interface LineContent {
  runs: GlyphRun[];
  emoji: InlineEmoji[];
  /** Null when nothing on the line is visible. */
  inkBounds: Bounds | null;
}

/** Converts the clusters of one line to glyph runs and emoji of `size` px. */
export function collectRuns(line: readonly PositionedCluster[], size: number): LineContent {
  const runs: GlyphRun[] = [];
  const emoji: InlineEmoji[] = [];
  const clusterBounds: Bounds[] = [];
  let run: GlyphRun | undefined;
  let previous: Cluster | undefined;
  for (const positioned of line) {
    const { cluster, rotation } = positioned;
    const { face, artwork, inkBounds } = cluster;
    const matrix = getGlyphMatrix(positioned, size);
    const continuesRun = previous?.face === face && previous.level === cluster.level;
    previous = cluster;
    if (inkBounds) clusterBounds.push(transformBounds(inkBounds, matrix));
    if (artwork && inkBounds) {
      const offset = createTranslation(scalePoint(inkBounds, size));
      const emojiMatrix = multiplyMatrices(getGlyphMatrix(positioned, 1), offset);
      emoji.push({ artwork, size: inkBounds.width * size, matrix: emojiMatrix });
    }
    if (!face) continue;
    if (!run || !continuesRun) {
      run = {
        face,
        size,
        text: '',
        direction: getDirection(cluster.level),
        glyphs: [],
        clusters: [],
      };
      runs.push(run);
    }
    run.text = run.direction === 'ltr' ? run.text + cluster.text : cluster.text + run.text;
    const width = cluster.shapedAdvance * size;
    run.clusters.push({ text: cluster.text, x: positioned.x, y: positioned.y, rotation, width });
    for (const glyph of cluster.glyphs) {
      const { x, y } = transformPoint(glyph, matrix);
      run.glyphs.push({ glyphId: glyph.glyphId, x, y, rotation, text: glyph.text });
    }
  }
  return { runs, emoji, inkBounds: clusterBounds.length > 0 ? uniteBounds(clusterBounds) : null };
}
