import type { BandTypeCache } from './readRowBands';
import type { RowFormat } from './rowFormat';

/** Shared by the rows of one table. `warnings` collects the assumptions that were made. */
export interface ReadContext {
  format: RowFormat;
  bandTypeCache: BandTypeCache;
  warnings: Set<string>;
  /** The heading above the current row, if that names a material. */
  headingMaterial: string | null;
  /** The material cell that a ditto mark repeats. */
  previousMaterial: string;
}
