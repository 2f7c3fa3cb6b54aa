import type { CutProgress, Result, StockItem } from '../../types';
import type { SqlStatement } from '../types';
import { computeChecksum } from './computeChecksum';
import { EMPTY_CONTENT } from './emptyRecords';
import {
  bandTypeRepository,
  cutProgressRepository,
  materialRepository,
  offcutRepository,
  overviewRepository,
  partRepository,
  projectRepository,
  resultRepository,
  stockRepository,
} from './repositories';
import type { Repository } from './repository';
import type { ById, ProjectContent, Records } from './types';

function listTableChanges<Row>(
  repository: Repository<Row>,
  savedRows: ById<Row>,
  rows: ById<Row>,
): SqlStatement[] {
  return savedRows === rows
    ? []
    : repository.listChanges(Object.values(savedRows), Object.values(rows));
}

function listOverviewChanges(saved: Records, current: Records): SqlStatement[] {
  const changedRows = Object.entries(current.overviews)
    .filter(([projectId, overview]) => overview !== saved.overviews[projectId])
    .map(([projectId, overview]) => ({ projectId, json: JSON.stringify(overview) }));
  return overviewRepository.listChanges([], changedRows);
}

/** Rewrites every remaining row: the list is short, and a cascade can leave gaps in its order. */
function listStockChanges(savedStock: StockItem[], stock: StockItem[]): SqlStatement[] {
  return stockRepository.listChanges(
    savedStock.map(stockItem => ({ ...stockItem, sortIndex: -1 })),
    stock.map((stockItem, sortIndex) => ({ ...stockItem, sortIndex })),
  );
}

/** A result is replaced but never removed, except with its project. */
function listResultChanges(savedResult: Result | null, result: Result | null): SqlStatement[] {
  if (result === null || result === savedResult) {
    return [];
  }
  const json = JSON.stringify(result);
  const row = { projectId: result.projectId, json, checksum: computeChecksum(json) };
  return resultRepository.listChanges([], [row]);
}

function listContentChanges(
  projectId: string,
  saved: ProjectContent,
  current: ProjectContent,
): SqlStatement[] {
  const toProgressRows = (cutProgress: CutProgress[]) =>
    cutProgress.map(progress => ({ ...progress, projectId }));
  return [
    saved.parts === current.parts ? [] : partRepository.listChanges(saved.parts, current.parts),
    saved.stock === current.stock ? [] : listStockChanges(saved.stock, current.stock),
    listResultChanges(saved.result, current.result),
    cutProgressRepository.listChanges(
      toProgressRows(saved.cutProgress),
      toProgressRows(current.cutProgress),
    ),
  ].flat();
}

/**
 * Returns the statements that turn `saved` into `current`, with referenced rows first. The rows
 * of a deleted project go by cascade.
 */
export function listChanges(saved: Records, current: Records): SqlStatement[] {
  return [
    listTableChanges(projectRepository, saved.projects, current.projects),
    listTableChanges(materialRepository, saved.materials, current.materials),
    listTableChanges(bandTypeRepository, saved.bandTypes, current.bandTypes),
    listTableChanges(offcutRepository, saved.offcuts, current.offcuts),
    listOverviewChanges(saved, current),
    ...Object.entries(current.contents).map(([projectId, content]) =>
      listContentChanges(projectId, saved.contents[projectId] ?? EMPTY_CONTENT, content),
    ),
  ].flat();
}
