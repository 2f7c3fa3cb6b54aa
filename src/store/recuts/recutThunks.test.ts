import { createManualSolver } from '../../../tests/support/createManualSolver';
import { createProjectStore } from '../../../tests/support/store/projectStore';
import {
  createRecutStore,
  LARGE_OFFCUT,
  NARROW_PANEL,
  PIECE,
  WIDE_PANEL,
} from '../../../tests/support/store/recuts';
import { checkPlan } from '../../services/checker';
import { deleteOffcut } from '../offcuts/offcutThunks';
import { optimizeProject } from '../optimization/optimizationThunks';
import { updatePart } from '../parts/partThunks';
import { selectCutProgress, setStepChecked } from '../results/cutProgressSlice';
import { recutPiece } from './recutThunks';

describe('a recut', () => {
  it('passes the checker as a job of its own', async () => {
    const { markSpoiled, getReport } = await createRecutStore(NARROW_PANEL);
    await markSpoiled();
    const [{ job, plan }] = getReport().recuts;
    expect(checkPlan(job, plan)).toEqual([]);
  });

  it('leaves the result current, with its layouts and checked steps', async () => {
    const { markSpoiled, dispatch, getReport, getState, projectId } =
      await createRecutStore(NARROW_PANEL);
    const { layout } = getReport().layouts[0];
    dispatch(setStepChecked({ projectId, ...PIECE, stepNumber: 1, isChecked: true }));
    await markSpoiled();
    expect(getReport()).toMatchObject({
      isCurrent: true,
      layouts: [{ layout }, { layoutNumber: 2 }],
    });
    expect(selectCutProgress(getState(), projectId)).toHaveLength(1);
  });

  it('turns the spoiled piece into waste and shrinks the offcut', async () => {
    const { markSpoiled, getSummary } = await createRecutStore(NARROW_PANEL);
    await markSpoiled();
    expect(getSummary()).toMatchObject({
      newStockCount: 1,
      offcuts: [{ widthMm: 414 }],
      wasteArea: 2440 * 406,
    });
  });

  it('on new stock adds to the count and cost, and withdraws the badge', async () => {
    const { markSpoiled, getSummary } = await createRecutStore({
      ...WIDE_PANEL,
      stock: [{ priceMinor: 6800 }],
    });
    await markSpoiled();
    expect(getSummary()).toMatchObject({ newStockCount: 2, stockCostMinor: 13600, badge: null });
  });

  it('reserves its rack offcut', async () => {
    const { markSpoiled, addRackOffcut, getRack, projectId } = await createRecutStore(WIDE_PANEL);
    addRackOffcut(LARGE_OFFCUT);
    await markSpoiled();
    expect(getRack()).toMatchObject([{ reservedByProjectId: projectId }]);
  });

  it('is out of date once its rack offcut is deleted', async () => {
    const { markSpoiled, addRackOffcut, dispatch, getReport } = await createRecutStore(WIDE_PANEL);
    const { id } = addRackOffcut(LARGE_OFFCUT);
    await markSpoiled();
    dispatch(deleteOffcut(id));
    expect(getReport().isCurrent).toBe(false);
  });

  it('that has lost its rack offcut can be undone, which makes the result current', async () => {
    const project = await createRecutStore(WIDE_PANEL);
    const { id } = project.addRackOffcut(LARGE_OFFCUT);
    await project.markSpoiled();
    project.dispatch(deleteOffcut(id));
    project.removeRecut();
    expect(project.getReport().isCurrent).toBe(true);
  });

  it('cannot be undone once an edit has put the result out of date', async () => {
    const project = await createRecutStore(NARROW_PANEL);
    await project.markSpoiled();
    project.dispatch(updatePart(project.projectId, project.partIds[0], { quantity: 2 }));
    expect(project.removeRecut().isValid).toBe(false);
  });

  it('is added once by a double tap', async () => {
    const { markSpoiled, getSources } = await createRecutStore(NARROW_PANEL);
    await Promise.all([markSpoiled(), markSpoiled()]);
    expect(getSources()).toHaveLength(1);
  });

  it('is refused when the project is edited while it is solved', async () => {
    const { markSpoiled, dispatch, projectId, partIds } = await createRecutStore(NARROW_PANEL);
    const outcome = markSpoiled();
    dispatch(updatePart(projectId, partIds[0], { quantity: 2 }));
    expect((await outcome).isValid).toBe(false);
  });

  it('is not stored when it fails the checker', async () => {
    const { runs, startSolver } = createManualSolver();
    const { dispatch, getReport, projectId } = await createProjectStore(NARROW_PANEL, {
      startSolver,
    });
    const run = dispatch(optimizeProject(projectId));
    runs[0].finish();
    await run;
    const outcome = dispatch(recutPiece(projectId, PIECE));
    runs[1].finish({ status: 'check-failed', violations: ['Placement 0 is outside the stock'] });
    expect(await outcome).toEqual({ isValid: false, problem: 'Layout check failed' });
    expect(getReport().recuts).toEqual([]);
  });
});

describe.each([
  {
    source: 'an offcut of the plan',
    overrides: NARROW_PANEL,
    rack: [],
    before: [817],
    after: [414],
  },
  {
    source: 'a rack offcut',
    overrides: WIDE_PANEL,
    rack: [LARGE_OFFCUT],
    before: [1000, 417],
    after: [417, 197],
  },
  { source: 'new stock', overrides: WIDE_PANEL, rack: [], before: [417], after: [417, 417] },
])('the rack, with a recut from $source', ({ overrides, rack, before, after }) => {
  it.each([
    [['markSpoiled', 'savePlanOffcuts'], after],
    [['savePlanOffcuts', 'markSpoiled'], after],
    [['markSpoiled', 'removeRecut', 'savePlanOffcuts'], before],
    [['markSpoiled', 'savePlanOffcuts', 'removeRecut'], before],
    [['savePlanOffcuts', 'markSpoiled', 'removeRecut'], before],
  ] as const)('follows %j', async (steps, expectedWidths) => {
    const project = await createRecutStore(overrides);
    rack.forEach(project.addRackOffcut);
    for (const step of steps) {
      await project[step]();
    }
    expect(project.getRackWidths()).toEqual(expectedWidths);
    expect(project.getRack().filter(offcut => offcut.reservedByProjectId !== null)).toEqual([]);
  });
});

describe('undoRecut', () => {
  it('restores the summary', async () => {
    const { markSpoiled, removeRecut, getSummary } = await createRecutStore(WIDE_PANEL);
    const summary = getSummary();
    await markSpoiled();
    removeRecut();
    expect(getSummary()).toEqual(summary);
  });

  it('is refused while a later recut depends on it', async () => {
    const { markSpoiled, removeRecut, getReport } = await createRecutStore(NARROW_PANEL);
    await markSpoiled();
    await markSpoiled({ ...PIECE, layoutId: getReport().recuts[0].id });
    expect(removeRecut(0).isValid).toBe(false);
  });

  it("is refused once another project has reserved the recut's offcut", async () => {
    const { markSpoiled, removeRecut, savePlanOffcuts, getRack, reserveElsewhere } =
      await createRecutStore(NARROW_PANEL);
    await markSpoiled();
    savePlanOffcuts();
    reserveElsewhere(getRack()[0].id);
    expect(removeRecut().isValid).toBe(false);
  });
});
