import type { Job, LengthFormat } from '../../types';
import { formatLength, formatLengthValue } from '../../utils/length';
import { formatStockCount, type Report } from '../../utils/report';
import { formatPartLabel } from '../../utils/text';
import type { Relaxation, Suggestion } from './types';

function describeTrim(trimMm: number, job: Job, format: LengthFormat): string {
  return trimMm === 0
    ? `Skip the ${formatLength(job.trimMm, format)} trim`
    : `Trim ${formatLength(trimMm, format)} instead of ${formatLengthValue(job.trimMm, format)}`;
}

function describeRelaxation(
  relaxation: Relaxation,
  job: Job,
  report: Report,
  format: LengthFormat,
): string {
  switch (relaxation.kind) {
    case 'edge-trim':
      return describeTrim(relaxation.changes.edgeTrimMm, job, format);
    case 'end-trim':
      return describeTrim(relaxation.changes.endTrimMm, job, format);
    case 'trimmed-edges': {
      const edges = relaxation.changes.trimmedEdges;
      return `Trim only the ${edges.join(' and ')} ${edges.length === 1 ? 'edge' : 'edges'}`;
    }
    case 'first-cut':
      return job.cutDirection === 'rip' ? 'Allow crosscuts first' : 'Allow rip cuts first';
    case 'stage-limit':
      return `Allow more than ${job.maxStageCount} cutting stages`;
    case 'grain':
      return `Let ${formatPartLabel(report.partsById[relaxation.partId])} rotate against the grain`;
  }
}

/** For example "Trim 8 mm instead of 10 and this fits on 1 sheet". */
export function describeSuggestion(
  { materialId, relaxation, newStockCount }: Suggestion,
  report: Report,
  format: LengthFormat,
): string {
  const { job } = report.materials.find(({ material }) => material.id === materialId)!;
  const stock = newStockCount === 0 ? 'your offcuts' : formatStockCount(newStockCount, job.kind);
  return `${describeRelaxation(relaxation, job, report, format)} and this fits on ${stock}`;
}
