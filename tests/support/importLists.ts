import {
  planImport,
  proposeMapping,
  readPartList,
  readTable,
  type ImportTarget,
  type Mapping,
  type MaterialChoices,
} from '../../src/services/import';
import type { LengthUnit } from '../../src/utils/length';
import { buildProject } from './builders/records';
import { unwrapValue } from './unwrapValue';

/** Reads `text` with the proposed mapping, changed by `changes`. */
export function readList(text: string, unit: LengthUnit = 'mm', changes: Partial<Mapping> = {}) {
  const table = unwrapValue(readTable(text));
  return readPartList(table, { ...proposeMapping(table, unit), ...changes });
}

export function buildImportTarget(overrides: Partial<ImportTarget> = {}): ImportTarget {
  return {
    project: buildProject(),
    existingParts: [],
    materials: [],
    usedMaterialIds: [],
    bandTypes: [],
    ...overrides,
  };
}

export function planList(text: string, target?: Partial<ImportTarget>, choices?: MaterialChoices) {
  return unwrapValue(planImport(readList(text).parts, buildImportTarget(target), choices));
}
