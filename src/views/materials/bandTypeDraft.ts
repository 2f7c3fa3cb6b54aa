import type { BandType, DisplayFormat, Parsed } from '../../types';
import { toPricePerMeterMinor, toUnitPriceMinor } from '../../utils/bandPrice';
import { formatMoneyInput, parseMoney } from '../../utils/money';
import { acceptValue } from '../../utils/parsed';
import { parseDimension, parseKerf } from '../../utils/validation';
import {
  formatLengthDraft,
  parseLengthDraft,
  parseOptionalLengthDraft,
  type ParsedFields,
} from '../components';
import { parseRequiredName } from './materialDraft';

interface BandTypeDraft {
  name: string;
  thicknessMm: string;
  widthMm: string;
  pricePerMeterMinor: string;
}

function formatPriceDraft(pricePerMeterMinor: number | null, format: DisplayFormat): string {
  return formatMoneyInput(
    pricePerMeterMinor && toUnitPriceMinor(pricePerMeterMinor, format),
    format,
  );
}

/** Keeps `storedMinor` while `text` is unedited, because the text may be a rounding of it. */
function parsePriceDraft(
  text: string,
  storedMinor: number | null,
  format: DisplayFormat,
): Parsed<number | null> {
  if (text === formatPriceDraft(storedMinor, format)) {
    return acceptValue(storedMinor);
  }
  const price = parseMoney(text, format);
  return price.isValid && price.value !== null
    ? acceptValue(toPricePerMeterMinor(price.value, format))
    : price;
}

export function createBandTypeDraft(
  stored: BandType | undefined,
  format: DisplayFormat,
): BandTypeDraft {
  return {
    name: stored?.name ?? '',
    thicknessMm: formatLengthDraft(stored?.thicknessMm || null, format),
    widthMm: formatLengthDraft(stored?.widthMm, format),
    pricePerMeterMinor: formatPriceDraft(stored?.pricePerMeterMinor ?? null, format),
  };
}

export function parseBandTypeDraft(
  draft: BandTypeDraft,
  stored: BandType | undefined,
  format: DisplayFormat,
): ParsedFields<Omit<BandType, 'id'>> {
  return {
    name: parseRequiredName(draft.name),
    // A band has the same range of thickness as a kerf.
    thicknessMm:
      draft.thicknessMm.trim() === ''
        ? acceptValue(0)
        : parseLengthDraft(draft.thicknessMm, stored?.thicknessMm, format, parseKerf),
    widthMm: parseOptionalLengthDraft(draft.widthMm, stored?.widthMm, format, parseDimension),
    pricePerMeterMinor: parsePriceDraft(
      draft.pricePerMeterMinor,
      stored?.pricePerMeterMinor ?? null,
      format,
    ),
    currency: acceptValue(format.currency),
  };
}
