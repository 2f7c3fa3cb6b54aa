export { describeSuggestion } from './describeSuggestion';
export { findSuggestions } from './findSuggestions';
export { applyRelaxation } from './relaxations';
export type { Relaxation, SolveFunction, Suggestion } from './types';
