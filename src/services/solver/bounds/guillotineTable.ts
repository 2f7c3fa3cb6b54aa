import type { SearchControl } from '../model/types';

/**
 * The dynamic programme of Gilmore and Gomory: the best value of a piece of each size, where a piece
 * is one item or two smaller pieces side by side. Sizes are indexes into the raster of each axis.
 */

/** `restIndexes[i][k]` indexes the largest point that fits in `points[i]` beside `points[k]`. */
export interface RasterAxis {
  restIndexes: number[][];
  /** `halfIndexes[i]` indexes the largest point that is at most half of `points[i]`. */
  halfIndexes: number[];
}

export type Cell = [xIndex: number, yIndex: number];

/** The values along one row or column of the table. */
interface Line {
  values: number[];
  /**
   * The ascending indexes of the pieces that are worth more than any smaller piece, or pair of
   * pieces, of this line. Only these need to be tried as the smaller side of a cut.
   */
  essentialIndexes: number[];
}

/** A gain below this share of a value is rounding error. */
const MIN_GAIN_FACTOR = 1 + 1e-14;

export function createRasterAxis(points: number[]): RasterAxis {
  const restIndexes = points.map((point, index) => {
    let restIndex = index;
    return points.slice(0, index + 1).map(firstPoint => {
      while (points[restIndex] > point - firstPoint) restIndex--;
      return restIndex;
    });
  });
  let halfIndex = 0;
  const halfIndexes = points.map(point => {
    while (2 * points[halfIndex + 1] <= point) halfIndex++;
    return halfIndex;
  });
  return { restIndexes, halfIndexes };
}

/** Raises `table[xIndex][yIndex]` from the value of a single item to that of the best pattern. */
export function fillTable(
  table: number[][],
  x: RasterAxis,
  y: RasterAxis,
  control: SearchControl,
): void {
  const rows = y.halfIndexes.map((): Line => ({ values: [0], essentialIndexes: [] }));
  for (let xIndex = 1; xIndex < table.length && !control.shouldStop(); xIndex++) {
    const column: Line = { values: table[xIndex], essentialIndexes: [] };
    for (let yIndex = 1; yIndex < rows.length; yIndex++) {
      const row = rows[yIndex];
      const valueAlongX = findBestSplitValue(row, x, xIndex);
      const valueAlongY = findBestSplitValue(column, y, yIndex);
      let value = valueAlongX > valueAlongY ? valueAlongX : valueAlongY;
      if (column.values[yIndex] > value) value = column.values[yIndex];
      row.values[xIndex] = value;
      column.values[yIndex] = value;
      if (value > valueAlongX * MIN_GAIN_FACTOR) row.essentialIndexes.push(xIndex);
      if (value > valueAlongY * MIN_GAIN_FACTOR) column.essentialIndexes.push(yIndex);
    }
  }
}

function findBestSplitValue(line: Line, axis: RasterAxis, index: number): number {
  const { values, essentialIndexes } = line;
  const restIndexes = axis.restIndexes[index];
  const halfIndex = axis.halfIndexes[index];
  let bestValue = values[index - 1];
  for (let position = 0, count = essentialIndexes.length; position < count; position++) {
    const firstIndex = essentialIndexes[position];
    if (firstIndex > halfIndex) break;
    const value = values[firstIndex] + values[restIndexes[firstIndex]];
    if (value > bestValue) bestValue = value;
  }
  return bestValue;
}

/** Returns smaller cells whose values add up to the positive value of `cell`. Null for one item. */
export function splitCell(
  table: number[][],
  x: RasterAxis,
  y: RasterAxis,
  cell: Cell,
): Cell[] | null {
  let [xIndex, yIndex] = cell;
  const value = table[xIndex][yIndex];
  while (table[xIndex - 1][yIndex] === value) xIndex--;
  while (table[xIndex][yIndex - 1] === value) yIndex--;
  if (xIndex < cell[0] || yIndex < cell[1]) return [[xIndex, yIndex]];
  for (let first = 1; first <= x.halfIndexes[xIndex]; first++) {
    const rest = x.restIndexes[xIndex][first];
    if (table[first][yIndex] + table[rest][yIndex] === value) {
      return [first, rest].map(index => [index, yIndex]);
    }
  }
  for (let first = 1; first <= y.halfIndexes[yIndex]; first++) {
    const rest = y.restIndexes[yIndex][first];
    if (table[xIndex][first] + table[xIndex][rest] === value) {
      return [first, rest].map(index => [xIndex, index]);
    }
  }
  return null;
}
