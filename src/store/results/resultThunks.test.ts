import { unwrapValue } from '../../../tests/support';
import { createCabinet, createOffcut, startStore } from '../../../tests/support/store';
import { selectFreeOffcuts } from '../offcuts/offcutsSlice';
import { saveOffcuts } from '../offcuts/saveOffcutsThunks';
import { optimizeProject } from '../optimization/optimizationThunks';
import { selectIsResultCurrent, selectOptimizationInput } from '../projects/projectSelectors';
import { recutPiece } from '../recuts/recutThunks';
import { selectStock } from '../stock/stockSlice';
import { selectCheckedStepNumbers, selectCutProgress, setStepChecked } from './cutProgressSlice';
import { selectResult } from './resultsSlice';
import { setResult, updateResult } from './resultThunks';

async function createOptimizedCabinet({ hasReservedOffcut = false } = {}) {
  const store = await startStore();
  const { projectId, materialId } = createCabinet(store);
  if (hasReservedOffcut) createOffcut(store, materialId, projectId);
  await store.dispatch(optimizeProject(projectId));
  const result = selectResult(store.getState(), projectId)!;
  const checkStep = (stepNumber: number, overrides = {}) =>
    store.dispatch(
      setStepChecked({
        projectId,
        layoutId: '0-0',
        copyIndex: 0,
        stepNumber,
        isChecked: true,
        ...overrides,
      }),
    );
  return { store, projectId, materialId, result, checkStep };
}

describe('cut progress', () => {
  it('lists the checked steps of one copy in ascending order', async () => {
    const { store, projectId, checkStep } = await createOptimizedCabinet();
    checkStep(3);
    checkStep(2, { copyIndex: 1 });
    checkStep(1);
    expect(selectCheckedStepNumbers(store.getState(), projectId, '0-0', 0)).toEqual([1, 3]);
  });

  it('has no entry for a copy whose steps are all unchecked', async () => {
    const { store, projectId, checkStep } = await createOptimizedCabinet();
    checkStep(1);
    checkStep(1, { isChecked: false });
    expect(selectCutProgress(store.getState(), projectId)).toEqual([]);
  });

  it('is cleared by a new result', async () => {
    const { store, projectId, result, checkStep } = await createOptimizedCabinet();
    checkStep(1);
    store.dispatch(setResult({ ...result, id: 'next-result' }));
    expect(selectCutProgress(store.getState(), projectId)).toEqual([]);
  });

  it('loses only the entries of a removed recut', async () => {
    const { store, projectId, result, checkStep } = await createOptimizedCabinet();
    const piece = { layoutId: '0-0', copyIndex: 0, placementIndex: 0 };
    const recut = unwrapValue(await store.dispatch(recutPiece(projectId, piece)));
    checkStep(1);
    checkStep(1, { layoutId: recut.id });
    store.dispatch(updateResult(result));
    const layoutIds = selectCutProgress(store.getState(), projectId).map(entry => entry.layoutId);
    expect(layoutIds).toEqual(['0-0']);
  });
});

describe('a consumed offcut', () => {
  async function createCabinetWithConsumedOffcut() {
    const context = await createOptimizedCabinet({ hasReservedOffcut: true });
    context.store.dispatch(saveOffcuts(context.projectId, context.materialId));
    return context;
  }

  it('leaves its result current', async () => {
    const { store, projectId } = await createCabinetWithConsumedOffcut();
    expect(selectIsResultCurrent(store.getState(), projectId)).toBe(true);
  });

  it('is not offered to the next run', async () => {
    const { store, projectId } = await createCabinetWithConsumedOffcut();
    expect(selectOptimizationInput(store.getState(), projectId)!.stock).toHaveLength(1);
  });

  it('leaves the stock when the result is replaced', async () => {
    const { store, projectId } = await createCabinetWithConsumedOffcut();
    await store.dispatch(optimizeProject(projectId));
    expect(selectStock(store.getState(), projectId)).toHaveLength(1);
  });
});

it('releases with a result the offcuts that are not the project’s stock', async () => {
  const { store, projectId, materialId, result } = await createOptimizedCabinet();
  const offcut = createOffcut(store, materialId);
  const savedOffcuts = [{ ...offcut, reservedByProjectId: projectId }];
  store.dispatch(updateResult(result, { savedOffcuts }));
  store.dispatch(setResult({ ...result, id: 'next-result' }));
  expect(selectFreeOffcuts(store.getState())).toEqual([offcut]);
});

it('ignores an update of a result that has been replaced', async () => {
  const { store, projectId, result } = await createOptimizedCabinet();
  store.dispatch(setResult({ ...result, id: 'next-result' }));
  store.dispatch(updateResult(result));
  expect(selectResult(store.getState(), projectId)!.id).toBe('next-result');
});
