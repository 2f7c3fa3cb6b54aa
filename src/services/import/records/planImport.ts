import type { BandType, Material, Parsed, PartValues, Project } from '../../../types';
import { groupBy, indexById } from '../../../utils/collections';
import { getSawSize, hasSawSize, type SawSize } from '../../../utils/jobs';
import { getDefaultPartGrain } from '../../../utils/materials';
import { acceptValue, rejectValue } from '../../../utils/parsed';
import { formatInteger } from '../../../utils/text';
import { findPartLimitProblem } from '../../../utils/validation';
import type { ImportedBandType, ImportedPart, ImportedSize, InvalidRow } from '../types';
import { matchBandTypes, type BandTypeMatches } from './matchBandTypes';
import {
  getGroupKey,
  matchMaterials,
  type MaterialChoices,
  type MaterialGroup,
  type MaterialLibrary,
} from './matchMaterials';

/** The project that receives the parts, with all shared records. */
export interface ImportTarget extends MaterialLibrary {
  project: Pick<Project, 'isBandingDeducted' | 'currency'>;
  existingParts: { quantity: number }[];
  bandTypes: BandType[];
}

interface SawSizeMismatch {
  lineNumber: number;
  statedSize: ImportedSize;
  computedSize: SawSize;
}

/** What an import would add. `parts` refers to the new records by their provisional ids. */
export interface ImportPlan {
  parts: PartValues[];
  materialGroups: MaterialGroup[];
  newMaterials: Material[];
  newBandTypes: BandType[];
  /** Rows whose bands are as thick as the part. */
  invalidRows: InvalidRow[];
  /** The number of parts that are sawn smaller than their listed size. */
  deductedRowCount: number;
  sawSizeMismatches: SawSizeMismatch[];
}

/** More than this many means that a wrong column is mapped. */
const MAX_SHARED_RECORD_COUNT = 200;
const SAW_SIZE_TOLERANCE_MM = 0.11;

function listBandTypes(parts: ImportedPart[]): ImportedBandType[] {
  const bandTypes = new Set<ImportedBandType>();
  for (const part of parts) {
    for (const { bandType } of part.bands) {
      if (bandType) bandTypes.add(bandType);
    }
  }
  return Array.from(bandTypes);
}

function findRecordCountProblem(count: number, noun: string, columnName: string): string | null {
  return count > MAX_SHARED_RECORD_COUNT
    ? `This list names ${formatInteger(count)} ${noun}, and one import takes up to ${MAX_SHARED_RECORD_COUNT}. Check the ${columnName}.`
    : null;
}

function toPartValues(
  part: ImportedPart,
  material: Material,
  { bandTypeByImported }: BandTypeMatches,
): PartValues {
  return {
    name: part.name,
    materialId: material.id,
    lengthMm: part.lengthMm,
    widthMm: part.widthMm,
    quantity: part.quantity,
    grain: part.grain ?? getDefaultPartGrain(material),
    bands: part.bands.map(({ edge, bandType }) => ({
      edge,
      bandTypeId: (bandType && bandTypeByImported.get(bandType)?.id) ?? null,
    })),
  };
}

function isSameSawSize({ lengthMm, widthMm }: ImportedSize, sawSize: SawSize): boolean {
  return (
    Math.abs(lengthMm - sawSize.sawLengthMm) <= SAW_SIZE_TOLERANCE_MM &&
    (widthMm === null || Math.abs(widthMm - (sawSize.sawWidthMm ?? 0)) <= SAW_SIZE_TOLERANCE_MM)
  );
}

/** Matches materials and band types, or says which limit the import would pass. Stores nothing. */
export function planImport(
  importedParts: ImportedPart[],
  target: ImportTarget,
  choices: MaterialChoices = {},
): Parsed<ImportPlan> {
  const partsByKey = groupBy(importedParts, getGroupKey);
  const importedBandTypes = listBandTypes(importedParts);
  const problem =
    findPartLimitProblem([...target.existingParts, ...importedParts]) ??
    findRecordCountProblem(partsByKey.size, 'materials', 'Material and Thickness columns') ??
    findRecordCountProblem(importedBandTypes.length, 'band types', 'Band columns');
  if (problem !== null) {
    return rejectValue(problem);
  }
  const materialGroups = matchMaterials(partsByKey, target, choices);
  const materialByKey = Object.fromEntries(
    materialGroups.map(group => [group.key, group.material]),
  );
  const bandMatches = matchBandTypes(importedBandTypes, target.bandTypes, target.project.currency);
  const bandTypesById = indexById([...target.bandTypes, ...bandMatches.newBandTypes]);
  const newGroups = materialGroups.filter(group => group.isNew);
  const plan: ImportPlan = {
    parts: [],
    materialGroups,
    newMaterials: Array.from(new Set(newGroups.map(group => group.material))),
    newBandTypes: bandMatches.newBandTypes,
    invalidRows: [],
    deductedRowCount: 0,
    sawSizeMismatches: [],
  };
  for (const part of importedParts) {
    const values = toPartValues(part, materialByKey[getGroupKey(part)], bandMatches);
    const computedSize = getSawSize(values, target.project, bandTypesById);
    if (!hasSawSize(computedSize)) {
      plan.invalidRows.push({ ...part.row, problem: 'the banding is as thick as the part' });
      continue;
    }
    plan.parts.push(values);
    if (!isSameSawSize(part, computedSize)) {
      plan.deductedRowCount++;
    }
    if (part.statedSawSize && !isSameSawSize(part.statedSawSize, computedSize)) {
      const { lineNumber } = part.row;
      plan.sawSizeMismatches.push({ lineNumber, statedSize: part.statedSawSize, computedSize });
    }
  }
  return acceptValue(plan);
}
