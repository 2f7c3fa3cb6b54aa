import type { Job, JobPart, JobStock, LengthFormat, Part } from '../../types';
import { sumBy } from '../collections';
import { formatLength, formatSize } from '../length';
import { formatCount } from '../text';
import { canFit, getUsableSize, type PartProblem } from './fit';
import type { SawSize } from './sawSize';
import { getStockNoun, STOCK_NOUNS } from './stockNouns';

/** Returns the stock that `part` overhangs by the least, which is the one worth naming. */
function findClosestStock(part: JobPart, job: Job): JobStock {
  function getOverhangMm(stock: JobStock): number {
    const usable = getUsableSize(stock, job);
    return Math.max(part.lengthMm - usable.lengthMm, (part.widthMm ?? 0) - (usable.widthMm ?? 0));
  }
  return job.stock.reduce((best, stock) =>
    getOverhangMm(stock) < getOverhangMm(best) ? stock : best,
  );
}

function describeTooLarge(part: JobPart, job: Job, format: LengthFormat): string {
  const stock = findClosestStock(part, job);
  const usable = getUsableSize(stock, job);
  const partSize = formatSize(part.lengthMm, part.widthMm, format);
  const stockSize = formatSize(stock.lengthMm, stock.widthMm, format);
  const opening = `It is ${partSize}, and the ${stockSize} ${getStockNoun(stock)}`;
  if (usable.lengthMm === stock.lengthMm && usable.widthMm === stock.widthMm) {
    return `${opening} is too ${job.kind === 'sheet' ? 'small' : 'short'}.`;
  }
  const usableSize =
    usable.lengthMm === 0 || usable.widthMm === 0
      ? 'nothing'
      : formatSize(usable.lengthMm, usable.widthMm, format);
  return `${opening} leaves ${usableSize} after ${formatLength(job.trimMm, format)} of trim.`;
}

function describeGrainConflict(part: JobPart, job: Job, format: LengthFormat): string {
  const stock =
    job.stock.find(item => canFit({ ...part, grain: 'free' }, item, job)) ?? job.stock[0];
  const { lengthMm, widthMm } = getUsableSize(stock, job);
  const usableSize =
    stock.grain === 'width'
      ? formatSize(widthMm ?? 0, lengthMm, format)
      : formatSize(lengthMm, widthMm, format);
  const partSize = formatSize(part.lengthMm, part.widthMm, format);
  return `It is ${partSize}, and with the grain there is room for ${usableSize}. It fits if it may rotate.`;
}

function describeShortage(part: JobPart, job: Job): string {
  const suitableStock = job.stock.filter(stock => canFit(part, stock, job));
  const count = sumBy(suitableStock, stock => stock.count ?? 0);
  const available = formatCount(count, STOCK_NOUNS[job.kind]);
  return `Stock ran out. The ${available} that could hold it ${count === 1 ? 'is' : 'are'} full.`;
}

/** Explains to the user, with the sizes concerned, why `part` is not in the plan for `job`. */
export function describeUnplacedPart(
  reason: PartProblem,
  part: Part & SawSize,
  job: Job,
  format: LengthFormat,
): string {
  const jobPart: JobPart = { ...part, lengthMm: part.sawLengthMm, widthMm: part.sawWidthMm };
  switch (reason) {
    case 'too-large':
      return describeTooLarge(jobPart, job, format);
    case 'grain':
      return describeGrainConflict(jobPart, job, format);
    case 'stock-ran-out':
      return describeShortage(jobPart, job);
    case 'no-stock':
      return 'There is no stock of this material.';
    case 'banding-too-thick':
      return `Its edge banding takes up all of ${formatSize(part.lengthMm, part.widthMm, format)}, which leaves nothing to saw.`;
  }
}
