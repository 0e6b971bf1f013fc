import { type Matrix } from '../../geometry/matrix';
import { roundNumber } from '../../geometry/scalar';

const LENGTH_DECIMAL_COUNT = 3;
/** With more decimals, a small value would be printed with an exponent, which PDF does not allow. */
const MATRIX_DECIMAL_COUNT = 6;

export function formatNumber(value: number): string {
  return `${roundNumber(value, LENGTH_DECIMAL_COUNT)}`;
}

export function formatNumbers(values: readonly number[]): string {
  return values.map(formatNumber).join(' ');
}

export function getMatrixValues({ a, b, c, d, e, f }: Matrix): number[] {
  return [a, b, c, d, e, f].map((value) => roundNumber(value, MATRIX_DECIMAL_COUNT));
}

export function formatMatrix(matrix: Matrix): string {
  return getMatrixValues(matrix).join(' ');
}
