import type { BandType } from '../../../types';
import type { ImportedBandType } from '../types';

export interface BandTypeMatches {
  bandTypeByImported: Map<ImportedBandType, BandType>;
  /** These have provisional ids. */
  newBandTypes: BandType[];
}

function isSameBandType(bandType: BandType, imported: ImportedBandType): boolean {
  return (
    bandType.name.toLowerCase() === imported.name.toLowerCase() &&
    bandType.thicknessMm === (imported.thicknessMm ?? 0) &&
    bandType.widthMm === imported.widthMm
  );
}

/** A size that the list leaves out matches any, as long as only one band type fits. */
function findBandType(imported: ImportedBandType, bandTypes: BandType[]): BandType | undefined {
  const candidates = bandTypes.filter(bandType =>
    isSameBandType(bandType, {
      name: imported.name,
      thicknessMm: imported.thicknessMm ?? bandType.thicknessMm,
      widthMm: imported.widthMm ?? bandType.widthMm,
    }),
  );
  return candidates.length === 1
    ? candidates[0]
    : candidates.find(bandType => isSameBandType(bandType, imported));
}

/** Matches by name, thickness and width. */
export function matchBandTypes(
  importedTypes: ImportedBandType[],
  bandTypes: BandType[],
  currency: string,
): BandTypeMatches {
  const bandTypeByImported = new Map<ImportedBandType, BandType>();
  const newBandTypes: BandType[] = [];
  for (const imported of importedTypes) {
    let bandType =
      findBandType(imported, bandTypes) ??
      newBandTypes.find(draft => isSameBandType(draft, imported));
    if (!bandType) {
      bandType = {
        ...imported,
        id: `new-band-type-${newBandTypes.length}`,
        thicknessMm: imported.thicknessMm ?? 0,
        pricePerMeterMinor: null,
        currency,
      };
      newBandTypes.push(bandType);
    }
    bandTypeByImported.set(imported, bandType);
  }
  return { bandTypeByImported, newBandTypes };
}
