import type { BandType, DisplayFormat } from '../../types';
import { formatMoneyInput, parseMoney } from '../../utils/money';
import { parseDimension, parseKerf } from '../../utils/validation';
import { formatLengthDraft, parseOptionalLengthDraft, type ParsedFields } from '../components';
import { parseRequiredName } from './materialDraft';

interface BandTypeDraft {
  name: string;
  thicknessMm: string;
  widthMm: string;
  pricePerMeterMinor: string;
}

/** `thicknessMm` is null for a blank field. */
type BandTypeFields = Pick<BandType, 'name' | 'widthMm' | 'pricePerMeterMinor'> & {
  thicknessMm: number | null;
};

export function createBandTypeDraft(
  stored: BandType | undefined,
  format: DisplayFormat,
): BandTypeDraft {
  return {
    name: stored?.name ?? '',
    thicknessMm: formatLengthDraft(stored?.thicknessMm || null, format),
    widthMm: formatLengthDraft(stored?.widthMm, format),
    pricePerMeterMinor: formatMoneyInput(stored?.pricePerMeterMinor ?? null, format),
  };
}

export function parseBandTypeDraft(
  draft: BandTypeDraft,
  stored: BandType | undefined,
  format: DisplayFormat,
): ParsedFields<BandTypeFields> {
  return {
    name: parseRequiredName(draft.name),
    // A band has the same range of thickness as a kerf.
    thicknessMm: parseOptionalLengthDraft(
      draft.thicknessMm,
      stored?.thicknessMm,
      format,
      parseKerf,
    ),
    widthMm: parseOptionalLengthDraft(draft.widthMm, stored?.widthMm, format, parseDimension),
    pricePerMeterMinor: parseMoney(draft.pricePerMeterMinor, format),
  };
}
