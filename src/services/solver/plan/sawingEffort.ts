import { getDepth, getFirstAxis } from '../model/blocks';
import type { Axis, Pattern, Problem } from '../model/types';

/** Returns the axis to cut first. Where it is not the root's, the root comes off as one strip. */
export function chooseFirstAxis(problem: Problem, pattern: Pattern): Axis {
  const { stock, root } = pattern;
  if (problem.firstAxis !== null) return getFirstAxis(problem, pattern);
  const rightArea = (stock.width - root.width) * stock.height;
  const bottomArea = (stock.height - root.height) * stock.width;
  const axis = rightArea > bottomArea ? 'x' : 'y';
  if (root.axis === null || getDepth(root) < problem.maxStageCount) return axis;
  return root.axis;
}
