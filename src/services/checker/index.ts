export { checkPlan } from './checkPlan';
export { countStages } from './stages';
export type { Violation } from './types';
