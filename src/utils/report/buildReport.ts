import type { MinimumOffcutSize, ProjectInput, Result } from '../../types';
import { groupBy, indexById, sumBy } from '../collections';
import { computeInputHash, getSawSize } from '../jobs';
import { getBandingTotals } from './banding';
import { buildReportLayouts } from './layouts';
import { buildMaterialReport } from './materialReport';
import type { Report } from './types';

/** Joins `result` with `liveInput` while it is current, and with its own snapshot afterwards. */
export function buildReport(
  result: Result,
  liveInput: ProjectInput,
  minimumOffcutSize: MinimumOffcutSize,
): Report {
  const isCurrent = computeInputHash(liveInput) === result.inputHash;
  const input = isCurrent ? liveInput : result.snapshot;
  const { project } = input;
  const materialsById = indexById(input.materials);
  const bandTypesById = indexById(input.bandTypes);
  const parts = input.parts.map(part => ({ ...part, ...getSawSize(part, project, bandTypesById) }));
  const layouts = buildReportLayouts(result, input, minimumOffcutSize);

  const partsByMaterialId = groupBy(parts, part => part.materialId);
  const layoutsByMaterialId = groupBy(layouts, layout => layout.material.id);
  const materials = result.materialPlans.map(materialPlan => {
    const materialParts = partsByMaterialId.get(materialPlan.materialId) ?? [];
    return buildMaterialReport(materialPlan, {
      material: materialsById[materialPlan.materialId],
      parts: materialParts,
      layouts: layoutsByMaterialId.get(materialPlan.materialId) ?? [],
      banding: getBandingTotals(materialParts, project, bandTypesById),
    });
  });

  return {
    resultId: result.id,
    isCurrent,
    project,
    parts,
    partsById: indexById(parts),
    bandTypesById,
    materials,
    layouts,
    recuts: result.recuts,
    banding: getBandingTotals(parts, project, bandTypesById),
  };
}

export function countUnplacedParts(report: Report): number {
  const unplacedParts = report.materials.flatMap(material => material.unplacedParts);
  return sumBy(unplacedParts, part => part.quantity);
}
