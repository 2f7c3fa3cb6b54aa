import type { Rectangle, SheetEdge } from '../../types';
import type { ReportLayout } from '../report/types';

/** The fields of a `ReportLayout` that steps and drawings depend on. */
export type LayoutSource = Pick<ReportLayout, 'job' | 'stock' | 'layout' | 'isOffcutByRemainder'>;

/** A piece that a later step cuts. */
export interface Workpiece {
  kind: 'workpiece';
  /** Unique in the layout: "the sheet", "strip B" or "piece B2". */
  name: string;
  /** The strip that this piece is, or comes from. Null for the stock. */
  stripLetter: string | null;
  rectangle: Rectangle;
}

export interface FreedPart {
  kind: 'part';
  placementIndex: number;
  partId: string;
  rectangle: Rectangle;
}

interface FreedRemainder {
  kind: 'offcut' | 'waste';
  rectangle: Rectangle;
}

export type CutOutcome = Workpiece | FreedPart | FreedRemainder;

export interface CutStep {
  stepNumber: number;
  kind: 'trim' | 'rip' | 'cross';
  isLinear: boolean;
  /** The edge that is trimmed, or that `sizeMm` is measured from. */
  edge: SheetEdge;
  /** The size removed, or for a trim the size left. */
  sizeMm: number;
  /** The piece to pick up, as it is before this cut. */
  source: Workpiece;
  /** The material that the blade removes. Its thickness can be 0. */
  kerf: Rectangle;
  /** What comes off `source`. */
  gives: CutOutcome;
  /** What the rest of `source` becomes. Null if it keeps its name or if nothing is left. */
  leaves: CutOutcome | null;
  /** The previous step has the same kind and size. */
  isSameSetting: boolean;
  /** The number of steps directly after this one with the same kind and size. */
  sameSettingCountAhead: number;
}

export interface CutStepText {
  /** "Crosscut 562 mm off strip B": `action`, `size` and `object` joined. */
  instruction: string;
  /** "Crosscut", or "Trim the top edge, leaving". */
  action: string;
  /** "562 mm". */
  size: string;
  /** "off strip B". Empty for a trim. */
  object: string;
  /** "#2 Shelf", "strip B", "offcut 725 × 500" or "waste". */
  gives: string;
  /** Worded like `gives`. */
  leaves: string | null;
  /** "#2 Shelf · leaves offcut 725 × 500 · same setting". */
  summary: string;
}
