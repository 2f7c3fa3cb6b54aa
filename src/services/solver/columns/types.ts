import type { Demand, Pattern, Problem, SearchControl, Stock } from '../model/types';

export interface PricingRequest {
  stock: Stock;
  /** The dual value of each item, by item index, in the unit of `Stock.cost`. */
  itemValues: number[];
  /** The most instances of each item that a pattern may hold. */
  quantities: number[];
  /** A pattern improves the relaxation if the sum of its item values exceeds this. */
  minValue: number;
  /** The patterns in the current basis, on any stock. */
  basisPatterns: Pattern[];
}

export type SampleRequest = Omit<PricingRequest, 'minValue'>;

/** Patterns that do not improve the relaxation are ignored. */
export type PricingFunction = (request: PricingRequest) => Pattern[];

export interface ColumnSearch {
  problem: Problem;
  control: SearchControl;
  pricePatterns: PricingFunction;
  /** The most pricing rounds in one relaxation. A round prices every stock once. */
  maxRoundCount: number;
}

/** A solution in which a pattern may be used a fractional number of times. */
export interface Relaxation {
  demand: Demand;
  /** Includes a penalty for each item that `columns` leave unplaced. */
  cost: number;
  columns: { pattern: Pattern; amount: number }[];
  itemValues: number[];
  /** The premium on each stock of limited count, by stock index. */
  stockValues: number[];
  /** The patterns worth keeping for a later relaxation, those of `columns` first. */
  patterns: Pattern[];
}
