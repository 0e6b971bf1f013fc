import { type GroupData } from '../../../document/nodeData';
import { type Color } from '../../../document/paint';
import { createGroup } from '../nodeBuilder';
import { createFilledPath, createStrokedPath } from './pathNodes';
import { transformPathData } from './pathPlacement';
import { drawQuadraticCurve, getCurvePlacement, type QuadraticCurve } from './quadraticCurve';

interface Bunting {
  /** Runs from left to right. */
  cord: QuadraticCurve;
  cordColor: Color;
  /** One color for each flag. */
  flagColors: readonly Color[];
  flagWidth: number;
}

export function createBunting({ cord, cordColor, flagColors, flagWidth }: Bunting): GroupData {
  const flag = `M0 ${-flagWidth / 2}v${flagWidth}L${flagWidth * 1.1} 0Z`;
  const flags = flagColors.map((color, index) => {
    const placement = getCurvePlacement(cord, (index + 1) / (flagColors.length + 1));
    return createFilledPath('Flag', color, transformPathData(flag, placement));
  });
  return createGroup({ name: 'Bunting' }, [
    ...flags,
    createStrokedPath('Cord', cordColor, 4, drawQuadraticCurve(cord)),
  ]);
}
