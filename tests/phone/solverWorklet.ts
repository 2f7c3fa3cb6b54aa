import { readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import type { ReleaseBundle } from './releaseBundle';

/** The module id that Worklets' Metro configuration gives to the library's entry point. */
const WORKLETS_MODULE_ID = -2;

/** Makes the context a worker runtime, and holds back Metro's `require` so the app never starts. */
const BEFORE_BUNDLE_SCRIPT = `
  globalThis.global = globalThis;
  globalThis.__RUNTIME_KIND = 3;
  globalThis.__workletsModuleProxy = { scheduleOnRN: (callback, args) => callback(...args) };
  let metroRequire;
  Object.defineProperty(globalThis, '__r', {
    configurable: true,
    get: () => () => {},
    set: value => { metroRequire = value; },
  });`;

const AFTER_BUNDLE_SCRIPT = `
  Object.defineProperty(globalThis, '__r', { value: metroRequire });
  __r(${WORKLETS_MODULE_ID});
  globalThis.__serializer = value => value;`;

type SolverWorklet = (
  requestJson: string,
  stopFlag: { getBlocking(): boolean },
  onProgressJson: (progressJson: string) => void,
) => string;

/**
 * Repeats the steps of Worklets' ScriptLoader.h in a context with no native modules and no Node
 * globals, and returns `runSolverWorklet` as the solver thread would receive it.
 */
export function loadSolverWorklet(bundle: ReleaseBundle): SolverWorklet {
  const workletModule = bundle.modules.find(
    module => module.path.includes('/.worklets/') && module.source.includes('runSolverWorklet'),
  );
  if (!workletModule) {
    throw new Error(`${bundle.filePath} has no generated module for runSolverWorklet`);
  }
  const workletHash = Number(path.basename(workletModule.path, '.js'));

  const context = vm.createContext({}, { codeGeneration: { strings: false } });
  vm.runInContext(BEFORE_BUNDLE_SCRIPT, context);
  vm.runInContext(readFileSync(bundle.filePath, 'utf8'), context);
  vm.runInContext(AFTER_BUNDLE_SCRIPT, context);
  const worklet = vm.runInContext(`__valueUnpacker({ __workletHash: ${workletHash} })`, context);
  if (worklet.__workletHash !== workletHash) {
    throw new Error('runSolverWorklet must have an empty closure');
  }
  return worklet;
}
