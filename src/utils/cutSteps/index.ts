export {
  buildCutSteps,
  listFreedParts,
  listOffcuts,
  listPartsInCuttingOrder,
} from './buildCutSteps';
export { describeCutStep, describeEdge, formatPieceSize } from './describeCutStep';
export type { CutStep, LayoutSource, Workpiece } from './types';

export {
  countCheckedSteps,
  findNextOpenCopy,
  findOpenCopyIndex,
  findOpenStepNumber,
} from './progress';
