import { unwrapValue } from '../../../tests/support';
import { buildBandType, buildBands } from '../../../tests/support/builders/records';
import { buildPartValues, createCabinet, startStore } from '../../../tests/support/store';
import { createBandType, deleteBandType } from '../materials/materialThunks';
import { selectParts } from './partsSlice';
import {
  addPart,
  addParts,
  copyPart,
  deletePart,
  movePart,
  restorePart,
  updatePart,
} from './partThunks';

async function createCabinetStore() {
  const store = await startStore();
  const cabinet = createCabinet(store);
  const getParts = () => selectParts(store.getState(), cabinet.projectId);
  const getLabels = () => getParts().map(part => `${part.partNumber} ${part.name}`);
  return { store, ...cabinet, getParts, getLabels };
}

it('puts a copy below its source, with the next number', async () => {
  const { store, projectId, parts, getLabels } = await createCabinetStore();
  store.dispatch(copyPart(projectId, parts[0].id));
  expect(getLabels()).toEqual(['1 Side', '4 Side', '2 Shelf', '3 Rail']);
});

it('keeps sort indexes ascending when one row is copied many times', async () => {
  const { store, projectId, parts, getParts } = await createCabinetStore();
  for (let count = 0; count < 50; count++) store.dispatch(copyPart(projectId, parts[0].id));
  const sortIndexes = getParts().map(part => part.sortIndex);
  expect(sortIndexes).toEqual([...new Set(sortIndexes)].sort((first, second) => first - second));
});

it('does not reuse the number of a deleted part', async () => {
  const { store, projectId, materialId, parts } = await createCabinetStore();
  store.dispatch(deletePart(projectId, parts[2].id));
  const part = unwrapValue(store.dispatch(addPart(projectId, buildPartValues(materialId))));
  expect(part.partNumber).toBe(4);
});

it('restores a deleted part with its number and position', async () => {
  const { store, projectId, parts, getParts } = await createCabinetStore();
  const deletedPart = store.dispatch(deletePart(projectId, parts[1].id))!;
  store.dispatch(restorePart(deletedPart));
  expect(getParts()).toEqual(parts);
});

it('restores a part once when Undo is tapped twice', async () => {
  const { store, projectId, parts, getParts } = await createCabinetStore();
  const deletedPart = store.dispatch(deletePart(projectId, parts[1].id))!;
  store.dispatch(restorePart(deletedPart));
  store.dispatch(restorePart(deletedPart));
  expect(getParts()).toHaveLength(3);
});

it('refuses to restore a part whose band type has been deleted', async () => {
  const { store, projectId, parts } = await createCabinetStore();
  const bandType = store.dispatch(createBandType(buildBandType()));
  store.dispatch(updatePart(projectId, parts[0].id, { bands: buildBands(bandType.id) }));
  const deletedPart = store.dispatch(deletePart(projectId, parts[0].id))!;
  store.dispatch(deleteBandType(bandType.id));
  expect(store.dispatch(restorePart(deletedPart))).toEqual({
    isValid: false,
    problem: 'The material or band type of this part has been deleted.',
  });
});

it.each([
  [0, 2, ['2 Shelf', '3 Rail', '1 Side']],
  [2, 1, ['1 Side', '3 Rail', '2 Shelf']],
  [1, -1, ['2 Shelf', '1 Side', '3 Rail']],
  [1, 9, ['1 Side', '3 Rail', '2 Shelf']],
])('moves the part at index %i to index %i', async (fromIndex, toIndex, expectedLabels) => {
  const { store, projectId, parts, getLabels } = await createCabinetStore();
  store.dispatch(movePart(projectId, parts[fromIndex].id, toIndex));
  expect(getLabels()).toEqual(expectedLabels);
});

it.each([
  ['rows', 4998, 1, '5,000'],
  ['instances', 11, 9999, '100,000'],
])('adds nothing when the %s would pass the limit', async (_name, rowCount, quantity, limit) => {
  const { store, projectId, materialId, getParts } = await createCabinetStore();
  const partValues = Array(rowCount).fill(buildPartValues(materialId, { quantity }));
  expect(store.dispatch(addParts(projectId, partValues))).toEqual({
    isValid: false,
    problem: expect.stringContaining(limit),
  });
  expect(getParts()).toHaveLength(3);
});

it('dates the project with an edit of a part', async () => {
  const { store, projectId, parts } = await createCabinetStore();
  const getEditTime = () => Date.parse(store.getState().projects[projectId].updatedAt);
  const timeBefore = getEditTime();
  store.dispatch(updatePart(projectId, parts[0].id, { quantity: 2 }));
  expect(getEditTime()).toBeGreaterThan(timeBefore);
});
