export { comparePlans } from './comparePlans';
export { solveJobs, type SolveOptions, type SolveProgress } from './solveJobs';
