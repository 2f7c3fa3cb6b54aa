import type { Cut, Rectangle } from '../../types';
import { getStockNoun } from '../jobs';
import {
  getSourcePieceNumber,
  getStockRectangle,
  hasArea,
  replayCuts,
  toMillimetreRectangle,
  toUnitRectangle,
  type ReplayedCut,
  type UnitRectangle,
} from '../replayCuts';
import type { CutOutcome, CutStep, FreedPart, LayoutSource, Workpiece } from './types';
import { createWorkpieceNamer } from './workpieceNames';

const stepsBySource = new WeakMap<LayoutSource, CutStep[]>();

/** Cached per `source` object, because every redraw of a layout reads its steps. */
export function buildCutSteps(source: LayoutSource): CutStep[] {
  const steps = stepsBySource.get(source) ?? computeCutSteps(source);
  stepsBySource.set(source, steps);
  return steps;
}

function computeCutSteps(source: LayoutSource): CutStep[] {
  const { job, stock, layout } = source;
  const nextCuts = findNextCutsOnSource(layout.cuts);
  const sameSettingCounts = countSameSettingsAhead(layout.cuts);
  const findFinalOutcome = createFinalOutcomeFinder(source);
  const nameWorkpiece = createWorkpieceNamer();
  const sourcePieceNumbers = new Set(layout.cuts.map(getSourcePieceNumber));
  const workpieces: Record<number, Workpiece> = {
    0: {
      kind: 'workpiece',
      name: `the ${getStockNoun(stock)}`,
      stripLetter: null,
      rectangle: toMillimetreRectangle(getStockRectangle(stock)),
    },
  };

  function resolveRemovedPiece({ cut, removed }: ReplayedCut, parent: Workpiece): CutOutcome {
    if (!sourcePieceNumbers.has(cut.stepNumber)) return findFinalOutcome(removed);
    workpieces[cut.stepNumber] = nameWorkpiece(parent, toMillimetreRectangle(removed));
    return workpieces[cut.stepNumber];
  }

  function resolveRemainingPiece(
    { cut, remaining }: ReplayedCut,
    parent: Workpiece,
    nextCut: Cut | undefined,
  ): CutOutcome | null {
    if (!hasArea(remaining)) return null;
    if (!nextCut) return findFinalOutcome(remaining);
    const isLastStrip =
      parent.stripLetter === null && cut.kind !== 'trim' && nextCut.edge !== cut.edge;
    if (!isLastStrip) return null;
    workpieces[0] = nameWorkpiece(parent, toMillimetreRectangle(remaining));
    return workpieces[0];
  }

  return replayCuts(job, stock, layout.cuts).cuts.map((replayedCut, index) => {
    const { cut } = replayedCut;
    const parent = workpieces[getSourcePieceNumber(cut)];
    return {
      stepNumber: cut.stepNumber,
      kind: cut.kind,
      isLinear: job.kind === 'linear',
      edge: cut.edge,
      sizeMm: cut.kind === 'trim' ? cut.remainingMm : cut.pieceMm,
      source: { ...parent, rectangle: toMillimetreRectangle(replayedCut.source) },
      kerf: toMillimetreRectangle(replayedCut.kerf),
      gives: resolveRemovedPiece(replayedCut, parent),
      leaves: resolveRemainingPiece(replayedCut, parent, nextCuts[index]),
      isSameSetting: index > 0 && sameSettingCounts[index - 1] > 0,
      sameSettingCountAhead: sameSettingCounts[index],
    };
  });
}

/** For each cut, the next cut that has the same source piece. */
function findNextCutsOnSource(cuts: Cut[]): (Cut | undefined)[] {
  const nextCuts = new Array<Cut | undefined>(cuts.length);
  const nextCutByPiece = new Map<number, Cut>();
  for (let index = cuts.length - 1; index >= 0; index--) {
    const pieceNumber = getSourcePieceNumber(cuts[index]);
    nextCuts[index] = nextCutByPiece.get(pieceNumber);
    nextCutByPiece.set(pieceNumber, cuts[index]);
  }
  return nextCuts;
}

function countSameSettingsAhead(cuts: Cut[]): number[] {
  const counts = new Array<number>(cuts.length).fill(0);
  for (let index = cuts.length - 2; index >= 0; index--) {
    if (haveSameSetting(cuts[index], cuts[index + 1])) counts[index] = counts[index + 1] + 1;
  }
  return counts;
}

function haveSameSetting(first: Cut, second: Cut): boolean {
  if (first.kind === 'trim' || second.kind === 'trim') return false;
  return first.kind === second.kind && first.pieceMm === second.pieceMm;
}

/** Returns a function that classifies a piece which no later step cuts. */
function createFinalOutcomeFinder(source: LayoutSource): (piece: UnitRectangle) => CutOutcome {
  const outcomeByCorner = new Map<string, CutOutcome>();
  const offcuts = listOffcuts(source).map(rectangle => ({ kind: 'offcut' as const, rectangle }));
  for (const outcome of [...listParts(source), ...offcuts]) {
    outcomeByCorner.set(getCornerKey(toUnitRectangle(outcome.rectangle)), outcome);
  }
  return piece => {
    const outcome = hasArea(piece) ? outcomeByCorner.get(getCornerKey(piece)) : undefined;
    return outcome ?? { kind: 'waste', rectangle: toMillimetreRectangle(piece) };
  };
}

/** Final pieces do not overlap, so the top left corner identifies one. */
function getCornerKey({ x, y }: UnitRectangle): string {
  return `${x},${y}`;
}

function listParts({ layout }: LayoutSource): FreedPart[] {
  return layout.placements.map((placement, placementIndex) => ({
    kind: 'part',
    placementIndex,
    partId: placement.partId,
    rectangle: placement,
  }));
}

export function listOffcuts({ layout, isOffcutByRemainder }: LayoutSource): Rectangle[] {
  return layout.remainders.filter((_, index) => isOffcutByRemainder[index]);
}

export function listFreedParts(step: CutStep): FreedPart[] {
  return [step.gives, step.leaves].filter(outcome => outcome?.kind === 'part');
}

/** Every placement once, in the order in which the steps free them. */
export function listPartsInCuttingOrder(source: LayoutSource): FreedPart[] {
  const steps = buildCutSteps(source);
  return steps.length === 0 ? listParts(source) : steps.flatMap(listFreedParts);
}
