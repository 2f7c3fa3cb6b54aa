import type { Demand, Pattern } from '../model/types';
import {
  addPattern,
  createMasterProblem,
  optimizeMaster,
  prunePatterns,
  readRelaxation,
} from './masterProblem';
import type { ColumnSearch, Relaxation } from './types';

/** Solves the linear relaxation for `demand` by column generation, starting from `patterns`. */
export function solveRelaxation(
  search: ColumnSearch,
  demand: Demand,
  patterns: Pattern[],
): Relaxation {
  const { problem, control } = search;
  const master = createMasterProblem(problem, demand);
  const stocks = problem.stocks.filter(stock => demand.stockCounts[stock.index] > 0);
  for (const pattern of patterns) {
    if (control.shouldStop()) break;
    addPattern(master, pattern);
  }
  optimizeMaster(master, control);

  for (let round = 0; round < search.maxRoundCount; round++) {
    let hasImproved = false;
    for (const stock of stocks) {
      if (control.shouldStop()) return readRelaxation(master);
      const { itemValues, stockValues, columns } = readRelaxation(master);
      const pricedPatterns = search.pricePatterns({
        stock,
        itemValues,
        quantities: demand.quantities,
        minValue: stock.cost + stockValues[stock.index],
        basisPatterns: columns.map(column => column.pattern),
      });
      if (pricedPatterns.filter(pattern => addPattern(master, pattern)).length > 0) {
        hasImproved = true;
        optimizeMaster(master, control);
      }
    }
    if (!hasImproved) break;
    prunePatterns(master);
  }
  return readRelaxation(master);
}
