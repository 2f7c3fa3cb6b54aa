export { describeSuggestion } from './describeSuggestion';
export { findSuggestions } from './findSuggestions';
export { applyRelaxation } from './relaxations';
export type { SolveFunction, Suggestion } from './types';
