import { repeatPathData } from './pathPlacement';

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `A${radiusX} ${radiusY} 0 0 1`;
  return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`;
}

export function drawCircle(x: number, y: number, radius: number): string {
  return drawEllipse(x, y, radius, radius);
}

export function drawRect(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** Returns a rectangle whose top is a semicircle. */
export function drawArch(x: number, y: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}Z`;
}

/** Returns a rectangle with a quarter circle of `radius` cut out of each corner. */
export function drawNotchedRect(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 0`;
  return (
    `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}` +
    `V${y + height - radius}${arc} ${-radius} ${radius}H${x + radius}${arc} ${-radius} ${-radius}` +
    `V${y + radius}${arc} ${radius} ${-radius}Z`
  );
}

/** Returns the filled squares of a checkerboard that has two rows. */
export function drawCheckerboard(
  x: number,
  y: number,
  squareSize: number,
  columnCount: number,
): string {
  return repeatPathData(columnCount, (index) =>
    drawRect(x + index * squareSize, y + (index % 2) * squareSize, squareSize, squareSize),
  );
}
