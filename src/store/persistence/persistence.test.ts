import fc from 'fast-check';
import { createTestServices, unwrapValue } from '../../../tests/support';
import {
  createBackupText,
  createCabinetInProgress,
  createFaultyServices,
  loadAllRecords,
  restartStore,
  restoreFile,
  startStore,
} from '../../../tests/support/store';
import { RANDOM_EDITS, type EditContext } from '../../../tests/support/store/randomEdits';
import { selectLoadedOverview } from '../projects/projectSelectors';
import { flushChanges } from './autosave';

const STORAGE_EVENTS = ['flush', 'failWrite', 'restart', 'backUp', 'restore'];
const PROPERTY_OPTIONS = { seed: 7, numRuns: 25 };

const stepsArbitrary = fc.array(
  fc.tuple(
    fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(...Object.keys(RANDOM_EDITS)) },
      { weight: 1, arbitrary: fc.constantFrom(...STORAGE_EVENTS) },
    ),
    fc.nat(999),
  ),
  { minLength: 10, maxLength: 60, size: 'max' },
);

// Only the steps start a write, so that a store from before a restart never writes again.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'] }));
afterEach(() => jest.useRealTimers());

async function runSteps(steps: [string, number][]) {
  const services = createFaultyServices();
  let store = await startStore(services);
  let undoActions: EditContext['undoActions'] = [];
  await createCabinetInProgress(store);
  let backupText = await createBackupText(store);

  for (const [name, choice] of steps) {
    if (name === 'flush' || name === 'failWrite') {
      services.faults.isWriteFailing = name === 'failWrite';
      await store.dispatch(flushChanges());
      services.faults.isWriteFailing = false;
    } else if (name === 'restart') {
      store = await restartStore(store, services);
      undoActions = [];
    } else if (name === 'backUp') {
      backupText = await createBackupText(store);
    } else if (name === 'restore') {
      unwrapValue(await restoreFile(store, services, backupText));
    } else {
      await RANDOM_EDITS[name]({ store, choice, undoActions });
    }
  }
  expect(await store.dispatch(flushChanges())).toBe(true);
  return { services, store, backupText };
}

function checkAfterRandomSteps(check: (outcome: Awaited<ReturnType<typeof runSteps>>) => unknown) {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    await check(await runSteps(steps));
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

describe('after random edits, failed writes, restores and restarts', () => {
  it('the store and the database are equal', () =>
    checkAfterRandomSteps(async ({ services, store }) => {
      const storedRecords = await loadAllRecords(await startStore(services));
      expect(storedRecords).toEqual(await loadAllRecords(store));
    }));

  it('each stored overview is the one that its project gives', () =>
    checkAfterRandomSteps(async ({ services }) => {
      const store = await startStore(services);
      await new Promise(resolve => setImmediate(resolve));
      const { overviews } = store.getState();
      await loadAllRecords(store);
      for (const [projectId, overview] of Object.entries(overviews)) {
        expect(overview).toEqual(selectLoadedOverview(store.getState(), projectId));
      }
    }));

  it('a backup gives the same records on a new phone', () =>
    checkAfterRandomSteps(async ({ store }) => {
      const newServices = createTestServices();
      const newStore = await startStore(newServices);
      unwrapValue(await restoreFile(newStore, newServices, await createBackupText(store)));
      expect(await loadAllRecords(newStore)).toEqual(await loadAllRecords(store));
    }));

  it('a second restore of an earlier backup adds nothing', () =>
    checkAfterRandomSteps(async ({ services, store, backupText }) => {
      await restoreFile(store, services, backupText);
      const records = await loadAllRecords(store);
      await restoreFile(store, services, backupText);
      expect(await loadAllRecords(store)).toEqual(records);
    }));

  it('a restore of an earlier backup overwrites nothing', () =>
    checkAfterRandomSteps(async ({ services, store, backupText }) => {
      const records = await loadAllRecords(store);
      await restoreFile(store, services, backupText);
      expect(await loadAllRecords(await restartStore(store, services))).toMatchObject(records);
    }));
});
