import { APP_STATES } from './appStates';
import { PLAN_STATES } from './planStates';
import { PROJECT_STATES } from './projectStates';

export const SCREEN_STATES = { ...APP_STATES, ...PROJECT_STATES, ...PLAN_STATES };
export { showState } from './screenState';
