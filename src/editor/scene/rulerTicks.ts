import { type Unit } from '../../document/pageSize';

const MIN_LABEL_SPACING_SCREEN_PX = 44;
const LABEL_DECIMAL_COUNT = 4;

export interface RulerScale {
  unit: Unit;
  pixelsPerUnit: number;
}

interface RulerTick {
  /** In screen px along the ruler. */
  position: number;
  /** Null for a minor tick. */
  label: string | null;
}

/** Returns the smallest round label step that is at least `minStep`, and its subdivisions. */
function selectStep(minStep: number, unit: Unit): { step: number; divisionCount: number } {
  'worklet';
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor = [1, 2, 5].find((candidate) => candidate * magnitude >= minStep) ?? 10;
  const step = factor * magnitude;
  // Inches are read in eighths.
  if (unit === 'in' && (step === 1 || step === 0.5)) return { step, divisionCount: step * 8 };
  return { step, divisionCount: factor === 2 ? 4 : 5 };
}

/** Returns the ticks of a ruler of `length` whose zero is at `origin`, both in screen px. */
export function getRulerTicks(
  { origin, length, zoom }: { origin: number; length: number; zoom: number },
  { unit, pixelsPerUnit }: RulerScale,
): RulerTick[] {
  'worklet';
  const screenPxPerUnit = pixelsPerUnit * zoom;
  const { step, divisionCount } = selectStep(MIN_LABEL_SPACING_SCREEN_PX / screenPxPerUnit, unit);
  const spacing = (step / divisionCount) * screenPxPerUnit;
  const ticks: RulerTick[] = [];
  for (let index = Math.ceil(-origin / spacing); origin + index * spacing <= length; index++) {
    const value = (index / divisionCount) * step;
    const label =
      index % divisionCount === 0 ? `${Number(value.toFixed(LABEL_DECIMAL_COUNT))}` : null;
    ticks.push({ position: origin + index * spacing, label });
  }
  return ticks;
}
