import type { Job, JobStock, Layout, SheetEdge } from '../../types';
import { toLengthUnits } from '../../utils/length';
import { getStockRectangle, toUnitRectangle, type UnitRectangle } from '../../utils/replayCuts';
import type { ResolvedLayout } from './types';

export function getTrimmedEdges(job: Job, stock: JobStock): SheetEdge[] {
  return job.trimMm > 0 && !stock.isOffcut ? job.trimmedEdges : [];
}

/** Indexes `job` once. The returned function requires a layout whose references are valid. */
export function createLayoutResolver(job: Job): (layout: Layout) => ResolvedLayout {
  const partsById = new Map(job.parts.map(part => [part.id, part]));
  const stockById = new Map(job.stock.map(stock => [stock.id, stock]));
  return layout => {
    const stock = stockById.get(layout.stockItemId)!;
    return {
      job,
      stock,
      partsById,
      layout,
      usable: getUsableRectangle(job, stock),
      placements: layout.placements.map(toUnitRectangle),
      remainders: layout.remainders.map(toUnitRectangle),
    };
  };
}

function getUsableRectangle(job: Job, stock: JobStock): UnitRectangle {
  const trimmedEdges = getTrimmedEdges(job, stock);
  const getTrim = (edge: SheetEdge) =>
    trimmedEdges.includes(edge) ? toLengthUnits(job.trimMm) : 0;
  const { width, height } = getStockRectangle(stock);
  return {
    x: getTrim('left'),
    y: getTrim('top'),
    width: width - getTrim('left') - getTrim('right'),
    height: height - getTrim('top') - getTrim('bottom'),
  };
}
