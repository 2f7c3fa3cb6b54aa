import type { BandType, Part, Project } from '../../types';
import { groupBy, sumBy } from '../collections';
import { MM_PER_UNIT, toLengthUnits, toMillimetres } from '../length';
import type { BandingTotal } from './types';

function getCostMinor(
  bandType: BandType | null,
  lengthMm: number,
  currency: string,
): number | null {
  if (bandType === null || bandType.pricePerMeterMinor === null || bandType.currency !== currency) {
    return null;
  }
  return Math.round((bandType.pricePerMeterMinor * lengthMm) / MM_PER_UNIT.m);
}

/** Totals the banded edges of `parts` per band type, at finished size plus the allowance. */
export function getBandingTotals(
  parts: Part[],
  project: Project,
  bandTypesById: Record<string, BandType>,
): BandingTotal[] {
  const allowanceUnits = toLengthUnits(project.bandingAllowanceMm);
  const edges = parts.flatMap(({ bands, quantity, lengthMm, widthMm }) =>
    widthMm === null
      ? []
      : bands.map(({ edge, bandTypeId }) => ({
          bandTypeId,
          quantity,
          lengthUnits: toLengthUnits(edge === 'L1' || edge === 'L2' ? lengthMm : widthMm),
        })),
  );

  return [...groupBy(edges, edge => edge.bandTypeId)].map(([bandTypeId, typeEdges]) => {
    const bandType = bandTypeId === null ? null : bandTypesById[bandTypeId];
    const lengthMm = toMillimetres(
      sumBy(typeEdges, edge => edge.quantity * (edge.lengthUnits + allowanceUnits)),
    );
    return {
      bandType,
      lengthMm,
      edgeCount: sumBy(typeEdges, edge => edge.quantity),
      costMinor: getCostMinor(bandType, lengthMm, project.currency),
    };
  });
}
