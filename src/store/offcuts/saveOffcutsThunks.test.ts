import { unwrapValue } from '../../../tests/support';
import { restartStore } from '../../../tests/support/store';
import { createProjectStore, type ProjectStore } from '../../../tests/support/store/projectStore';
import { endRun } from '../optimization/optimizationSlice';
import { optimizeProject } from '../optimization/optimizationThunks';
import { updatePart } from '../parts/partThunks';
import { createProject, duplicateProject } from '../projects/projectThunks';
import { updateSettings } from '../settings/settingsSlice';
import { selectStock } from '../stock/stockSlice';
import { reserveOffcut } from '../stock/stockThunks';
import { selectRackOffcuts } from './offcutsSlice';
import { saveOffcuts, undoSaveOffcuts } from './saveOffcutsThunks';

/** A 900 × 300 part, planned on a 900 × 600 rack offcut, which leaves 900 × 297. */
async function createPlanOnRackOffcut() {
  const project = await createProjectStore({ parts: [{ lengthMm: 900, widthMm: 300 }] });
  const { dispatch, projectId, materialId } = project;
  dispatch(reserveOffcut(projectId, project.addRackOffcut().id));
  await dispatch(optimizeProject(projectId));
  return { ...project, savePlanOffcuts: () => dispatch(saveOffcuts(projectId, materialId)) };
}

function getRackWidths({ getRack }: ProjectStore) {
  return getRack().map(offcut => offcut.widthMm);
}

describe('saveOffcuts', () => {
  it('adds the new offcuts and takes the used ones off the rack', async () => {
    const { savePlanOffcuts, getRack, getResult } = await createPlanOnRackOffcut();
    savePlanOffcuts();
    expect(getRack()).toMatchObject([
      { lengthMm: 900, widthMm: 297, grain: 'length', sourceResultId: getResult()?.id },
    ]);
  });

  it('adds nothing twice', async () => {
    const project = await createPlanOnRackOffcut();
    project.savePlanOffcuts();
    project.savePlanOffcuts();
    expect(getRackWidths(project)).toEqual([297]);
  });

  it('leaves the result current', async () => {
    const { savePlanOffcuts, getReport } = await createPlanOnRackOffcut();
    savePlanOffcuts();
    expect(getReport().isCurrent).toBe(true);
  });

  it('leaves an unused offcut on the rack', async () => {
    const project = await createProjectStore({ parts: [{ lengthMm: 2440, widthMm: 1220 }] });
    const { dispatch, projectId, materialId } = project;
    dispatch(reserveOffcut(projectId, project.addRackOffcut().id));
    await dispatch(optimizeProject(projectId));
    dispatch(saveOffcuts(projectId, materialId));
    expect(getRackWidths(project)).toEqual([600]);
  });

  it('refuses an out-of-date result', async () => {
    const { savePlanOffcuts, dispatch, projectId, partIds } = await createPlanOnRackOffcut();
    dispatch(updatePart(projectId, partIds[0], { quantity: 2 }));
    expect(savePlanOffcuts().isValid).toBe(false);
  });

  it('keeps the minimum offcut size that it was applied with', async () => {
    const { savePlanOffcuts, dispatch, getReport } = await createPlanOnRackOffcut();
    savePlanOffcuts();
    const minimumOffcutSize = { lengthMm: 400, widthMm: 400, linearLengthMm: 400 };
    dispatch(updateSettings({ minimumOffcutSize }));
    expect(getReport().materials[0].offcuts).toMatchObject([{ widthMm: 297 }]);
  });

  it('survives a restart', async () => {
    const { savePlanOffcuts, store, services, getRack } = await createPlanOnRackOffcut();
    savePlanOffcuts();
    const restarted = await restartStore(store, services);
    expect(selectRackOffcuts(restarted.getState())).toEqual(getRack());
  });
});

describe('undoSaveOffcuts', () => {
  it('restores the rack', async () => {
    const { savePlanOffcuts, dispatch, getRack, projectId, materialId } =
      await createPlanOnRackOffcut();
    const rackBefore = getRack();
    savePlanOffcuts();
    dispatch(undoSaveOffcuts(projectId, materialId));
    expect(getRack()).toEqual(rackBefore);
  });

  it('is refused once another project has reserved a new offcut', async () => {
    const { savePlanOffcuts, dispatch, getRack, projectId, materialId } =
      await createPlanOnRackOffcut();
    savePlanOffcuts();
    dispatch(reserveOffcut(dispatch(createProject('Bookcase')).id, getRack()[0].id));
    expect(dispatch(undoSaveOffcuts(projectId, materialId)).isValid).toBe(false);
  });
});

describe('replacing a result whose offcuts were saved', () => {
  it('does not use a consumed offcut again if the plan was cut', async () => {
    const project = await createPlanOnRackOffcut();
    project.savePlanOffcuts();
    await project.dispatch(optimizeProject(project.projectId));
    expect(project.getReport()).toMatchObject({
      isCurrent: true,
      materials: [{ newStockCount: 1 }],
    });
    expect(getRackWidths(project)).toEqual([297]);
  });

  it('reverses the save and uses the offcut again if the plan was not cut', async () => {
    const project = await createPlanOnRackOffcut();
    project.savePlanOffcuts();
    await project.dispatch(optimizeProject(project.projectId, { shouldReverseSave: true }));
    expect(project.getReport()).toMatchObject({
      isCurrent: true,
      materials: [{ newStockCount: 0 }],
    });
    expect(getRackWidths(project)).toEqual([600]);
  });

  it('does not plan on an offcut that the reversal removes', async () => {
    const { savePlanOffcuts, dispatch, getRack, getReport, getState, projectId, partIds } =
      await createPlanOnRackOffcut();
    savePlanOffcuts();
    dispatch(reserveOffcut(projectId, getRack()[0].id));
    dispatch(updatePart(projectId, partIds[0], { widthMm: 290 }));
    await dispatch(optimizeProject(projectId, { shouldReverseSave: true }));
    expect(getReport()).toMatchObject({ isCurrent: true, layouts: [{ stock: { widthMm: 600 } }] });
    expect(selectStock(getState(), projectId)).toHaveLength(2);
  });

  it('reverses nothing once another project has cut up one of the offcuts', async () => {
    const project = await createPlanOnRackOffcut();
    const { dispatch, projectId, materialId } = project;
    project.savePlanOffcuts();
    const otherId = unwrapValue(await dispatch(duplicateProject(projectId))).id;
    dispatch(updatePart(otherId, project.partIds[0], { widthMm: 100 }));
    dispatch(reserveOffcut(otherId, project.getRack()[0].id));
    await dispatch(optimizeProject(otherId));
    dispatch(saveOffcuts(otherId, materialId));

    await dispatch(optimizeProject(projectId, { shouldReverseSave: true }));
    expect(getRackWidths(project)).toEqual([194]);
  });

  it('reverses nothing if the run is cancelled', async () => {
    const project = await createPlanOnRackOffcut();
    project.savePlanOffcuts();
    const outcome = project.dispatch(
      optimizeProject(project.projectId, { shouldReverseSave: true }),
    );
    project.dispatch(endRun(project.projectId));
    await outcome;
    expect(getRackWidths(project)).toEqual([297]);
  });
});
