// Topology of squares on an integer lattice. A square and its south-west vertex share one integer key.

const ROW = 1024;

/** The four headings anticlockwise from east: the step to the next vertex, and the square left of it. */
const HEADINGS = [
  { step: 1, leftSquare: 0, leftTurn: 1, rightTurn: 3 },
  { step: ROW, leftSquare: -1, leftTurn: 2, rightTurn: 0 },
  { step: -1, leftSquare: -1 - ROW, leftTurn: 3, rightTurn: 1 },
  { step: -ROW, leftSquare: -ROW, leftTurn: 0, rightTurn: 2 },
] as const;
type Heading = (typeof HEADINGS)[number];
const EAST: Heading = HEADINGS[0];

/** A straight lattice edge is a curve on the map, so a long one keeps a vertex at this interval. */
const MAX_EDGE_LENGTH = 5;

export function encodeLatticeKey(column: number, row: number): number {
  return row * ROW + column;
}

export function decodeLatticeKey(key: number): { column: number; row: number } {
  const row = Math.floor(key / ROW);
  return { column: key - row * ROW, row };
}

function sortKeys(keys: Iterable<number>): Int32Array {
  // Given a Set, Hermes's `Int32Array.from` can return an empty array.
  return Int32Array.from([...keys]).sort();
}

/** Groups squares into edge-connected regions. The result does not depend on the order of `squares`. */
export function findRegions(squares: readonly number[]): Set<number>[] {
  const unassigned = new Set(sortKeys(squares));
  const regions: Set<number>[] = [];
  for (const start of unassigned) {
    unassigned.delete(start);
    const region = new Set([start]);
    // Iterating a Set also visits the members added on the way, which makes this a flood fill.
    for (const square of region) {
      for (const { step } of HEADINGS) {
        if (unassigned.delete(square + step)) region.add(square + step);
      }
    }
    regions.push(region);
  }
  return regions;
}

/** Prefers the right turn, so that no boundary touches itself where two squares meet at a corner. */
function chooseHeading(region: ReadonlySet<number>, vertex: number, heading: Heading): Heading {
  const rightHeading = HEADINGS[heading.rightTurn];
  if (region.has(vertex + rightHeading.leftSquare)) return rightHeading;
  return region.has(vertex + heading.leftSquare) ? heading : HEADINGS[heading.leftTurn];
}

/** Returns the vertices of the outer boundary of an edge-connected `region` and of each of its holes. */
export function traceBoundaries(region: ReadonlySet<number>): number[][] {
  const untracedSouthEdges = new Set([...region].filter((square) => !region.has(square - ROW)));
  const boundaries: number[][] = [];
  for (const start of untracedSouthEdges) {
    const vertices: number[] = [];
    let vertex = start;
    let heading = EAST;
    let edgeLength = 0;
    do {
      if (heading === EAST) untracedSouthEdges.delete(vertex);
      vertex += heading.step;
      edgeLength += 1;
      const nextHeading = chooseHeading(region, vertex, heading);
      if (nextHeading !== heading || edgeLength === MAX_EDGE_LENGTH) {
        vertices.push(vertex);
        edgeLength = 0;
      }
      heading = nextHeading;
    } while (vertex !== start);
    boundaries.push(vertices);
  }
  return boundaries;
}

function findRowRuns(region: ReadonlySet<number>): number[][] {
  const runs: number[][] = [];
  for (const square of sortKeys(region)) {
    if (region.has(square - 1)) runs.at(-1)?.push(square);
    else runs.push([square]);
  }
  return runs;
}

/** Splits `region` into edge-connected parts with one run of squares per row, which cannot have a hole. */
export function splitAroundHoles(region: ReadonlySet<number>): Set<number>[] {
  const parts: number[][][] = [];
  const partByTopSquare = new Map<number, number[][]>();
  for (const run of findRowRuns(region)) {
    const part = run.map((square) => partByTopSquare.get(square - ROW)).find(Boolean) ?? [];
    if (part.length === 0) parts.push(part);
    part.at(-1)?.forEach((square) => partByTopSquare.delete(square));
    part.push(run);
    run.forEach((square) => partByTopSquare.set(square, part));
  }
  return parts.map((runs) => new Set(runs.flat()));
}
