import type { Layout, SplitCut } from '../../types';
import { toUnitRectangle, type CutReplay } from '../../utils/replayCuts';
import { getRectangleKey } from './pieces';
import type { ResolvedLayout, Violation } from './types';

export function checkStageLimit(resolved: ResolvedLayout, replay: CutReplay): Violation | null {
  const { maxStageCount } = resolved.job;
  if (maxStageCount === null) return null;
  const stageCount = countStages(resolved.layout, replay);
  if (stageCount <= maxStageCount) return null;
  return {
    rule: 'stage-limit',
    message: `The cuts take ${stageCount} stages, but maxStageCount is ${maxStageCount}`,
  };
}

/**
 * The first cut is stage 1, and each change of direction on a piece adds a stage. Trim cuts do not
 * count, nor does a cut whose source holds exactly one part.
 */
export function countStages(layout: Layout, replay: CutReplay): number {
  const cuts = layout.cuts.filter(cut => cut.kind !== 'trim');
  const sourcePartCounts = countSourceParts(cuts, layout, replay);
  const lastCuts = new Map<number, { edge: SplitCut['edge']; stage: number }>();
  let stageCount = 0;
  cuts.forEach(({ sourcePieceNumber, stepNumber, edge }, index) => {
    const previous = lastCuts.get(sourcePieceNumber);
    const current =
      previous?.edge === edge ? previous : { edge, stage: (previous?.stage ?? 0) + 1 };
    lastCuts.set(sourcePieceNumber, current);
    lastCuts.set(stepNumber, current);
    if (sourcePartCounts[index] !== 1) stageCount = Math.max(stageCount, current.stage);
  });
  return stageCount;
}

/** The number of parts in the source of each cut, found by rejoining the pieces in reverse order. */
function countSourceParts(cuts: SplitCut[], layout: Layout, replay: CutReplay): number[] {
  const partKeys = new Set(layout.placements.map(toUnitRectangle).map(getRectangleKey));
  const partCounts = new Map<number, number>();
  replay.pieces.forEach((piece, pieceNumber) => {
    partCounts.set(pieceNumber, partKeys.has(getRectangleKey(piece)) ? 1 : 0);
  });
  const sourcePartCounts = cuts.map(() => 0);
  for (let index = cuts.length - 1; index >= 0; index--) {
    const { sourcePieceNumber, stepNumber } = cuts[index];
    const partCount = (partCounts.get(sourcePieceNumber) ?? 0) + (partCounts.get(stepNumber) ?? 0);
    partCounts.set(sourcePieceNumber, partCount);
    sourcePartCounts[index] = partCount;
  }
  return sourcePartCounts;
}
