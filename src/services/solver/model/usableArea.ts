import type { Job, JobStock, Rectangle, SheetEdge } from '../../../types';
import { toUnits } from './lengthUnits';

export function getTrimUnits(job: Job, stock: JobStock, edge: SheetEdge): number {
  const hasEdge = job.kind === 'sheet' || edge === 'left' || edge === 'right';
  return hasEdge && !stock.isOffcut && job.trimmedEdges.includes(edge) ? toUnits(job.trimMm) : 0;
}

/** Returns what trimming leaves of `stock`, in 1/40,000 mm. A size may be zero or negative. */
export function getUsableArea(job: Job, stock: JobStock): Rectangle {
  const x = getTrimUnits(job, stock, 'left');
  const y = getTrimUnits(job, stock, 'top');
  return {
    x,
    y,
    width: toUnits(stock.lengthMm) - x - getTrimUnits(job, stock, 'right'),
    height: toUnits(stock.widthMm ?? 1) - y - getTrimUnits(job, stock, 'bottom'),
  };
}
