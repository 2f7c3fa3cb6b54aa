import type { OffcutValues } from '../../store/offcuts/offcutThunks';
import type { LengthFormat, Material, StockGrain } from '../../types';
import { getDefaultStockGrain } from '../../utils/materials';
import { acceptValue } from '../../utils/parsed';
import { createSizeDraft, parseSizeDraft, type ParsedFields, type SizeDraft } from '../components';

import { parseMaterialChoice } from '../materials/materialDraft';

/** The fields that the stock form and the offcut form share. */
interface PieceDraft extends SizeDraft {
  materialId: string;
  grain: StockGrain;
}

export function createPieceDraft(
  stored: OffcutValues | undefined,
  material: Material | undefined,
  format: LengthFormat,
): PieceDraft {
  return {
    ...createSizeDraft(stored, format),
    materialId: material?.id ?? '',
    grain: stored?.grain ?? (material ? getDefaultStockGrain(material) : 'length'),
  };
}

export function parsePieceDraft(
  draft: PieceDraft,
  stored: OffcutValues | undefined,
  material: Material | undefined,
  format: LengthFormat,
): ParsedFields<OffcutValues> {
  return {
    materialId: parseMaterialChoice(material),
    ...parseSizeDraft(draft, stored, material, format),
    grain: acceptValue(material?.kind === 'linear' ? 'none' : draft.grain),
  };
}
