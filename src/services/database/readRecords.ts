import { indexById } from '../../utils/collections';
import { createBlockingSlicer } from '../TimeSlicer';
import type { SqlConnection } from '../types';
import { computeChecksum } from './computeChecksum';
import { EMPTY_OVERVIEW } from './emptyRecords';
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
import type { Catalog, ProjectOverview, StoredContent } from './types';

/** An overview is derived data, so a damaged or missing one is derived again. */
function parseOverview(json = ''): ProjectOverview {
  try {
    return JSON.parse(json);
  } catch {
    return { ...EMPTY_OVERVIEW, needsRefresh: true };
  }
}

export async function readCatalog(connection: SqlConnection): Promise<Catalog> {
  const [projects, overviewRows, materials, bandTypes, offcuts] = await Promise.all([
    projectRepository.readRows(connection),
    overviewRepository.readRows(connection),
    materialRepository.readRows(connection),
    bandTypeRepository.readRows(connection),
    offcutRepository.readRows(connection),
  ]);
  const overviewJsonById = new Map(overviewRows.map(row => [row.projectId, row.json]));
  return {
    projects: indexById(projects),
    overviews: Object.fromEntries(
      projects.map(({ id }) => [id, parseOverview(overviewJsonById.get(id))]),
    ),
    materials: indexById(materials),
    bandTypes: indexById(bandTypes),
    offcuts: indexById(offcuts),
  };
}

export async function readContent(
  connection: SqlConnection,
  projectId: string,
): Promise<StoredContent> {
  const [parts, stockRows, [resultRow], progressRows] = await Promise.all([
    partRepository.readRows(connection, projectId),
    stockRepository.readRows(connection, projectId),
    resultRepository.readRows(connection, projectId),
    cutProgressRepository.readRows(connection, projectId),
  ]);
  const isResultDamaged =
    resultRow !== undefined &&
    (await computeChecksum(resultRow.json, createBlockingSlicer())) !== resultRow.checksum;
  return {
    parts,
    stock: stockRows.map(({ sortIndex: _sortIndex, ...stockItem }) => stockItem),
    result: resultRow && !isResultDamaged ? JSON.parse(resultRow.json) : null,
    cutProgress: progressRows.map(({ projectId: _projectId, ...progress }) => progress),
    isResultDamaged,
  };
}
