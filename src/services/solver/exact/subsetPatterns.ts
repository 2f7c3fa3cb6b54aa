import { filterLeaves, getOtherAxis, getSizeAlong, isPatternAllowed } from '../model/blocks';
import type { Axis, Pattern, Problem, SearchControl, Stock } from '../model/types';
import { createFrontCache, getStripShape } from './frontCache';
import { addJoinedBoxes, buildBlock, type Front } from './fronts';
import { exceedsArea, getSoleInstance, type Subsets } from './subsets';

/**
 * Returns, by mask, an allowed pattern of exactly those instances on `stock`, or null if no
 * guillotine arrangement fits. The result is incomplete once `control` has stopped.
 */
export function findSubsetPatterns(
  problem: Problem,
  stock: Stock,
  subsets: Subsets,
  control: SearchControl,
): (Pattern | null)[] {
  const { firstAxis, maxStageCount } = problem;
  const { canonicalMasks, fullMask, instances } = subsets;
  const getReader = createFrontCache(problem, stock, subsets, control);
  const patterns = new Array<Pattern | null>(fullMask + 1).fill(null);

  function pickAllowedPattern(front: Front): Pattern | null {
    const candidates = front.map(box => ({ stock, root: buildBlock(box) }));
    return candidates.find(pattern => isPatternAllowed(problem, pattern)) ?? null;
  }

  function joinFronts(axis: Axis, firsts: Front, seconds: Front): Pattern | null {
    const front: Front = [];
    addJoinedBoxes(front, axis, firsts, seconds, stock);
    return front.length > 0 ? pickAllowedPattern(front) : null;
  }

  /** Takes one instance out of a pattern that is already known. */
  function deriveFromSuperset(mask: number): Pattern | null {
    const index = instances.findIndex(
      (_, bitIndex) => patterns[canonicalMasks[mask | (1 << bitIndex)]] !== null,
    );
    if (index < 0) return null;
    let isRemoved = false;
    const root = filterLeaves(patterns[canonicalMasks[mask | (1 << index)]]!.root, leaf => {
      if (isRemoved || leaf.item !== instances[index]) return true;
      isRemoved = true;
      return false;
    })!;
    return isPatternAllowed(problem, { stock, root }) ? { stock, root } : null;
  }

  /** Stops at the first split that fits, so a loose subset needs only the fronts of its halves. */
  function searchSplits(mask: number, axes: Axis[]): Pattern | null {
    const readers = axes.map(axis => getReader({ axis, stageCount: maxStageCount }));
    for (const first of subsets.listSplits(mask)) {
      let canFit = false;
      for (let index = 0; index < axes.length; index++) {
        const firsts = readers[index](first);
        const seconds = readers[index](mask ^ first);
        if (firsts.length === 0 || seconds.length === 0) continue;
        const pattern = joinFronts(axes[index], firsts, seconds);
        if (pattern) return pattern;
        canFit = true;
      }
      if (!canFit) break;
    }
    return null;
  }

  /** A forced first cut along `axis` does not apply where an item spans the stock along it. */
  function searchSpanningItems(mask: number, axis: Axis): Pattern | null {
    const getFront = getReader({ axis: getOtherAxis(axis), stageCount: maxStageCount });
    const stockSize = getSizeAlong(stock, axis);
    for (let bit = 1; bit <= mask; bit <<= 1) {
      if ((mask & bit) === 0) continue;
      const spanning = getFront(bit).filter(box => getSizeAlong(box, axis) === stockSize);
      if (spanning.length === 0) continue;
      const pattern = joinFronts(getOtherAxis(axis), spanning, getFront(mask ^ bit));
      if (pattern) return pattern;
    }
    return null;
  }

  function searchPattern(mask: number): Pattern | null {
    const shape = { axis: firstAxis ?? 'y', stageCount: maxStageCount };
    if (getSoleInstance(subsets, mask)) return pickAllowedPattern(getReader(shape)(mask));
    if (firstAxis === null) return searchSplits(mask, ['y', 'x']);
    return (
      searchSplits(mask, [firstAxis]) ??
      pickAllowedPattern(getReader(getStripShape(shape))(mask)) ??
      searchSpanningItems(mask, firstAxis)
    );
  }

  for (let mask = fullMask; mask > 0; mask--) {
    if (canonicalMasks[mask] !== mask || exceedsArea(subsets, mask, stock)) continue;
    if (control.shouldStop()) break;
    patterns[mask] = deriveFromSuperset(mask) ?? searchPattern(mask);
  }
  return canonicalMasks.map(mask => patterns[mask]);
}
