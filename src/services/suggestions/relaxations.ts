import type { Job, LengthFormat, ProjectInput } from '../../types';
import { MM_PER_UNIT, toLengthUnits, toMillimetres } from '../../utils/length';
import { getStockArea } from '../../utils/report';
import type { Relaxation } from './types';

const MAX_GRAIN_TRIAL_COUNT = 4;

export function applyRelaxation(input: ProjectInput, relaxation: Relaxation): ProjectInput {
  if (relaxation.kind !== 'grain') {
    return { ...input, project: { ...input.project, ...relaxation.changes } };
  }
  const parts = input.parts.map(part =>
    part.id === relaxation.partId ? { ...part, grain: 'free' as const } : part,
  );
  return { ...input, parts };
}

/** Lists every trim below `job.trimMm` in whole millimetres or sixteenths, ascending from 0. */
export function listTrimRelaxations(job: Job, units: LengthFormat['units']): Relaxation[] {
  const stepUnits = toLengthUnits(units === 'mm' ? 1 : MM_PER_UNIT.in / 16);
  const stepCount = Math.ceil(toLengthUnits(job.trimMm) / stepUnits);
  return Array.from({ length: stepCount }, (_, index): Relaxation => {
    const trimMm = toMillimetres(index * stepUnits);
    return job.kind === 'sheet'
      ? { kind: 'edge-trim', changes: { edgeTrimMm: trimMm } }
      : { kind: 'end-trim', changes: { endTrimMm: trimMm } };
  });
}

/** Lists the relaxations of the trimmed edges, the first cut and the stage limit that apply. */
export function listSettingRelaxations(job: Job): Relaxation[] {
  const relaxations: Relaxation[] = [];
  const referenceEdges = job.trimmedEdges.filter(edge => edge === 'top' || edge === 'left');
  const hasOtherEdges = referenceEdges.length < job.trimmedEdges.length;
  if (job.kind === 'sheet' && referenceEdges.length > 0 && hasOtherEdges) {
    relaxations.push({ kind: 'trimmed-edges', changes: { trimmedEdges: referenceEdges } });
  }
  if (job.cutDirection !== 'best') {
    relaxations.push({ kind: 'first-cut', changes: { cutDirection: 'best' } });
  }
  if (job.maxStageCount !== null) {
    relaxations.push({ kind: 'stage-limit', changes: { maxStageCount: null } });
  }
  return relaxations;
}

/** Lists the fixed-grain parts that are most worth setting free: those with the most area. */
export function listGrainRelaxations(job: Job): Relaxation[] {
  if (job.kind === 'linear' || job.stock.every(stock => stock.grain === 'none')) {
    return [];
  }
  return job.parts
    .filter(part => part.grain === 'fixed' && part.lengthMm !== part.widthMm)
    .sort((a, b) => b.quantity * getStockArea(b) - a.quantity * getStockArea(a))
    .slice(0, MAX_GRAIN_TRIAL_COUNT)
    .map(part => ({ kind: 'grain', partId: part.id }));
}
