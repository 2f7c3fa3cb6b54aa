/** The data model. Lengths are millimetres, prices are minor units, and times are ISO 8601. */

export type UnitSystem = 'mm' | 'in_frac' | 'in_dec';
export type FractionDenominator = 16 | 32;
export type MaterialKind = 'sheet' | 'linear';
export type StockGrain = 'length' | 'width' | 'none';
export type PartGrain = 'fixed' | 'free';
export type CutDirection = 'rip' | 'cross' | 'best';
export type Objective = 'area' | 'cost';
export type StageLimit = 2 | 3 | null;

/** An edge of stock that lies with its length along x. `top` and `left` are the reference edges. */
export type SheetEdge = 'top' | 'bottom' | 'left' | 'right';

/** L1 and L2 are as long as the part's length, W1 and W2 as long as its width. */
export type BandEdge = 'L1' | 'L2' | 'W1' | 'W2';

// Records that the user edits

export interface Project {
  id: string;
  name: string;
  units: UnitSystem;
  fractionDenominator: FractionDenominator;
  kerfMm: number;
  edgeTrimMm: number;
  trimmedEdges: SheetEdge[];
  endTrimMm: number;
  cutDirection: CutDirection;
  objective: Objective;
  maxStageCount: StageLimit;
  bandingAllowanceMm: number;
  /** Whether band thickness is subtracted from finished sizes to give saw sizes. */
  isBandingDeducted: boolean;
  /** ISO 4217 code of the project's stock prices. */
  currency: string;
  /** Never decreases, so the number of a deleted part is not reused. */
  nextPartNumber: number;
  createdAt: string;
  updatedAt: string;
}

export interface EdgeBand {
  edge: BandEdge;
  /** Null for an edge that is banded with no type chosen. */
  bandTypeId: string | null;
}

/** Sizes are finished sizes. `widthMm` is null exactly when the material is linear. */
export interface Part {
  id: string;
  projectId: string;
  partNumber: number;
  name: string;
  materialId: string;
  lengthMm: number;
  widthMm: number | null;
  quantity: number;
  grain: PartGrain;
  bands: EdgeBand[];
  sortIndex: number;
}

/** The fields of a part that a form or an import supplies. */
export type PartValues = Omit<Part, 'id' | 'projectId' | 'partNumber' | 'sortIndex'>;

/** Shared by all projects. */
export interface Material {
  id: string;
  name: string;
  kind: MaterialKind;
  thicknessMm: number | null;
  /** The default for new parts and stock of this material. */
  hasGrain: boolean;
  /** Overrides the project's kerf unless null. */
  kerfMm: number | null;
  /** Overrides the project's edge trim (sheet) or end trim (linear) unless null. */
  trimMm: number | null;
}

/** Shared by all projects. */
export interface BandType {
  id: string;
  name: string;
  widthMm: number | null;
  thicknessMm: number;
  /** Fractional when it was entered per foot. */
  pricePerMeterMinor: number | null;
  /** A project in another currency treats this band type as unpriced. */
  currency: string;
}

export interface StockItem {
  id: string;
  projectId: string;
  materialId: string;
  lengthMm: number;
  widthMm: number | null;
  grain: StockGrain;
  /** Null means unlimited. */
  count: number | null;
  /** Null means that no price is known, which differs from a price of zero. */
  priceMinor: number | null;
  /** The rack offcut that this item stands for. */
  offcutId: string | null;
}

export interface Offcut {
  id: string;
  materialId: string;
  lengthMm: number;
  widthMm: number | null;
  grain: StockGrain;
  sourceProjectId: string | null;
  sourceResultId: string | null;
  reservedByProjectId: string | null;
  /** A consumed offcut is off the rack. It is kept so that the save can be reversed. */
  consumedByResultId: string | null;
  createdAt: string;
}

export interface MinimumOffcutSize {
  /** A sheet remainder is an offcut if it covers `lengthMm` × `widthMm` in either orientation. */
  lengthMm: number;
  widthMm: number;
  linearLengthMm: number;
}

export interface AppSettings {
  theme: 'light' | 'dark' | 'system';
  defaultUnits: UnitSystem;
  minimumOffcutSize: MinimumOffcutSize;
}

/** A project with every record that its plan depends on. `parts` is ordered by `sortIndex`. */
export interface ProjectInput {
  project: Project;
  parts: Part[];
  stock: StockItem[];
  materials: Material[];
  bandTypes: BandType[];
}

// Solver input

/** Sizes are saw sizes. */
export interface JobPart {
  id: string;
  lengthMm: number;
  widthMm: number | null;
  quantity: number;
  grain: PartGrain;
}

export interface JobStock {
  id: string;
  lengthMm: number;
  widthMm: number | null;
  grain: StockGrain;
  count: number | null;
  priceMinor: number | null;
  /** An offcut is not trimmed, and adds nothing to the objective. */
  isOffcut: boolean;
}

/** The cutting problem of one material. */
export interface Job {
  kind: MaterialKind;
  kerfMm: number;
  /** Taken off each of `trimmedEdges`. It includes the kerf of its own cut. */
  trimMm: number;
  /** `left` and `right` in a linear job. */
  trimmedEdges: SheetEdge[];
  cutDirection: CutDirection;
  maxStageCount: StageLimit;
  objective: Objective;
  stock: JobStock[];
  parts: JobPart[];
}

// Solver output

/**
 * Millimetres from the untrimmed top left corner, with `x` and `width` along the stock's length.
 * Linear stock is modelled as 1 mm wide (`y` 0, `height` 1), so its areas equal its lengths.
 */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Placement extends Rectangle {
  partId: string;
  /** True when the part's length runs along y. */
  isRotated: boolean;
}

/** Trims `edge` of piece 0, leaving `remainingMm` measured across the cut. */
export interface TrimCut {
  kind: 'trim';
  stepNumber: number;
  edge: SheetEdge;
  remainingMm: number;
}

/**
 * Removes `pieceMm` from `edge` of a piece, and then up to one kerf. The stock is piece 0. The
 * removed piece is numbered `stepNumber`, and the rest keeps `sourcePieceNumber`.
 */
export interface SplitCut {
  /** A rip runs along the stock's grain, or along its length where it has none. */
  kind: 'rip' | 'cross';
  stepNumber: number;
  sourcePieceNumber: number;
  edge: 'top' | 'left';
  pieceMm: number;
}

export type Cut = TrimCut | SplitCut;

export interface Layout {
  stockItemId: string;
  repeatCount: number;
  placements: Placement[];
  /** Every uncut piece that is no part. `MinimumOffcutSize` divides them into offcuts and waste. */
  remainders: Rectangle[];
  /** In sawing order, numbered from 1. */
  cuts: Cut[];
}

export type UnplacedReason = 'too-large' | 'grain' | 'no-stock' | 'stock-ran-out';

export interface UnplacedPart {
  partId: string;
  quantity: number;
  reason: UnplacedReason;
}

export type ProofCondition = 'first-cut' | 'stage-limit';

export interface Proof {
  /** No plan places the placeable parts on fewer pieces of new stock. */
  lowerBound: number;
  /** The count of new stock equals `lowerBound`, and stock did not run out. */
  isCountProven: boolean;
  /** No plan has a lower objective value, and stock did not run out. */
  isObjectiveProven: boolean;
  /** The settings without which `lowerBound` and the two flags might not hold. */
  conditions: ProofCondition[];
}

export interface Plan {
  /** `partial` when the time limit or the user ended the search. The plan is whole either way. */
  status: 'ok' | 'partial';
  /** The objective applied: `area` in a cost job where some new stock has no price. */
  objective: Objective;
  layouts: Layout[];
  unplacedParts: UnplacedPart[];
  proof: Proof;
}

// Stored results

export interface MaterialJob {
  materialId: string;
  job: Job;
}

export interface MaterialPlan extends MaterialJob {
  plan: Plan;
}

/** One physical sheet or length: a copy of a layout, counted from 0. */
export interface LayoutCopy {
  layoutId: string;
  copyIndex: number;
}

export interface SpoiledPiece extends LayoutCopy {
  placementIndex: number;
}

export type RecutSource =
  | ({ kind: 'plan-offcut'; remainderIndex: number } & LayoutCopy)
  | { kind: 'rack-offcut'; offcutId: string }
  | { kind: 'new-stock'; stockItemId: string };

/** The replacement of one spoiled piece: a job with one part and one layout, whose id is `id`. */
export interface Recut extends MaterialPlan {
  id: string;
  spoiledPiece: SpoiledPiece;
  source: RecutSource;
}

/** Records that "Save offcuts" has been applied to one material of a result. */
export interface OffcutSave {
  materialId: string;
  /** The minimum at that time. The result keeps it, so that it goes on matching the rack. */
  minimumOffcutSize: MinimumOffcutSize;
}

/** A project has at most one result. */
export interface Result {
  id: string;
  projectId: string;
  inputHash: string;
  /** The input at the time of the run, from which an out-of-date result is shown. */
  snapshot: ProjectInput;
  materialPlans: MaterialPlan[];
  recuts: Recut[];
  offcutSaves: OffcutSave[];
  createdAt: string;
}

/** The checked steps of one copy of a layout in the project's result. */
export interface CutProgress extends LayoutCopy {
  checkedStepNumbers: number[];
}

// Display

export interface Locale {
  /** BCP 47, for `Intl`. */
  languageTag: string;
  countryCode: string;
  decimalSeparator: '.' | ',';
  currency: string;
  usesMetricSystem: boolean;
}

export interface LengthFormat {
  units: UnitSystem;
  fractionDenominator: FractionDenominator;
  decimalSeparator: '.' | ',';
}

/** Everything needed to format the figures of one project. */
export interface DisplayFormat extends LengthFormat {
  languageTag: string;
  currency: string;
}

/** The outcome of reading user text. `problem` is worded for the user. */
export type Parsed<Value> = { isValid: true; value: Value } | { isValid: false; problem: string };
