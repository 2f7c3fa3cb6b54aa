import { joinBlocks, listOrientations } from '../model/blocks';
import type { Axis, Block, ItemBlock, Problem, SearchControl, Stock } from '../model/types';
import { getTotalValue } from './capacityConstraint';
import { createRasterAxis, fillTable, splitCell, type Cell } from './guillotineTable';
import { createRasters, type Resolution } from './raster';
import type { KnapsackResult } from './refuteMix';

export interface GuillotineKnapsack {
  /** The items that the raster rounds to nothing. Their values must be 0. */
  ignoredItemIndexes: number[];
  /** The size of the table, to which the time of `solve` is proportional. */
  cellCount: number;
  /** The patterns may exceed the quantities and, where sizes are rounded down, the stock. */
  solve(itemValues: number[]): KnapsackResult;
}

/** One orientation of an item, with the smallest cell that holds it. */
interface Entry {
  block: ItemBlock;
  xIndex: number;
  yIndex: number;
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
  // Rasters take time to build, and after a stop request `solve` no longer needs them.
  const items = control.shouldStop() ? [] : problem.items;
  const blocks = items.flatMap(item => listOrientations(problem, item, stock));
  const rasters = createRasters(stock, blocks, resolution);
  const [x, y] = [rasters.x, rasters.y].map(raster => createRasterAxis(raster.points));
  const [lastX, lastY] = [rasters.x, rasters.y].map(raster => raster.points.length - 1);
  const entries = blocks.map((block, index): Entry => {
    const [xIndex, yIndex] = [rasters.x, rasters.y].map(({ points, blockSizes }) =>
      points.findIndex(point => point >= blockSizes[index]),
    );
    return { block, xIndex, yIndex };
  });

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

    /**
     * Returns the blocks that lie side by side along `axis` in `cell`. It recurses only where the
     * axis changes, since one call per cut overflows the stack of Hermes.
     */
    function buildBlocks(cell: Cell, axis: Axis): Block[] {
      const siblings: Block[] = [];
      const pendingCells = [cell];
      for (let next = pendingCells.pop(); next !== undefined; next = pendingCells.pop()) {
        const [xIndex, yIndex] = next;
        if (table[xIndex][yIndex] === 0) continue;
        const cells = splitCell(table, x, y, next);
        if (cells === null) {
          siblings.push(blocksByCell[xIndex][yIndex]);
          continue;
        }
        const splitAxis = cells[0][0] < xIndex ? 'x' : 'y';
        if (splitAxis === axis) pendingCells.push(...cells);
        else siblings.push(joinBlocks(splitAxis, buildBlocks(next, splitAxis)));
      }
      return siblings;
    }

    /** The best pattern with one item in the corner, which a cut along either axis can free first. */
    function buildCornerBlock({ block, xIndex, yIndex }: Entry): Block {
      const [restX, restY] = [x.restIndexes[lastX][xIndex], y.restIndexes[lastY][yIndex]];
      const isRowBetter =
        table[restX][yIndex] + table[lastX][restY] > table[xIndex][restY] + table[restX][lastY];
      if (isRowBetter) {
        const row = joinBlocks('x', [block, ...buildBlocks([restX, yIndex], 'x')]);
        return joinBlocks('y', [row, ...buildBlocks([lastX, restY], 'y')]);
      }
      const column = joinBlocks('y', [block, ...buildBlocks([xIndex, restY], 'y')]);
      return joinBlocks('x', [column, ...buildBlocks([restX, lastY], 'x')]);
    }

    const strips = buildBlocks([lastX, lastY], 'y');
    const bestRoots = strips.length === 0 ? [] : [joinBlocks('y', strips)];
    const roots = [...bestRoots, ...valuedEntries.map(buildCornerBlock)];
    const patterns = roots.map(root => ({ stock, root }));
    return { upperBound: table[lastX][lastY], patterns };
  }

  const ignoredItemIndexes = entries
    .filter(({ xIndex, yIndex }) => xIndex === 0 || yIndex === 0)
    .map(({ block }) => block.item.index);
  return { ignoredItemIndexes, cellCount: (lastX + 1) * (lastY + 1), solve };
}
