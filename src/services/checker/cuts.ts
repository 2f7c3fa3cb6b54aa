import type { SplitCut } from '../../types';
import { toLengthUnits } from '../../utils/length';
import { hasArea, measureFromEdge, type CutReplay } from '../../utils/replayCuts';
import { getTrimmedEdges } from './resolveLayout';
import type { ResolvedLayout, Violation } from './types';

/** The first cuts take `trimMm` off each trimmed edge once, and no other cut is a trim. */
export function checkTrimCuts({ job, stock }: ResolvedLayout, replay: CutReplay): Violation | null {
  const edges = getTrimmedEdges(job, stock);
  const trim = toLengthUnits(job.trimMm);
  const leadingCuts = replay.cuts.slice(0, edges.length);
  const isEachEdgeTrimmed = edges.every(edge =>
    leadingCuts.some(
      ({ cut, source, remaining }) =>
        cut.kind === 'trim' &&
        cut.edge === edge &&
        measureFromEdge(source, edge) - measureFromEdge(remaining, edge) === trim,
    ),
  );
  const trimCutCount = replay.cuts.filter(({ cut }) => cut.kind === 'trim').length;
  if (isEachEdgeTrimmed && trimCutCount === edges.length) return null;
  return {
    rule: 'trim-cuts',
    message: `cuts must start with one trim of ${job.trimMm} mm per edge of [${edges.join(', ')}]`,
  };
}

export function checkCutKinds(resolved: ResolvedLayout): Violation | null {
  const invalidCut = resolved.layout.cuts.find(
    cut => cut.kind !== 'trim' && cut.kind !== getCutKind(resolved, cut.edge),
  );
  if (!invalidCut) return null;
  const { stepNumber, kind, edge } = invalidCut;
  return { rule: 'cut-kind', message: `Step ${stepNumber} from edge "${edge}" is no "${kind}"` };
}

export function checkCutSizes(replay: CutReplay): Violation | null {
  const invalid = replay.cuts.find(({ cut, source, removed, remaining }) =>
    cut.kind === 'trim'
      ? !hasArea(remaining)
      : !hasArea(removed) ||
        measureFromEdge(removed, cut.edge) >= measureFromEdge(source, cut.edge),
  );
  if (!invalid) return null;
  return {
    rule: 'cut-size',
    message: `Step ${invalid.cut.stepNumber} removes nothing or the whole piece`,
  };
}

/** A part that spans the usable stock across the forced direction makes that cut impossible. */
export function checkFirstCut(resolved: ResolvedLayout): Violation | null {
  const { job, layout, placements, usable } = resolved;
  const firstCut = layout.cuts.find(cut => cut.kind !== 'trim');
  if (job.kind === 'linear' || job.cutDirection === 'best') return null;
  if (!firstCut || firstCut.kind === job.cutDirection) return null;

  const forcedEdge = getCutKind(resolved, 'top') === job.cutDirection ? 'top' : 'left';
  const usableSize = measureFromEdge(usable, forcedEdge);
  if (placements.some(placement => measureFromEdge(placement, forcedEdge) === usableSize)) {
    return null;
  }
  return {
    rule: 'first-cut',
    message: `The first cut is "${firstCut.kind}", but cutDirection is "${job.cutDirection}"`,
  };
}

/** Returns null where no cut is allowed: linear stock is never cut along its length. */
function getCutKind(
  { job, stock }: ResolvedLayout,
  edge: SplitCut['edge'],
): SplitCut['kind'] | null {
  if (job.kind === 'linear') return edge === 'left' ? 'cross' : null;
  const ripEdge = stock.grain === 'width' ? 'left' : 'top';
  return edge === ripEdge ? 'rip' : 'cross';
}
