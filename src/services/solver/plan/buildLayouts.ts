import type { JobPart, Layout, Placement, Plan, Rectangle } from '../../../types';
import { countItems, getItemArea } from '../model/blocks';
import { toUnits } from '../model/lengthUnits';
import type { Axis, Problem, RepeatedPattern, Solution, Stock } from '../model/types';
import { arrangeSolution } from './arrangeBlocks';
import { createPartStacks, findRepeatCount, takePart, type PartStacks } from './assignParts';
import { cutPattern } from './cutPattern';
import { createEffortMeasure } from './sawingEffort';

function createPlacement(part: JobPart, stock: Stock, rectangle: Rectangle): Placement {
  const { x, y, width, height } = rectangle;
  // A square part follows the grain.
  const isRotated =
    width === height ? stock.isTransposed : toUnits(width) !== toUnits(part.lengthMm);
  return { partId: part.id, x, y, width, height, isRotated };
}

/** One pattern gives several layouts when its copies hold different parts of one size. */
function buildPatternLayouts(
  problem: Problem,
  pattern: RepeatedPattern,
  firstAxis: Axis,
  stacks: PartStacks,
): Layout[] {
  const { stock, root } = pattern;
  const { cuts, remainders, placedLeaves } = cutPattern(problem, pattern, firstAxis);
  const layouts: Layout[] = [];
  const counts = countItems(root);
  for (let copyCount = pattern.repeatCount; copyCount > 0;) {
    let repeatCount = copyCount;
    counts.forEach((count, itemIndex) => {
      repeatCount = findRepeatCount(stacks[itemIndex], count, repeatCount);
    });
    const placements = placedLeaves.map(({ leaf, rectangle }) =>
      createPlacement(takePart(stacks[leaf.item.index], repeatCount), stock, rectangle),
    );
    layouts.push({ stockItemId: stock.source.id, repeatCount, placements, remainders, cuts });
    copyCount -= repeatCount;
  }
  return layouts;
}

/** Rack offcuts come first, and the emptiest new stock last. */
function sortPatterns(solution: Solution): Solution {
  return solution
    .map(pattern => ({
      pattern,
      freeArea: pattern.stock.area - getItemArea(pattern.root),
    }))
    .sort(
      (a, b) =>
        Number(b.pattern.stock.isOffcut) - Number(a.pattern.stock.isOffcut) ||
        a.freeArea - b.freeArea,
    )
    .map(({ pattern }) => pattern);
}

export function buildLayouts(
  problem: Problem,
  solution: Solution,
): Pick<Plan, 'layouts' | 'unplacedParts'> {
  const measureEffort = createEffortMeasure(problem);
  const stacks = createPartStacks(problem);
  const layouts = sortPatterns(arrangeSolution(solution)).flatMap(pattern =>
    buildPatternLayouts(problem, pattern, measureEffort(pattern).firstAxis, stacks),
  );
  const partsWithoutStock = stacks.flat().map(({ part, quantity }) => ({
    partId: part.id,
    quantity,
    reason: 'stock-ran-out' as const,
  }));
  return { layouts, unplacedParts: [...problem.unplaceableParts, ...partsWithoutStock] };
}
