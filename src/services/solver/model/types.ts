import type { Job, JobStock, Objective, ProofCondition, UnplacedPart } from '../../../types';

/**
 * The solver's model. Lengths are integers, and every item and usable stock size includes one kerf,
 * so pieces that touch in the model are one kerf apart on the stock. Stock is turned so that its
 * grain runs along x. Linear items and stock have a height of 1.
 */

export type Axis = 'x' | 'y';

/** The interchangeable parts of one size. Unrotated, its length is `width`, along x. */
export interface Item {
  index: number;
  width: number;
  height: number;
  /** Inexact above 2^53, so proofs multiply `width` and `height` as `BigInt`. */
  area: number;
  quantity: number;
  /** A fixed item rotates only on stock without grain. */
  isGrainFixed: boolean;
  /** Indexes into `Job.parts`. */
  partIndexes: number[];
}

export interface Stock {
  index: number;
  source: JobStock;
  /** The usable size after trim. */
  width: number;
  height: number;
  area: number;
  hasGrain: boolean;
  /** True when the grain runs along the source's width, so that x and y are swapped. */
  isTransposed: boolean;
  isOffcut: boolean;
  /** `Infinity` when unlimited. */
  count: number;
  /** The objective value divided by the greatest common divisor over all stock. 0 for an offcut. */
  exactCost: bigint;
  /** `exactCost` as a number. */
  cost: number;
  /** The price under the area objective and the area under the cost objective. 0 for an offcut. */
  tieBreakCost: number;
}

export interface Problem {
  job: Job;
  objective: Objective;
  /** The size of one model length in 1/40,000 mm: the greatest common divisor of all lengths. */
  lengthScale: number;
  /** Each fits on at least one of `stocks`. Ordered by decreasing area. */
  items: Item[];
  /** Each holds at least one of `items`, and has a count above 0. */
  stocks: Stock[];
  /** The axis along which the first stage stacks its strips: y for rip first, x for crosscut first. */
  firstAxis: Axis | null;
  /** `Infinity` without a limit. */
  maxStageCount: number;
  /** The parts that fit on no stock. They are not among `items`. */
  unplaceableParts: UnplacedPart[];
}

/** One placed instance of an item. `width` and `height` are as placed. */
export interface ItemBlock {
  axis: null;
  width: number;
  height: number;
  item: Item;
}

/** Two or more blocks side by side along `axis`. No child is a group with the same axis. */
interface GroupBlock {
  axis: Axis;
  width: number;
  height: number;
  children: Block[];
}

/** An immutable cut tree whose size is the bounding box of its items. Subtrees may be shared. */
export type Block = ItemBlock | GroupBlock;

/** The contents of one piece of stock. */
export interface Pattern {
  stock: Stock;
  root: Block;
}

export interface RepeatedPattern extends Pattern {
  repeatCount: number;
}

/** Places at most the quantity of each item, and uses at most the count of each stock. */
export type Solution = RepeatedPattern[];

/** What is left to place and to place it on, indexed like `Problem.items` and `Problem.stocks`. */
export interface Demand {
  quantities: number[];
  stockCounts: number[];
}

/** Lower bounds that hold for every solution that places all items. */
export interface Bounds {
  /** On the number of pieces of new stock. */
  stockCount: number;
  /** On the sum of `Stock.exactCost`. */
  cost: bigint;
  conditions: ProofCondition[];
}

export interface SearchControl {
  /** True from the time limit or a stop request onwards. Call it at least every 20 ms. */
  shouldStop(): boolean;
}

/** The best solution and the strongest bounds found so far. Every search reports to it. */
export interface Incumbent {
  getSolution(): Solution;
  getBounds(): Bounds;
  /** Keeps `solution` and returns true if it ranks above the current one. */
  offerSolution(solution: Solution): boolean;
  /** Keeps `solution` unless it ranks below the current one. */
  offerTidiedSolution(solution: Solution): void;
  /** Keeps whichever of `bounds.stockCount` and `bounds.cost` is higher than the current one. */
  raiseBounds(bounds: Bounds): void;
  /** True when all items are placed. */
  isComplete(): boolean;
  /** True when all items are placed at the cost of the lower bound. */
  isCostProven(): boolean;
}
