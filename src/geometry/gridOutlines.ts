import { createCornerPoint, type PathPoint, type Subpath } from './path';

/**
 * Returns the outlines of the areas that the true cells of a square grid cover, in cell units, for
 * the nonzero fill rule. Adjacent cells share no edge, so antialiasing leaves no seam between them.
 */
export function traceGridOutlines(rows: readonly (readonly boolean[])[]): Subpath[] {
  const stride = rows.length + 1;
  const edges = collectBoundaryEdges(rows, stride);
  const subpaths: Subpath[] = [];
  for (const [vertex, endVertices] of edges) {
    while (endVertices.length > 0) subpaths.push(removeLoop(edges, vertex, stride));
  }
  return subpaths;
}

/** The end vertices of directed edges, by start vertex. A vertex is `y * stride + x`. */
type Edges = Map<number, number[]>;

/** Returns each side between a true and a false cell, directed clockwise around the true cell. */
function collectBoundaryEdges(rows: readonly (readonly boolean[])[], stride: number): Edges {
  const edges: Edges = new Map();
  const addEdge = (start: number, end: number) => {
    const endVertices = edges.get(start);
    if (endVertices) endVertices.push(end);
    else edges.set(start, [end]);
  };
  rows.forEach((row, y) =>
    row.forEach((isFilled, x) => {
      if (!isFilled) return;
      const topLeft = y * stride + x;
      const bottomLeft = topLeft + stride;
      if (!rows[y - 1]?.[x]) addEdge(topLeft, topLeft + 1);
      if (!row[x + 1]) addEdge(topLeft + 1, bottomLeft + 1);
      if (!rows[y + 1]?.[x]) addEdge(bottomLeft + 1, bottomLeft);
      if (!row[x - 1]) addEdge(bottomLeft, topLeft);
    }),
  );
  return edges;
}

/** Removes the edges of one closed loop through `startVertex` and returns its corners. */
function removeLoop(edges: Edges, startVertex: number, stride: number): Subpath {
  const vertices = [startVertex];
  let vertex = edges.get(startVertex)?.pop();
  while (vertex !== undefined && vertex !== startVertex) {
    vertices.push(vertex);
    vertex = edges.get(vertex)?.pop();
  }
  const points: PathPoint[] = [];
  vertices.forEach((current, index) => {
    const previous = vertices.at(index - 1) ?? startVertex;
    const next = vertices[index + 1] ?? startVertex;
    if (current - previous === next - current) return;
    points.push(createCornerPoint({ x: current % stride, y: Math.floor(current / stride) }));
  });
  return { closed: true, points };
}
