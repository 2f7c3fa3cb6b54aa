import type {
  Job,
  JobPart,
  JobStock,
  Material,
  MaterialJob,
  Project,
  ProjectInput,
  StockItem,
} from '../../types';
import { groupBy, indexById } from '../collections';
import { SHEET_EDGES } from '../edges';
import { getSawSize, hasSawSize } from './sawSize';

/** Settings that cannot affect a layout of `material` get a constant value. */
function getJobSettings(project: Project, material: Material): Omit<Job, 'parts' | 'stock'> {
  const kerfMm = material.kerfMm ?? project.kerfMm;
  if (material.kind === 'linear') {
    return {
      kind: 'linear',
      kerfMm,
      trimMm: material.trimMm ?? project.endTrimMm,
      trimmedEdges: ['left', 'right'],
      cutDirection: 'best',
      maxStageCount: null,
      objective: project.objective,
    };
  }
  const trimMm = project.trimmedEdges.length > 0 ? (material.trimMm ?? project.edgeTrimMm) : 0;
  return {
    kind: 'sheet',
    kerfMm,
    trimMm,
    trimmedEdges: SHEET_EDGES.filter(edge => trimMm > 0 && project.trimmedEdges.includes(edge)),
    cutDirection: project.cutDirection,
    maxStageCount: project.maxStageCount,
    objective: project.objective,
  };
}

/** With one size of new stock there is no choice for a price to affect, so it is left out. */
function toJobStock(items: StockItem[]): JobStock[] {
  const hasChoice = items.filter(item => item.offcutId === null).length > 1;
  return items.map(({ id, lengthMm, widthMm, grain, count, priceMinor, offcutId }) => ({
    id,
    lengthMm,
    widthMm,
    grain,
    count,
    priceMinor: hasChoice ? priceMinor : null,
    isOffcut: offcutId !== null,
  }));
}

function compareStock(first: JobStock, second: JobStock): number {
  return (
    second.lengthMm - first.lengthMm ||
    (second.widthMm ?? 0) - (first.widthMm ?? 0) ||
    (first.id < second.id ? -1 : 1)
  );
}

/**
 * Returns one job per material that has parts. Jobs and parts are ordered by part number and stock
 * by size, so reordering or renaming records gives equal jobs. Parts with no saw size are omitted.
 */
export function buildJobs(input: ProjectInput): MaterialJob[] {
  const materialsById = indexById(input.materials);
  const bandTypesById = indexById(input.bandTypes);
  const stockByMaterialId = groupBy(input.stock, item => item.materialId);
  const sortedParts = [...input.parts].sort((a, b) => a.partNumber - b.partNumber);

  return [...groupBy(sortedParts, part => part.materialId)].map(([materialId, materialParts]) => {
    const parts: JobPart[] = [];
    for (const part of materialParts) {
      const size = getSawSize(part, input.project, bandTypesById);
      if (hasSawSize(size)) {
        parts.push({
          id: part.id,
          lengthMm: size.sawLengthMm,
          widthMm: size.sawWidthMm,
          quantity: part.quantity,
          grain: part.grain,
        });
      }
    }
    const stock = toJobStock(stockByMaterialId.get(materialId) ?? []).sort(compareStock);
    const settings = getJobSettings(input.project, materialsById[materialId]);
    return { materialId, job: { ...settings, stock, parts } };
  });
}

/** Compares two jobs from `buildJobs`, which writes their fields in one order. */
export function isSameJob(first: Job, second: Job): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
