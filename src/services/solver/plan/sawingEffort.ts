import { getFirstAxis, getOtherAxis, getSizeAlong } from '../model/blocks';
import { toUnits } from '../model/lengthUnits';
import type { Axis, Block, Pattern, Problem } from '../model/types';

interface SawingEffort {
  /** The work of sawing a pattern, less the value of its remainders. */
  effort: number;
  /** The axis of the first stage that gives the least effort. */
  firstAxis: Axis;
}

type EffortMeasure = (pattern: Pattern) => SawingEffort;

/** Effort is counted in cuts. These are the equivalents of the other costs of a pattern. */
const SETTING_EFFORT = 1;
const DISTINCT_ITEM_EFFORT = 1.5;
const LATE_GROUP_EFFORT = 1;
const LATE_STAGE_EFFORT = 2;
/** Breaks ties in favour of ripping first. */
const CROSSCUT_FIRST_EFFORT = 0.5;
const FREE_STAGE_COUNT = 2;
/** The value of a remainder as large as the largest stock. It grows faster than the area. */
const WHOLE_REMAINDER_VALUE = 60;
/** The value of an empty piece of stock, which draws the free area to the last piece. */
const EMPTY_STOCK_VALUE = 20;
/** A remainder that is narrower than this is worth proportionally less. */
const USEFUL_WIDTH_MM = 200;

function hasEarlierSetting(children: Block[], index: number, isRow: boolean): boolean {
  const { width, height } = children[index];
  for (let earlier = index - 1; earlier >= 0; earlier--) {
    if (isRow ? children[earlier].width === width : children[earlier].height === height)
      return true;
  }
  return false;
}

export function createEffortMeasure(problem: Problem): EffortMeasure {
  const maxStockArea = Math.max(...problem.stocks.map(stock => stock.area));
  const usefulWidth =
    problem.job.kind === 'sheet' ? toUnits(USEFUL_WIDTH_MM) / problem.lengthScale : 1;
  /** The last call of the measure that met each item. */
  const lastVisits = problem.items.map(() => 0);
  let visitNumber = 0;
  let stageCount = 0;
  let itemArea = 0;

  function getRemainderValue(width: number, height: number): number {
    const share = (width * height) / maxStockArea;
    const usefulness = Math.min(width, height, usefulWidth) / usefulWidth;
    return WHOLE_REMAINDER_VALUE * share * Math.sqrt(share) * usefulness;
  }

  /** Rates cutting `children` off a piece whose size is `size` along `axis` and `crossSize` across. */
  function measureGroup(
    children: Block[],
    axis: Axis,
    size: number,
    crossSize: number,
    stageNumber: number,
  ): number {
    const isRow = axis === 'x';
    if (stageNumber > stageCount) stageCount = stageNumber;
    let effort = stageNumber > FREE_STAGE_COUNT ? LATE_GROUP_EFFORT : 0;
    let restSize = size;
    for (let index = 0; index < children.length; index++) {
      const child = children[index];
      const childSize = isRow ? child.width : child.height;
      restSize -= childSize;
      if (restSize > 0) effort++;
      if (!hasEarlierSetting(children, index, isRow)) effort += SETTING_EFFORT;
      if (child.axis !== null) {
        effort += measureGroup(child.children, child.axis, crossSize, childSize, stageNumber + 1);
        continue;
      }
      itemArea += child.item.area;
      const wasteSize = crossSize - (isRow ? child.height : child.width);
      if (wasteSize > 0) effort += 1 - getRemainderValue(childSize, wasteSize);
      if (lastVisits[child.item.index] !== visitNumber) effort += DISTINCT_ITEM_EFFORT;
      lastVisits[child.item.index] = visitNumber;
    }
    return effort - getRemainderValue(restSize, crossSize);
  }

  function measureFirstAxis({ stock, root }: Pattern, firstAxis: Axis): SawingEffort {
    visitNumber++;
    itemArea = 0;
    stageCount = FREE_STAGE_COUNT;
    const children = root.axis === firstAxis ? root.children : [root];
    const crossSize = getSizeAlong(stock, getOtherAxis(firstAxis));
    const effort = measureGroup(children, firstAxis, getSizeAlong(stock, firstAxis), crossSize, 1);
    const stageEffort = LATE_STAGE_EFFORT * (stageCount - FREE_STAGE_COUNT);
    const freeShare = (stock.area - itemArea) / maxStockArea;
    return {
      firstAxis,
      effort:
        effort +
        stageEffort +
        (firstAxis === 'x' ? CROSSCUT_FIRST_EFFORT : 0) -
        EMPTY_STOCK_VALUE * freeShare * freeShare,
    };
  }

  return pattern => {
    const direct = measureFirstAxis(pattern, getFirstAxis(problem, pattern));
    const otherAxis = getOtherAxis(direct.firstAxis);
    const hasSlack = getSizeAlong(pattern.root, otherAxis) < getSizeAlong(pattern.stock, otherAxis);
    if (problem.firstAxis !== null || !hasSlack) return direct;
    // The whole root can come off as one strip, for one more stage.
    const indirect = measureFirstAxis(pattern, otherAxis);
    return stageCount <= problem.maxStageCount && indirect.effort < direct.effort
      ? indirect
      : direct;
  };
}
