import {
  planImport,
  proposeMapping,
  readPartList,
  readTable,
  type ImportTarget,
  type Mapping,
  type MaterialChoices,
} from '../../src/services/import';
import type { Parsed } from '../../src/types';
import type { LengthUnit } from '../../src/utils/length';
import { buildProject } from './builders/records';

export function getValue<Value>(parsed: Parsed<Value>): Value {
  if (!parsed.isValid) throw new Error(`Expected a valid value, got: ${parsed.problem}`);
  return parsed.value;
}

/** Reads `text` with the proposed mapping, changed by `changes`. */
export function readList(text: string, unit: LengthUnit = 'mm', changes: Partial<Mapping> = {}) {
  const table = getValue(readTable(text));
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
  return getValue(planImport(readList(text).parts, buildImportTarget(target), choices));
}
