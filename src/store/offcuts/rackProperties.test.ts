import fc from 'fast-check';
import {
  createBackupText,
  loadAllRecords,
  restartStore,
  restoreFile,
} from '../../../tests/support/store';
import {
  createAncestryTracker,
  listConflictingIds,
} from '../../../tests/support/store/offcutAncestry';
import { createProjectStore } from '../../../tests/support/store/projectStore';
import { RANDOM_EDITS } from '../../../tests/support/store/randomEdits';
import { getSavedOffcutId } from '../../utils/report';
import { optimizeProject } from '../optimization/optimizationThunks';
import { flushChanges } from '../persistence/autosave';
import { duplicateProject } from '../projects/projectThunks';
import { selectReport } from '../results/reportSelectors';
import { updateSettings } from '../settings/settingsSlice';
import type { AppThunk, RootState } from '../types';

/** A name that is repeated is drawn more often. */
const STEP_NAMES = [
  ...['reserveOffcut', 'optimize', 'saveOffcuts', 'recut', 'undoRecut'].flatMap(name => [
    name,
    name,
    name,
  ]),
  ...['undoSaveOffcuts', 'changeMinimum', 'backUp', 'restore', 'restart', 'addOffcut'],
  ...['duplicateProject', 'deleteProject', 'deleteStockItem', 'deleteOffcut'],
];
const stepsArbitrary = fc.array(
  fc.record({ name: fc.constantFrom(...STEP_NAMES), choice: fc.noBias(fc.nat(999)) }),
  { maxLength: 40, size: 'max' },
);
const PROPERTY_OPTIONS = { seed: 13, numRuns: 40 };

type Step = { name: string; choice: number };

/** Two projects share one material and a rack. `check` runs after every step. */
async function runSteps(steps: Step[], check: (state: RootState) => void) {
  const project = await createProjectStore({
    parts: [{ lengthMm: 600, widthMm: 300, quantity: 2 }],
  });
  const { services } = project;
  let { store } = project;
  project.addRackOffcut({ lengthMm: 2000, widthMm: 1000 });
  await store.dispatch(duplicateProject(project.projectId));
  await store.dispatch(optimizeProject(project.projectId));
  let backupText = await createBackupText(store);
  const undoActions: AppThunk<unknown>[] = [];

  for (const { name, choice } of steps) {
    if (name === 'changeMinimum') {
      const sizeMm = [0, 150, 400, 800][choice % 4];
      const minimumOffcutSize = { lengthMm: sizeMm, widthMm: sizeMm, linearLengthMm: sizeMm };
      store.dispatch(updateSettings({ minimumOffcutSize }));
    } else if (name === 'backUp') {
      backupText = await createBackupText(store);
    } else if (name === 'restore') {
      await restoreFile(store, services, backupText);
    } else if (name === 'restart') {
      store = await restartStore(store, services);
    } else {
      await RANDOM_EDITS[name]({ store, choice, undoActions });
    }
    await loadAllRecords(store);
    check(store.getState());
  }
  expect(await store.dispatch(flushChanges())).toBe(true);
}

function checkRandomSteps(createCheck: () => Parameters<typeof runSteps>[1]) {
  const property = fc.asyncProperty(stepsArbitrary, steps => runSteps(steps, createCheck()));
  return fc.assert(property, PROPERTY_OPTIONS);
}

// Only the steps start a write, so that a store from before a restart never writes again.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'] }));
afterEach(() => jest.useRealTimers());

describe('through random runs, saves, recuts, reversals, restores and restarts', () => {
  it('the rack never holds both a piece and an offcut of it', () =>
    checkRandomSteps(() => {
      const tracker = createAncestryTracker();
      return state => {
        tracker.recordResults(state);
        expect(tracker.listDoubledIds(state)).toEqual([]);
      };
    }));

  it('no project uses an offcut that another one holds', () =>
    checkRandomSteps(() => state => expect(listConflictingIds(state)).toEqual([])));

  it('an offcut that a plan shows as saved has reached the rack', () =>
    checkRandomSteps(() => {
      const storedIds = new Set<string>();
      return state => {
        Object.keys(state.offcuts).forEach(id => storedIds.add(id));
        const savedIds = Object.entries(state.results).flatMap(([projectId, result]) =>
          result?.offcutSaves.length
            ? selectReport(state, projectId)!.materials[0].offcuts.map(offcut =>
                getSavedOffcutId(result.id, offcut),
              )
            : [],
        );
        expect(savedIds.filter(id => !storedIds.has(id))).toEqual([]);
      };
    }));
});
