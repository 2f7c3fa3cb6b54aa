import type { LengthFormat, Material } from '../../../types';
import { acceptValue } from '../../../utils/parsed';
import type { StockSize } from '../../../utils/stockSizes';
import { parseDimension } from '../../../utils/validation';
import { formatLengthDraft, parseLengthDraft, type ParsedFields } from './draftFields';

export interface SizeDraft {
  lengthMm: string;
  widthMm: string;
}

export function createSizeDraft(size: StockSize | undefined, format: LengthFormat): SizeDraft {
  return {
    lengthMm: formatLengthDraft(size?.lengthMm, format),
    widthMm: formatLengthDraft(size?.widthMm, format),
  };
}

/** The width of a linear `material` is null, whatever its hidden field holds. */
export function parseSizeDraft(
  draft: SizeDraft,
  stored: StockSize | undefined,
  material: Material | undefined,
  format: LengthFormat,
): ParsedFields<StockSize> {
  return {
    lengthMm: parseLengthDraft(draft.lengthMm, stored?.lengthMm, format, parseDimension),
    widthMm:
      material?.kind === 'linear'
        ? acceptValue(null)
        : parseLengthDraft(draft.widthMm, stored?.widthMm, format, parseDimension),
  };
}
