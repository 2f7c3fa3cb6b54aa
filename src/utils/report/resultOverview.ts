import type { MaterialKind, Result } from '../../types';
import { sumBy } from '../collections';
import { buildThumbnail } from '../diagram';
import type { Thumbnail } from '../diagram/types';
import { formatCount } from '../text';
import { buildReport, countUnplacedParts } from './buildReport';
import { DEFAULT_MINIMUM_OFFCUT_SIZE } from './layouts';
import type { MaterialReport } from './types';
import { formatPercent, formatStockCount } from './wording';

/** What the Projects list shows of a result. Small and JSON-safe. */
export interface ResultOverview {
  status: 'proven' | 'planned' | 'incomplete';
  /** For example "Fewest possible", "5 lengths · 91% yield" or "2 parts not placed". */
  label: string;
  thumbnail: Thumbnail | null;
}

const MATERIAL_KINDS: MaterialKind[] = ['sheet', 'linear'];

/** Returns the label that holds without condition for every material, if there is one. */
function findProvenLabel(materials: MaterialReport[]): string | null {
  if (!materials.every(({ badge }) => badge?.isProven && badge.condition === null)) {
    return null;
  }
  // A material with one stock size has the least area and cost when it has the fewest pieces.
  const labels = new Set(materials.map(({ badge }) => badge?.label));
  const hasUnprovenObjective = materials.some(({ plan }) => !plan.proof.isObjectiveProven);
  if (labels.size > 1 && !hasUnprovenObjective) {
    labels.delete('Fewest possible');
  }
  return labels.size === 1 ? ([...labels][0] ?? null) : null;
}

function describeStockUsed(materials: MaterialReport[]): string {
  const counts = MATERIAL_KINDS.flatMap(kind => {
    const count = sumBy(materials, ({ job, newStockCount }) =>
      job.kind === kind ? newStockCount : 0,
    );
    return count > 0 ? [formatStockCount(count, kind)] : [];
  });
  const stockText = counts.length > 0 ? counts.join(' · ') : 'Offcuts only';
  // Areas and lengths cannot be added, so a project with both kinds has no single yield.
  if (new Set(materials.map(({ job }) => job.kind)).size !== 1) {
    return stockText;
  }
  const partArea = sumBy(materials, material => material.partArea);
  const stockArea = sumBy(materials, material => material.stockArea);
  return `${stockText} · ${formatPercent((100 * partArea) / stockArea)} yield`;
}

export function createResultOverview(result: Result): ResultOverview {
  const report = buildReport(result, result.snapshot, DEFAULT_MINIMUM_OFFCUT_SIZE);
  const thumbnail = buildThumbnail(report.layouts, report.partsById);
  const unplacedCount = countUnplacedParts(report);
  if (unplacedCount > 0) {
    const label = `${formatCount(unplacedCount, 'part')} not placed`;
    return { status: 'incomplete', label, thumbnail };
  }
  const provenLabel = findProvenLabel(report.materials);
  return provenLabel === null
    ? { status: 'planned', label: describeStockUsed(report.materials), thumbnail }
    : { status: 'proven', label: provenLabel, thumbnail };
}
