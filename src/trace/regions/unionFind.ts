/** Returns the root of the set of `index`, which is its own entry in `parents`. */
export function findRoot(parents: Int32Array, index: number): number {
  let root = index;
  for (let parent = parents[root] ?? 0; parent !== root; parent = parents[root] ?? 0) {
    root = parents[root] = parents[parent] ?? 0;
  }
  return root;
}

/** The lower of the two roots becomes the root of the union. */
export function uniteSets(parents: Int32Array, firstIndex: number, secondIndex: number): void {
  const firstRoot = findRoot(parents, firstIndex);
  const secondRoot = findRoot(parents, secondIndex);
  if (firstRoot < secondRoot) parents[secondRoot] = firstRoot;
  else parents[firstRoot] = secondRoot;
}
