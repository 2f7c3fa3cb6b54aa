import { statSync } from 'node:fs';
import { runSolverRequest } from '../../src/services/runSolverRequest';
import type { SolverRequest } from '../../src/services/types';
import { buildJob, buildJobPart, buildJobStock } from '../support/builders/jobs';
import { buildReleaseBundle, compileBytecode, type ReleaseBundle } from './releaseBundle';
import { loadSolverWorklet } from './solverWorklet';

const SHEET_JOB = buildJob([buildJobPart(6, 720, 560, 'free'), buildJobPart(5, 564, 300, 'free')], {
  trimMm: 10,
  trimmedEdges: ['top', 'left'],
  stock: [buildJobStock(2440, 1220, { grain: 'none' })],
});

const LINEAR_JOB = buildJob(
  [buildJobPart(6, 720, null, 'free'), buildJobPart(5, 564, null, 'free')],
  {
    kind: 'linear',
    trimMm: 10,
    stock: [buildJobStock(2400, null, { grain: 'none' })],
  },
);

/** The limit is far above the jobs' needs, so that the search ends by itself and is repeatable. */
const REQUEST: SolverRequest = { jobs: [SHEET_JOB, LINEAR_JOB], timeLimitMs: 300_000 };

const APP_MODULE_PATH =
  /^(src\/|assets\/pdf-template\.json$|node_modules\/|index\.js$|(app|package)\.json$|__prelude__$)/;
const PREVIEW_PACKAGE_PATH = /^node_modules\/(react-native-web|react-dom|sql\.js)\//;

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  let bundle: ReleaseBundle;

  beforeAll(() => {
    bundle = buildReleaseBundle(platform);
  });

  function listModulePaths() {
    return bundle.modules.map(module => module.path);
  }

  function runWorklet({ isStopped = false, onProgressJson = jest.fn() } = {}) {
    const worklet = loadSolverWorklet(bundle);
    const stopFlag = { getBlocking: () => isStopped };
    return JSON.parse(worklet(JSON.stringify(REQUEST), stopFlag, onProgressJson));
  }

  it('compiles to Hermes bytecode', () => {
    expect(statSync(compileBytecode(bundle)).size).toBeGreaterThan(0);
  });

  it('contains the app and its device adapters', () => {
    expect(listModulePaths()).toEqual(
      expect.arrayContaining(['src/App.tsx', 'src/services/device/createDeviceServices.ts']),
    );
  });

  it('contains nothing from dev/, bench/ or tests/', () => {
    expect(listModulePaths().filter(modulePath => !APP_MODULE_PATH.test(modulePath))).toEqual([]);
  });

  it("contains none of the preview's packages", () => {
    expect(listModulePaths().filter(modulePath => PREVIEW_PACKAGE_PATH.test(modulePath))).toEqual(
      [],
    );
  });

  it('gives the same plans from its solver worklet as the source does', () => {
    const expectedOutcome = runSolverRequest(REQUEST, {
      isStopRequested: () => false,
      reportProgress() {},
    });

    expect(expectedOutcome.status).toBe('solved');
    expect(runWorklet()).toEqual(JSON.parse(JSON.stringify(expectedOutcome)));
  });

  it('reports progress from its solver worklet', () => {
    const onProgressJson = jest.fn();

    runWorklet({ onProgressJson });

    expect(JSON.parse(onProgressJson.mock.lastCall[0]).jobs).toHaveLength(REQUEST.jobs.length);
  });

  it('returns partial plans from its solver worklet when the stop flag is set', () => {
    expect(runWorklet({ isStopped: true }).plans[0].status).toBe('partial');
  });
});
