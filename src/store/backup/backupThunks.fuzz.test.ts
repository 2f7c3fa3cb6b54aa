import fc from 'fast-check';
import { createTestServices } from '../../../tests/support';
import {
  createBackupText,
  createCabinetInProgress,
  loadAllRecords,
  restoreFile,
  startStore,
} from '../../../tests/support/store';
import { flushChanges } from '../persistence/autosave';
import { selectReport } from '../results/reportSelectors';

type Container = Record<string, unknown>;

let backupText: string;

beforeAll(async () => {
  const store = await startStore();
  await createCabinetInProgress(store);
  backupText = await createBackupText(store);
});

/** Lists every property and array element in `value`, at any depth. */
function listProperties(value: unknown): [Container, string][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [value as Container, key] as [Container, string],
    ...listProperties(child),
  ]);
}

/** A file is either refused with a cause and changes nothing, or gives usable records. */
async function expectSafeRestore(content: string | Uint8Array) {
  const services = createTestServices();
  const store = await startStore(services);
  const outcome = await restoreFile(store, services, content);
  const records = await loadAllRecords(await startStore(services));
  if (outcome?.isValid) {
    expect(await loadAllRecords(store)).toEqual(records);
    Object.keys(records.projects).forEach(id => selectReport(store.getState(), id));
    expect(await store.dispatch(flushChanges())).toBe(true);
  } else {
    expect(outcome?.problem).toMatch(/^This (file|backup) /);
    expect([records.projects, records.materials]).toEqual([{}, {}]);
  }
}

it('survives arbitrary bytes', () =>
  fc.assert(fc.asyncProperty(fc.uint8Array(), expectSafeRestore), { seed: 1, numRuns: 50 }));

it('survives a file with a range of characters removed', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(backupText.length), fc.nat(40), (start, length) =>
      expectSafeRestore(backupText.slice(0, start) + backupText.slice(start + length)),
    ),
    { seed: 2, numRuns: 150 },
  ));

it('survives a file with one value replaced', () => {
  const propertyCount = listProperties(JSON.parse(backupText)).length;
  const values = listProperties(JSON.parse(backupText)).map(([container, key]) => container[key]);
  const edgeValues = [undefined, null, 0, -1, 0.5, 1e300, '', '__proto__', 'constructor', [], {}];
  const valueArbitrary = fc.oneof(fc.constantFrom(...values), fc.constantFrom(...edgeValues));
  return fc.assert(
    fc.asyncProperty(fc.nat(propertyCount - 1), valueArbitrary, (propertyIndex, value) => {
      const backup = JSON.parse(backupText);
      const [container, key] = listProperties(backup)[propertyIndex];
      container[key] = value;
      return expectSafeRestore(JSON.stringify(backup));
    }),
    { seed: 3, numRuns: 600 },
  );
});
