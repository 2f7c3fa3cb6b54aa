import type { Job, JobPart, JobStock, UnplacedPart } from '../../../types';
import { getAppliedObjective, getStockCosts } from './costs';
import { toUnits } from './lengthUnits';
import type { Item, Problem, Stock } from './types';
import { getUsableArea } from './usableArea';

/** A size without kerf, in 1/40,000 mm, with the grain along `width`. */
interface Size {
  width: number;
  height: number;
}

interface UsableStock extends Size {
  source: JobStock;
  hasGrain: boolean;
  isTransposed: boolean;
}

interface PartGroup extends Size {
  isGrainFixed: boolean;
  quantity: number;
  partIndexes: number[];
}

const FIRST_AXIS_BY_DIRECTION = { rip: 'y', cross: 'x', best: null } as const;

function computeGreatestCommonDivisor(values: bigint[]): bigint {
  return values.reduce((divisor, value) => {
    while (value !== 0n) [divisor, value] = [value, divisor % value];
    return divisor;
  }, 0n);
}

function measureStock(job: Job, source: JobStock): UsableStock {
  const { width, height } = getUsableArea(job, source);
  const hasGrain = job.kind === 'sheet' && source.grain !== 'none';
  return hasGrain && source.grain === 'width'
    ? { source, hasGrain, isTransposed: true, width: height, height: width }
    : { source, hasGrain, isTransposed: false, width, height };
}

function measurePart(part: JobPart): Size {
  return { width: toUnits(part.lengthMm), height: toUnits(part.widthMm ?? 1) };
}

function canHold(job: Job, stock: UsableStock, size: Size, isGrainFixed: boolean): boolean {
  if (size.width <= stock.width && size.height <= stock.height) return true;
  const canRotate = job.kind === 'sheet' && !(isGrainFixed && stock.hasGrain);
  return canRotate && size.height <= stock.width && size.width <= stock.height;
}

function findUnplacedReason(
  job: Job,
  stocks: UsableStock[],
  part: JobPart,
): UnplacedPart['reason'] | null {
  if (stocks.length === 0) return 'no-stock';
  const size = measurePart(part);
  const fittingStocks = stocks.filter(stock => canHold(job, stock, size, part.grain === 'fixed'));
  if (fittingStocks.length > 0) {
    return fittingStocks.some(stock => stock.source.count !== 0) ? null : 'stock-ran-out';
  }
  return stocks.some(stock => canHold(job, stock, size, false)) ? 'grain' : 'too-large';
}

function groupParts(job: Job, stocks: UsableStock[]) {
  const hasGrain = stocks.some(stock => stock.hasGrain);
  const groupsByKey = new Map<string, PartGroup>();
  const unplaceableParts: UnplacedPart[] = [];
  job.parts.forEach((part, partIndex) => {
    const reason = findUnplacedReason(job, stocks, part);
    if (reason !== null) {
      unplaceableParts.push({ partId: part.id, quantity: part.quantity, reason });
      return;
    }
    const isGrainFixed = hasGrain && part.grain === 'fixed';
    let { width, height } = measurePart(part);
    if (job.kind === 'sheet' && !isGrainFixed && height > width) [width, height] = [height, width];
    const key = `${width} ${height} ${isGrainFixed}`;
    const group = groupsByKey.get(key) ?? {
      width,
      height,
      isGrainFixed,
      quantity: 0,
      partIndexes: [],
    };
    group.quantity += part.quantity;
    group.partIndexes.push(partIndex);
    groupsByKey.set(key, group);
  });
  // A total order on sizes makes the plan independent of the order of `job.parts`.
  const groups = [...groupsByKey.values()].sort(
    (a, b) =>
      b.width - a.width || b.height - a.height || Number(b.isGrainFixed) - Number(a.isGrainFixed),
  );
  return { groups, unplaceableParts };
}

export function buildProblem(job: Job): Problem {
  const isSheet = job.kind === 'sheet';
  const allStocks = job.stock.map(source => measureStock(job, source));
  const { groups, unplaceableParts } = groupParts(job, allStocks);
  const usableStocks = allStocks.filter(
    stock =>
      stock.source.count !== 0 &&
      groups.some(group => canHold(job, stock, group, group.isGrainFixed)),
  );

  const kerf = toUnits(job.kerfMm);
  const lengths = [...groups, ...usableStocks].flatMap(({ width, height }) =>
    isSheet ? [width, height] : [width],
  );
  const lengthScale =
    Number(computeGreatestCommonDivisor(lengths.map(length => BigInt(length + kerf)))) || 1;
  function toModelSize(size: Size) {
    const width = (size.width + kerf) / lengthScale;
    const height = isSheet ? (size.height + kerf) / lengthScale : 1;
    return { width, height, area: width * height };
  }

  const items = groups
    .map(group => ({ ...group, ...toModelSize(group) }))
    .sort((a, b) => b.area - a.area)
    .map((item, index): Item => ({ ...item, index }));

  const costs = usableStocks.map(stock => getStockCosts(job, stock.source));
  const costScale = computeGreatestCommonDivisor(costs.map(({ cost }) => cost)) || 1n;
  const tieBreakScale =
    computeGreatestCommonDivisor(costs.map(({ tieBreakCost }) => tieBreakCost)) || 1n;
  const stocks = usableStocks.map((stock, index): Stock => ({
    ...stock,
    ...toModelSize(stock),
    index,
    isOffcut: stock.source.isOffcut,
    count: stock.source.count ?? Infinity,
    exactCost: costs[index].cost / costScale,
    cost: Number(costs[index].cost / costScale),
    tieBreakCost: Number(costs[index].tieBreakCost / tieBreakScale),
  }));

  return {
    job,
    objective: getAppliedObjective(job),
    lengthScale,
    items,
    stocks,
    firstAxis: isSheet ? FIRST_AXIS_BY_DIRECTION[job.cutDirection] : null,
    maxStageCount: (isSheet ? job.maxStageCount : null) ?? Infinity,
    unplaceableParts,
  };
}
