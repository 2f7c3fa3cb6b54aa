import computeHash from '@emotion/hash';
import type { ProjectInput } from '../../types';
import { buildJobs } from './buildJobs';

/** Hashes the solver's input, so it changes exactly when a layout could. It covers record ids. */
export function computeInputHash(input: ProjectInput): string {
  return computeHash(JSON.stringify(buildJobs(input)));
}
