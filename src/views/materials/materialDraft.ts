import type { LengthFormat, Material, MaterialKind, Parsed } from '../../types';
import { isSameMaterial, type MaterialValues } from '../../utils/materials';
import { acceptValue, rejectValue } from '../../utils/parsed';
import { parseDimension, parseKerf, parseName, parseTrim } from '../../utils/validation';
import {
  formatLengthDraft,
  parseOptionalLengthDraft,
  type ParsedFields,
} from '../components/form/draftFields';

export interface MaterialDraft {
  name: string;
  kind: MaterialKind;
  thicknessMm: string;
  hasGrain: boolean;
  kerfMm: string;
  trimMm: string;
}

export const KIND_LABELS: Record<MaterialKind, string> = { sheet: 'Sheets', linear: 'Lengths' };

export function parseRequiredName(text: string): Parsed<string> {
  return text.trim() === '' ? rejectValue('Enter a name') : parseName(text);
}

export function parseMaterialChoice(material: Material | undefined): Parsed<string> {
  return material ? acceptValue(material.id) : rejectValue('Choose a material');
}

export function createMaterialDraft(
  material: Material | undefined,
  format: LengthFormat,
): MaterialDraft {
  return {
    name: material?.name ?? '',
    kind: material?.kind ?? 'sheet',
    thicknessMm: formatLengthDraft(material?.thicknessMm, format),
    hasGrain: material?.hasGrain ?? true,
    kerfMm: formatLengthDraft(material?.kerfMm, format),
    trimMm: formatLengthDraft(material?.trimMm, format),
  };
}

export function parseMaterialDraft(
  draft: MaterialDraft,
  stored: Material | undefined,
  materials: Material[],
  format: LengthFormat,
): ParsedFields<MaterialValues> {
  const name = parseRequiredName(draft.name);
  const thicknessMm = parseOptionalLengthDraft(
    draft.thicknessMm,
    stored?.thicknessMm,
    format,
    parseDimension,
  );
  const isDuplicate =
    name.isValid &&
    thicknessMm.isValid &&
    materials.some(
      other =>
        other.id !== stored?.id &&
        other.kind === draft.kind &&
        isSameMaterial(other, { name: name.value, thicknessMm: thicknessMm.value }),
    );
  return {
    name: isDuplicate ? rejectValue('You already have this material in this thickness') : name,
    kind: acceptValue(draft.kind),
    thicknessMm,
    hasGrain: acceptValue(draft.kind === 'sheet' && draft.hasGrain),
    kerfMm: parseOptionalLengthDraft(draft.kerfMm, stored?.kerfMm, format, parseKerf),
    trimMm: parseOptionalLengthDraft(draft.trimMm, stored?.trimMm, format, parseTrim),
  };
}
