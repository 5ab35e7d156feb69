// The Welcome screen's picture of a city, as SVG paths. One unit is one cell.

export const ARTWORK_COLUMN_COUNT = 12;

/** One character a cell, naming its owner. `g` was crossed by the route and `G` enclosed by it. */
// prettier-ignore
const OWNER_ROWS = [
  '...ttttttt..',
  'lllttttott..',
  'llloottto...',
  'yyloootttt..',
  'yyyoogg.tt..',
  'lyyygggggt..',
  'ybbggGGGgbb.',
  'pbpgGGGGgbb.',
  'pppgGGGGg...',
  'pppggGGggb..',
  'ppppgggg....',
  'vpppbbbb..oo',
  'vvp......ooo',
  'vv..........',
];

export const ARTWORK_ROW_COUNT = OWNER_ROWS.length;

export const ROUTE_START = { x: 3.9, y: 9.2 };

export const ROUTE_PATH =
  'M3.9 9.2 3.52 8.55 3.4 7.6 3.6 7.5 3.58 6.88 4.3 6.78 4.22 6.55 4.8 5.85 5.4 5.25 5.85 4.88 6.3 4.55 7.15 5.28 ' +
  '7.4 5.12 8 5.68 8.5 5.48 8.88 7.4 8.65 9.35 8.12 9.28 8.1 9.5 7.75 9.28 7.15 10.1 6.9 10.3 6.2 10.55 6.02 10.28 ' +
  '5.7 10.42 5.55 10.3 4.72 10.66 4.22 9.8Z';

export const RIVER_PATH =
  'M-1 6.1C.6 5.2 1.1 7 2.2 6.5S3.6 5.9 4.8 6.9 7 7.4 8 8.9 10.4 10.4 10.8 11.6 12 13 13 13.2';

export const PARKS_PATH =
  'M9.3 10.2l1.1.5.2 1-.9.2-.7-.9ZM10.3 .6l.9-.2.4.8-.7.5ZM10.2 4.2l.8-.5.6.6-.3.9-.8-.1ZM.8 7.2l1.7-.2.2.7-1.8.3Z' +
  'M4.6 12.1l1.5-.1.3.9-1.4.4ZM9.3 2.3l.5-.2.3.5-.6.3ZM10.4 8.3l.7.1-.1.6-.7-.2ZM4.3 .3l.8.2-.2.8-.7-.2Z';

export const MAIN_ROADS_PATH =
  'M-1 2.4 1.8 3.6 4 5.6 5.8 7.2 8.6 7.7 13 7.4M3.2-1 3.9 2.2 5.2 4.4 5.8 7.2 5.5 10 6.4 15M11.6-1 9.8 2.8 7.6 4.9 5.8 7.2 ' +
  '3.1 9.9 1.6 12.4-1 14M-1 8.6 2.4 8.1 5.8 7.2 8.3 10.4 9.2 12.6 11.4 15M13 3 10.6 5.2 8.6 7.7M7.3-1 7 2.4 7.6 4.9' +
  'M1.2 5C2 1.6 7.6.8 9.8 3.6S11 11 7.4 11.8 0 9.6 1.2 5Z';

/** Returns the fill and the outer edges of the cells that `ownerSymbol` marks. */
export function createTerritoryPaths(ownerSymbol: string): { fill: string; outline: string } {
  const isOwned = (x: number, y: number) => OWNER_ROWS[y]?.[x] === ownerSymbol;
  let fill = '';
  let outline = '';
  for (let y = 0; y < ARTWORK_ROW_COUNT; y++) {
    for (let x = 0; x < ARTWORK_COLUMN_COUNT; x++) {
      if (!isOwned(x, y)) continue;
      fill += `M${x} ${y}h1v1h-1Z`;
      if (!isOwned(x, y - 1)) outline += `M${x} ${y}h1`;
      if (!isOwned(x, y + 1)) outline += `M${x} ${y + 1}h1`;
      if (!isOwned(x - 1, y)) outline += `M${x} ${y}v1`;
      if (!isOwned(x + 1, y)) outline += `M${x + 1} ${y}v1`;
    }
  }
  return { fill, outline };
}

export function createGridPath(): string {
  const createLines = (_: unknown, index: number) =>
    `M${index} 0V${ARTWORK_ROW_COUNT}M0 ${index}H${ARTWORK_COLUMN_COUNT}`;
  return Array.from({ length: ARTWORK_ROW_COUNT }, createLines).join('');
}

const STREETS_PER_CELL = 3;

/** Bends and turns a regular mesh, so that streets do not line up with the cells. */
function formatJunction(column: number, row: number): string {
  const x = column + 0.3 * row + 1.4 * Math.sin(row / 4.5) + 0.3 * Math.sin(column * 1.7);
  const y = row - 0.3 * column + 1.4 * Math.sin(column / 3.7) + 0.3 * Math.sin(row * 2.1);
  return `${(x / STREETS_PER_CELL - 4).toFixed(2)} ${(y / STREETS_PER_CELL).toFixed(2)}`;
}

export function createStreetsPath(): string {
  const junctionCount = (ARTWORK_ROW_COUNT + 3) * STREETS_PER_CELL;
  let path = '';
  for (let row = 0; row < junctionCount; row++) {
    for (let column = 0; column < junctionCount; column++) {
      // A fixed pseudo-random value from -1 to 1 leaves out some streets, which varies the block sizes.
      const noise = Math.sin(column * row * 12.9898 + column);
      const start = `M${formatJunction(column, row)} `;
      if (noise < 0.75) path += start + formatJunction(column + 1, row);
      if (noise > -0.75) path += start + formatJunction(column, row + 1);
    }
  }
  return path;
}
