import type { Material, ProjectInput } from '../../types';
import { indexById } from '../../utils/collections';
import { findPartLimitProblem } from '../../utils/validation';
import type { ById } from '../database/types';
import type { Backup } from './backupSchema';

/** Each problem is a clause for the user, such as "two parts have the same number". */
export type BackupProblem = string | null;

export function hasDuplicates<Item>(items: Item[], getKey: (item: Item) => unknown): boolean {
  return new Set(items.map(getKey)).size < items.length;
}

function hasDuplicateIds(...lists: { id: string }[][]): boolean {
  return lists.some(list => hasDuplicates(list, item => item.id));
}

/** Whether the record's material exists, and the record has a width exactly if that is a sheet. */
function matchesMaterial(
  record: { materialId: string; widthMm: number | null },
  materialsById: ById<Material>,
): boolean {
  return materialsById[record.materialId]?.kind === (record.widthMm === null ? 'linear' : 'sheet');
}

/** Checks a project, or the snapshot of one, against the materials and band types given with it. */
export function findInputProblem(input: ProjectInput): BackupProblem {
  const { project, parts, stock } = input;
  const materialsById = indexById(input.materials);
  const bandTypesById = indexById(input.bandTypes);
  const records = [...parts, ...stock];
  const bands = parts.flatMap(part => part.bands);

  if (hasDuplicateIds(parts, stock) || hasDuplicates(parts, part => part.partNumber)) {
    return 'a part or stock item appears twice';
  }
  if (records.some(record => record.projectId !== project.id)) {
    return 'a part or stock item belongs to another project';
  }
  if (!records.every(record => matchesMaterial(record, materialsById))) {
    return 'the material of a part or stock item is missing or of the wrong kind';
  }
  if (bands.some(({ bandTypeId }) => bandTypeId !== null && !(bandTypeId in bandTypesById))) {
    return 'the band type of a part is missing';
  }
  if (parts.some(part => hasDuplicates(part.bands, band => band.edge))) {
    return 'an edge of a part is banded twice';
  }
  if (parts.some(part => part.partNumber >= project.nextPartNumber)) {
    return 'a part has a number that the project has not issued';
  }
  if (parts.some((part, index) => index > 0 && part.sortIndex <= parts[index - 1].sortIndex)) {
    return 'the parts are out of order';
  }
  return findPartLimitProblem(parts) && 'there are more parts than a project holds';
}

/** Checks the records that projects share. */
export function findCatalogProblem(backup: Backup): BackupProblem {
  const { materials, bandTypes, offcuts } = backup;
  const projects = backup.projects.map(({ project }) => project);
  const materialsById = indexById(materials);
  const offcutsById = indexById(offcuts);
  const offcutStock = backup.projects.flatMap(({ stock }) =>
    stock.filter(item => item.offcutId !== null),
  );

  if (hasDuplicateIds(projects, materials, bandTypes, offcuts)) {
    return 'a project, material, band type or offcut appears twice';
  }
  if (!offcuts.every(offcut => matchesMaterial(offcut, materialsById))) {
    return 'the material of an offcut is missing or of the wrong kind';
  }
  if (hasDuplicates(offcutStock, item => item.offcutId)) {
    return 'an offcut is listed as stock twice';
  }
  const isReserved = offcutStock.every(
    ({ offcutId, projectId }) => offcutsById[offcutId ?? '']?.reservedByProjectId === projectId,
  );
  return isReserved ? null : 'an offcut that is listed as stock is missing from the rack';
}
