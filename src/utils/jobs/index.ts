export { buildJobs, isSameJob } from './buildJobs';
export { describeUnplacedPart } from './describeUnplacedPart';
export { canFit, findFitProblem, findPartProblems, type PartProblem } from './fit';
export { computeInputHash } from './inputHash';
export { getSawSize, hasDistinctSawSize, hasSawSize, type SawSize } from './sawSize';
export { getStockNoun, STOCK_NOUNS } from './stockNouns';
