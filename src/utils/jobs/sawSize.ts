import type { BandEdge, BandType, Part, Project } from '../../types';
import { sumBy } from '../collections';
import { toLengthUnits, toMillimetres } from '../length';

export interface SawSize {
  sawLengthMm: number;
  sawWidthMm: number | null;
}

/**
 * Returns the size to cut so that the banded part has its finished size. A dimension is zero or
 * negative when the bands are as thick as the part; see `hasSawSize`.
 */
export function getSawSize(
  part: Pick<Part, 'lengthMm' | 'widthMm' | 'bands'>,
  project: Pick<Project, 'isBandingDeducted'>,
  bandTypesById: Record<string, BandType>,
): SawSize {
  if (!project.isBandingDeducted || part.widthMm === null || part.bands.length === 0) {
    return { sawLengthMm: part.lengthMm, sawWidthMm: part.widthMm };
  }

  function deductBands(finishedMm: number, edges: BandEdge[]): number {
    const thicknessUnits = sumBy(part.bands, ({ edge, bandTypeId }) =>
      bandTypeId !== null && edges.includes(edge)
        ? toLengthUnits(bandTypesById[bandTypeId].thicknessMm)
        : 0,
    );
    return toMillimetres(toLengthUnits(finishedMm) - thicknessUnits);
  }

  // A band on a short edge adds to the length, and a band on a long edge adds to the width.
  return {
    sawLengthMm: deductBands(part.lengthMm, ['W1', 'W2']),
    sawWidthMm: deductBands(part.widthMm, ['L1', 'L2']),
  };
}

/** False when the banding deduction leaves nothing to cut. */
export function hasSawSize({ sawLengthMm, sawWidthMm }: SawSize): boolean {
  return sawLengthMm > 0 && (sawWidthMm === null || sawWidthMm > 0);
}

/** Whether the banding deduction makes the saw size differ from the finished size. */
export function hasDistinctSawSize(part: Pick<Part, 'lengthMm' | 'widthMm'> & SawSize): boolean {
  return part.sawLengthMm !== part.lengthMm || part.sawWidthMm !== part.widthMm;
}
