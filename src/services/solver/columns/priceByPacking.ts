import { sumBy } from '../model/solution';
import { createBudget, type Packer } from '../packing/packer';
import { getPatternValue, samplePatterns } from './samplePatterns';
import type { PricingFunction } from './types';

const SAMPLE_WORK = 400;
const MIN_GAIN = 0.0005;
const SMOOTHING = 0.6;
/** The pivots that one new column causes, per entry of the basis inverse. */
const WORK_PER_MATRIX_ENTRY = 0.015;

/**
 * Returns a heuristic pricing function. A call gives up after `maxIdleWork` without an improving
 * pattern, and at once when `hasBudget` is false. Duals oscillate from round to round, so patterns are
 * built for a moving average of them, which starts in proportion to area.
 */
export function createPackingPricer(
  packer: Packer,
  maxIdleWork: number,
  hasBudget: () => boolean,
): PricingFunction {
  const { items, stocks } = packer.problem;
  let smoothedValues: number[] | null = null;

  return request => {
    const { itemValues, minValue, quantities } = request;
    const rowCount = sumBy(quantities, quantity => Math.min(quantity, 1));
    const hasIdleBudget = createBudget(packer, maxIdleWork / stocks.length);
    while (hasBudget() && hasIdleBudget()) {
      const valuePerArea =
        sumBy(items, item => itemValues[item.index]) / sumBy(items, item => item.area);
      smoothedValues = (smoothedValues ?? items.map(item => item.area * valuePerArea)).map(
        (value, index) => SMOOTHING * value + (1 - SMOOTHING) * itemValues[index],
      );
      const patterns = samplePatterns(
        packer,
        { ...request, itemValues: smoothedValues },
        SAMPLE_WORK / Math.sqrt(stocks.length),
      ).filter(({ root }) => getPatternValue(root, itemValues) > minValue * (1 + MIN_GAIN));
      packer.work.count += WORK_PER_MATRIX_ENTRY * rowCount ** 2 * patterns.length;
      if (patterns.length > 0) return patterns;
    }
    return [];
  };
}
