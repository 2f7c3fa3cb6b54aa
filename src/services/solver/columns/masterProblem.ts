import { countItems, isAlwaysPlaceable } from '../model/blocks';
import { createRandom } from '../model/random';
import { sumBy } from '../model/solution';
import type { Demand, Item, Pattern, Problem, SearchControl } from '../model/types';
import { createSimplex, getReducedCost, pivotColumn, type Column, type Simplex } from './simplex';
import type { Relaxation } from './types';

/** `pattern` is null for a slack, a surplus or an unplaced item. */
interface PatternColumn extends Column {
  pattern: Pattern | null;
}

/**
 * The linear programme over patterns: one row per item that must be covered, and one per stock of
 * limited count. Costs are divided by `costScale`, so that tolerances are relative.
 */
export interface MasterProblem {
  problem: Problem;
  demand: Demand;
  costScale: number;
  rowByItemIndex: Map<number, number>;
  rowByStockIndex: Map<number, number>;
  simplex: Simplex<PatternColumn>;
  auxiliaryColumns: PatternColumn[];
  patternColumns: PatternColumn[];
}

const REDUCED_COST_TOLERANCE = 1e-7;
/** Distinct perturbations of the right-hand side prevent cycling. */
const MAX_PERTURBATION = 1e-7;
const MIN_AMOUNT = 1e-5;
const MAX_PIVOTS_PER_ROW = 30;
const KEPT_COLUMNS_PER_ROW = 8;
const UNPLACED_AREA_PENALTY = 1000;

/** Returns a cost for leaving `item` unplaced that exceeds any cost of placing it. */
function getUnplacedCost(problem: Problem, item: Item): number {
  return isAlwaysPlaceable(problem, item)
    ? 2
    : 2 + (UNPLACED_AREA_PENALTY * item.area) / problem.items[0].area;
}

function createUnitColumn(row: number, coefficient: number, cost: number): PatternColumn {
  return { cost, rows: [row], coefficients: [coefficient], pattern: null };
}

export function createMasterProblem(problem: Problem, demand: Demand): MasterProblem {
  const items = problem.items.filter(item => demand.quantities[item.index] > 0);
  const stocks = problem.stocks.filter(stock => stock.count !== Infinity);
  const unitColumns = [
    ...items.map((item, row) => createUnitColumn(row, 1, getUnplacedCost(problem, item))),
    ...stocks.map((_, index) => createUnitColumn(items.length + index, 1, 0)),
  ];
  const random = createRandom();
  const rightHandSide = [
    ...items.map(item => demand.quantities[item.index] - random() * MAX_PERTURBATION),
    ...stocks.map(stock => demand.stockCounts[stock.index] + random() * MAX_PERTURBATION),
  ];
  return {
    problem,
    demand,
    costScale: Math.max(1, ...problem.stocks.map(stock => stock.cost)),
    rowByItemIndex: new Map(items.map((item, row) => [item.index, row])),
    rowByStockIndex: new Map(stocks.map((stock, index) => [stock.index, items.length + index])),
    simplex: createSimplex(unitColumns, rightHandSide),
    auxiliaryColumns: [...unitColumns, ...items.map((_, row) => createUnitColumn(row, -1, 0))],
    patternColumns: [],
  };
}

/** Instances beyond the demand count for nothing, since the dive removes them. */
function createPatternColumn(master: MasterProblem, pattern: Pattern): PatternColumn {
  const rows: number[] = [];
  const coefficients: number[] = [];
  countItems(pattern.root).forEach((count, itemIndex) => {
    const row = master.rowByItemIndex.get(itemIndex);
    if (row === undefined) return;
    rows.push(row);
    coefficients.push(Math.min(count, master.demand.quantities[itemIndex]));
  });
  const stockRow = master.rowByStockIndex.get(pattern.stock.index);
  if (stockRow !== undefined) {
    rows.push(stockRow);
    coefficients.push(1);
  }
  return { cost: pattern.stock.cost / master.costScale, rows, coefficients, pattern };
}

/** Adds `pattern`, and pivots on it if that lowers the cost. Returns whether it did. */
export function addPattern(master: MasterProblem, pattern: Pattern): boolean {
  if (master.demand.stockCounts[pattern.stock.index] === 0) return false;
  const column = createPatternColumn(master, pattern);
  master.patternColumns.push(column);
  return (
    getReducedCost(master.simplex, column) < -REDUCED_COST_TOLERANCE &&
    pivotColumn(master.simplex, column)
  );
}

/** Pivots until no known column lowers the cost. */
export function optimizeMaster(master: MasterProblem, control: SearchControl): void {
  const { simplex } = master;
  const columns = master.auxiliaryColumns.concat(master.patternColumns);
  const maxPivotCount = MAX_PIVOTS_PER_ROW * simplex.basis.length;
  let candidates: PatternColumn[] = [];
  function isImproving(column: PatternColumn): boolean {
    return getReducedCost(simplex, column) < -REDUCED_COST_TOLERANCE;
  }
  for (let pivotCount = 0; pivotCount < maxPivotCount && !control.shouldStop(); pivotCount++) {
    // Partial pricing: all columns are scanned only when the last scan's candidates are used up.
    candidates = candidates.filter(isImproving);
    if (candidates.length === 0) candidates = columns.filter(isImproving);
    if (candidates.length === 0) return;
    const reducedCosts = candidates.map(column => getReducedCost(simplex, column));
    const entering = candidates[reducedCosts.indexOf(Math.min(...reducedCosts))];
    if (!pivotColumn(simplex, entering)) return;
  }
}

/** Drops the patterns with the highest reduced costs once there are too many. */
export function prunePatterns(master: MasterProblem): void {
  const keptCount = KEPT_COLUMNS_PER_ROW * master.simplex.basis.length;
  if (master.patternColumns.length <= 2 * keptCount) return;
  master.patternColumns = master.patternColumns
    .map(column => ({ column, reducedCost: getReducedCost(master.simplex, column) }))
    .sort((a, b) => a.reducedCost - b.reducedCost)
    .slice(0, keptCount)
    .map(({ column }) => column);
}

function getDual(master: MasterProblem, row: number | undefined): number {
  return row === undefined ? 0 : master.simplex.duals[row] * master.costScale;
}

export function readRelaxation(master: MasterProblem): Relaxation {
  const { problem, demand, simplex } = master;
  const columns = simplex.basis.flatMap(({ pattern }, row) =>
    pattern === null ? [] : [{ pattern, amount: simplex.amounts[row] }],
  );
  const patterns = [...simplex.basis, ...master.patternColumns].map(column => column.pattern);
  return {
    demand,
    cost: master.costScale * sumBy(simplex.basis, ({ cost }, row) => cost * simplex.amounts[row]),
    columns: columns.filter(column => column.amount > MIN_AMOUNT),
    itemValues: problem.items.map(({ index }) =>
      Math.max(0, getDual(master, master.rowByItemIndex.get(index))),
    ),
    stockValues: problem.stocks.map(({ index }) =>
      Math.max(0, -getDual(master, master.rowByStockIndex.get(index))),
    ),
    patterns: [...new Set(patterns)].filter(pattern => pattern !== null),
  };
}
