import computeHash from '@emotion/hash';
import type { ProjectInput } from '../../types';
import { buildJobs } from './buildJobs';

const hashByInput = new WeakMap<ProjectInput, string>();

/**
 * Hashes the solver's input, so it changes exactly when a layout could. It covers record ids.
 * Cached per `input` object, which the store, the report and the overview each check.
 */
export function computeInputHash(input: ProjectInput): string {
  const hash = hashByInput.get(input) ?? computeHash(JSON.stringify(buildJobs(input)));
  hashByInput.set(input, hash);
  return hash;
}
