import type { CutProgress, Result, StockItem } from '../../types';
import type { TimeSlicer } from '../TimeSlicer';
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
import { stringifyResult } from './stringifyResult';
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
async function listResultChanges(
  savedResult: Result | null,
  result: Result | null,
  slicer: TimeSlicer,
): Promise<SqlStatement[]> {
  if (result === null || result === savedResult) {
    return [];
  }
  const json = await stringifyResult(result, slicer);
  const row = { projectId: result.projectId, json, checksum: await computeChecksum(json, slicer) };
  return resultRepository.listChanges([], [row]);
}

async function listContentChanges(
  projectId: string,
  saved: ProjectContent,
  current: ProjectContent,
  slicer: TimeSlicer,
): Promise<SqlStatement[]> {
  const toProgressRows = (cutProgress: CutProgress[]) =>
    cutProgress.map(progress => ({ ...progress, projectId }));
  return [
    saved.parts === current.parts ? [] : partRepository.listChanges(saved.parts, current.parts),
    saved.stock === current.stock ? [] : listStockChanges(saved.stock, current.stock),
    await listResultChanges(saved.result, current.result, slicer),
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
export async function listChanges(
  saved: Records,
  current: Records,
  slicer: TimeSlicer,
): Promise<SqlStatement[]> {
  const statementLists = [
    listTableChanges(projectRepository, saved.projects, current.projects),
    listTableChanges(materialRepository, saved.materials, current.materials),
    listTableChanges(bandTypeRepository, saved.bandTypes, current.bandTypes),
    listTableChanges(offcutRepository, saved.offcuts, current.offcuts),
    listOverviewChanges(saved, current),
  ];
  for (const [projectId, content] of Object.entries(current.contents)) {
    const savedContent = saved.contents[projectId] ?? EMPTY_CONTENT;
    statementLists.push(await listContentChanges(projectId, savedContent, content, slicer));
  }
  return statementLists.flat();
}
