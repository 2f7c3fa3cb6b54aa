import type { BandEdge, PartGrain } from '../../types';
import type { DecimalSeparator } from '../../utils/decimal';
import type { LengthUnit } from '../../utils/length';

export type Delimiter = '\t' | ';' | ',' | '|';

/** A row with at least one non-empty cell. Cells are trimmed. */
export interface Row {
  /** The physical line on which the row starts, counted from 1. */
  lineNumber: number;
  cells: string[];
}

export interface Table {
  delimiter: Delimiter;
  rows: Row[];
}

export type ColumnField =
  | 'name'
  | 'length'
  | 'width'
  | 'size'
  | 'quantity'
  | 'material'
  | 'thickness'
  | 'variant'
  | 'section'
  | 'grain'
  | 'rotation'
  | `band${BandEdge}`
  | 'bandLength'
  | 'bandWidth'
  | 'banding'
  | 'bandType'
  | 'sawLength'
  | 'sawWidth'
  | 'unit'
  | 'enabled';

/** The column index of each mapped field. */
export type ColumnIndexes = Partial<Record<ColumnField, number>>;

/** How a table is read. The importer proposes it, and the user may change every property. */
export interface Mapping {
  /** An index into `Table.rows`. Rows above the header are skipped. */
  headerIndex: number | null;
  columns: ColumnIndexes;
  /** Applies where neither the cell nor its header states a unit. */
  unit: LengthUnit;
  /** Null to infer it from the size cells. */
  decimalSeparator: DecimalSeparator | null;
  /** Reads the saw size columns in place of the finished ones. */
  prefersSawSizes: boolean;
}

export interface ImportedBandType {
  name: string;
  /** Null when the file does not state it. */
  thicknessMm: number | null;
  widthMm: number | null;
}

export interface ImportedBand {
  edge: BandEdge;
  bandType: ImportedBandType | null;
}

export interface ImportedSize {
  lengthMm: number;
  widthMm: number | null;
}

/** A valid row. Null stands for a value that the file does not state. */
export interface ImportedPart extends ImportedSize {
  row: Row;
  name: string;
  quantity: number;
  materialName: string | null;
  thicknessMm: number | null;
  grain: PartGrain | null;
  bands: ImportedBand[];
  /** The saw size that the file gives beside the finished size. */
  statedSawSize: ImportedSize | null;
}

export interface InvalidRow extends Row {
  /** Worded for the user, to follow "Row 4: ". */
  problem: string;
}

export interface PartList {
  parts: ImportedPart[];
  invalidRows: InvalidRow[];
  /** Sentences about assumptions that the user should check. */
  warnings: string[];
  /** Whether some size has two readings that only a choice of decimal separator can settle. */
  hasAmbiguousNumbers: boolean;
}
