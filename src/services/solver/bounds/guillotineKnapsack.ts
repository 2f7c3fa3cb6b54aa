import { joinBlocks, listOrientations } from '../model/blocks';
import { sumBy } from '../model/solution';
import type { ItemBlock, Problem, SearchControl, Stock } from '../model/types';
import { getTotalValue } from './capacityConstraint';
import { createRasterAxis, fillTable, splitCell, type Cell } from './guillotineTable';
import { createRasters, type Resolution } from './raster';
import type { KnapsackResult } from './refuteMix';

export interface GuillotineKnapsack {
  /** The items that the raster rounds to nothing. Their values must be 0. */
  ignoredItemIndexes: number[];
  /** The size of the table, to which the time of `solve` is proportional. */
  cellCount: number;
  /**
   * The patterns only list items for the linear programme. They may exceed the quantities and,
   * since sizes can be rounded down, the stock.
   */
  solve(itemValues: number[]): KnapsackResult;
}

/**
 * Finds the most valuable guillotine pattern on `stock` with any number of each item. Its value is
 * an upper bound only if `resolution` rounds down.
 */
export function createGuillotineKnapsack(
  problem: Problem,
  stock: Stock,
  resolution: Resolution,
  control: SearchControl,
): GuillotineKnapsack {
  const blocks = problem.items.flatMap(item => listOrientations(problem, item, stock));
  const rasters = createRasters(stock, blocks, resolution);
  const [x, y] = [rasters.x, rasters.y].map(raster => createRasterAxis(raster.points));
  const [lastX, lastY] = [rasters.x, rasters.y].map(raster => raster.points.length - 1);
  const entries = blocks.map((block, index) => {
    const [xIndex, yIndex] = [rasters.x, rasters.y].map(({ points, blockSizes }) =>
      points.findIndex(point => point >= blockSizes[index]),
    );
    return { block, xIndex, yIndex };
  });

  /** The two ways in which two cuts free a piece in the corner, each as the two other pieces. */
  function listCornerRests(xIndex: number, yIndex: number): Cell[][] {
    const [restX, restY] = [x.rests[lastX][xIndex], y.rests[lastY][yIndex]];
    const besideItem: Cell = [restX, yIndex];
    const belowItem: Cell = [xIndex, restY];
    return [
      [besideItem, [lastX, restY]],
      [belowItem, [restX, lastY]],
    ];
  }

  function solve(itemValues: number[]): KnapsackResult {
    const valuedEntries = entries.filter(({ block }) => itemValues[block.item.index] > 0);
    const table = rasters.x.points.map(() => new Array<number>(lastY + 1).fill(0));
    const blocksByCell = table.map((): ItemBlock[] => []);
    for (const { block, xIndex, yIndex } of valuedEntries) {
      if (itemValues[block.item.index] <= table[xIndex][yIndex]) continue;
      table[xIndex][yIndex] = itemValues[block.item.index];
      blocksByCell[xIndex][yIndex] = block;
    }
    fillTable(table, x, y, control);
    if (control.shouldStop())
      return { upperBound: getTotalValue(problem, itemValues), patterns: [] };

    function getValue(cells: Cell[]): number {
      return sumBy(cells, ([xIndex, yIndex]) => table[xIndex][yIndex]);
    }
    function listBlocks(cell: Cell): ItemBlock[] {
      if (table[cell[0]][cell[1]] === 0) return [];
      return splitCell(table, x, y, cell)?.flatMap(listBlocks) ?? [blocksByCell[cell[0]][cell[1]]];
    }

    // Besides the best pattern, the best one with each item in a corner is a useful column.
    const cornerLeaves = valuedEntries.map(({ block, xIndex, yIndex }) => {
      const [first, second] = listCornerRests(xIndex, yIndex);
      return [block, ...(getValue(first) > getValue(second) ? first : second).flatMap(listBlocks)];
    });
    const patterns = [listBlocks([lastX, lastY]), ...cornerLeaves]
      .filter(leaves => leaves.length > 0)
      .map(leaves => ({ stock, root: joinBlocks('x', leaves) }));
    return { upperBound: table[lastX][lastY], patterns };
  }

  const ignoredItemIndexes = entries
    .filter(({ xIndex, yIndex }) => xIndex === 0 || yIndex === 0)
    .map(({ block }) => block.item.index);
  return { ignoredItemIndexes, cellCount: (lastX + 1) * (lastY + 1), solve };
}
