import type { CoverPattern } from './artwork';

/** Each pattern is two SVG paths in a 120 × 120 box, drawn in translucent white. */
export interface PatternPaths {
  faint: string;
  strong: string;
}

type DrawCell = (column: number, row: number) => string;

function drawGrid(columnCount: number, rowCount: number, drawCell: DrawCell): PatternPaths {
  const paths = { faint: '', strong: '' };
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < columnCount; column += 1) {
      const isStrong = (column * 2 + row * 3) % 5 === 0;
      paths[isStrong ? 'strong' : 'faint'] += drawCell(column, row);
    }
  }
  return paths;
}

function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0z`;
}

function drawRing(radius: number): string {
  return drawCircle(120, 120, radius) + drawCircle(120, 120, radius - 22);
}

export const PATTERN_PATHS: Record<CoverPattern, PatternPaths> = {
  hexagons: drawGrid(
    5,
    6,
    (column, row) =>
      `M${column * 32 - (row % 2) * 16} ${row * 28 - 17}l15 8.5v17l-15 8.5l-15-8.5v-17z`,
  ),
  arcs: {
    faint: drawRing(134) + drawRing(90) + drawRing(46),
    strong: drawCircle(120, 120, 112) + drawCircle(120, 120, 68),
  },
  diamonds: drawGrid(
    5,
    5,
    (column, row) => `M${column * 30} ${row * 30 - 15}l15 15l-15 15l-15-15z`,
  ),
  pips: drawGrid(4, 4, (column, row) =>
    drawCircle(column * 30 + 15, row * 30 + 15, 5 + ((column + row * 2) % 3) * 3),
  ),
  triangles: drawGrid(
    5,
    2,
    (column, row) => `M${column * 24} ${row * 120}h24l-12 ${row ? -60 : 60}z`,
  ),
  checks: drawGrid(
    3,
    5,
    (column, row) => `M${column * 48 + (row % 2) * 24} ${row * 24}h24v24h-24z`,
  ),
};
