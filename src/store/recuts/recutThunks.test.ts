import {
  createOptimizedStore,
  createProjectStore,
} from '../../../tests/support/builders/projectStore';
import { createManualSolver } from '../../../tests/support/builders/manualSolver';
import type { InputOverrides } from '../../../tests/support/builders/records';
import { checkPlan } from '../../services/checker';
import { selectCutProgress, setStepChecked } from '../results/cutProgressSlice';
import { deleteOffcut } from '../offcuts/offcutThunks';
import { optimizeProject } from '../optimization/optimizationThunks';
import { updatePart } from '../parts/partThunks';
import { createProject } from '../projects/projectThunks';
import { recutPiece, undoRecut } from './recutThunks';
import { saveOffcuts } from '../offcuts/saveOffcutsThunks';
import { reserveOffcut } from '../stock/stockThunks';

const PIECE = { layoutId: '0-0', copyIndex: 0, placementIndex: 0 };
/** Leaves a 2440 × 817 offcut, which holds the replacement and leaves 2440 × 414. */
const NARROW_PANEL: InputOverrides = { parts: [{ lengthMm: 2440, widthMm: 400 }] };
/** Leaves a 2440 × 417 offcut, which is too small for the replacement. */
const WIDE_PANEL: InputOverrides = { parts: [{ lengthMm: 2440, widthMm: 800 }] };
const LARGE_OFFCUT = { lengthMm: 2440, widthMm: 1000 };

async function createPlan(overrides: InputOverrides) {
  const project = await createOptimizedStore(overrides);
  const { dispatch, projectId, materialId } = project;
  return {
    ...project,
    markSpoiled: (piece = PIECE) => dispatch(recutPiece(projectId, piece)),
    removeRecut: (index = 0) =>
      dispatch(undoRecut(projectId, project.getReport().recuts[index].id)),
    savePlanOffcuts: () => dispatch(saveOffcuts(projectId, materialId)),
    getSummary: () => project.getReport().materials[0],
    getSources: () => project.getReport().recuts.map(({ source }) => source),
    getRackWidths: () => project.getRack().map(offcut => offcut.widthMm),
    reserveElsewhere: (offcutId: string) =>
      dispatch(reserveOffcut(dispatch(createProject('Bookcase')).id, offcutId)),
  };
}

describe('the source of a replacement', () => {
  it('is an offcut of the plan before one on the rack', async () => {
    const { markSpoiled, addRackOffcut, getSources } = await createPlan(NARROW_PANEL);
    addRackOffcut({ lengthMm: 2440, widthMm: 400 });
    await markSpoiled();
    expect(getSources()).toMatchObject([{ kind: 'plan-offcut' }]);
  });

  it('is the smallest rack offcut that holds it, before new stock', async () => {
    const { markSpoiled, addRackOffcut, getSources } = await createPlan(WIDE_PANEL);
    addRackOffcut(LARGE_OFFCUT);
    const { id } = addRackOffcut({ lengthMm: 2440, widthMm: 800 });
    await markSpoiled();
    expect(getSources()).toEqual([{ kind: 'rack-offcut', offcutId: id }]);
  });

  it('is never an offcut with the wrong grain', async () => {
    const { markSpoiled, addRackOffcut, getSources } = await createPlan(WIDE_PANEL);
    addRackOffcut({ ...LARGE_OFFCUT, grain: 'width' });
    await markSpoiled();
    expect(getSources()).toMatchObject([{ kind: 'new-stock' }]);
  });

  it('is never an offcut that another project has reserved', async () => {
    const { markSpoiled, addRackOffcut, reserveElsewhere, getSources } =
      await createPlan(WIDE_PANEL);
    reserveElsewhere(addRackOffcut(LARGE_OFFCUT).id);
    await markSpoiled();
    expect(getSources()).toMatchObject([{ kind: 'new-stock' }]);
  });

  it('is never a saved offcut of the plan that another project has reserved', async () => {
    const { markSpoiled, savePlanOffcuts, getRack, reserveElsewhere, getSources } =
      await createPlan(NARROW_PANEL);
    savePlanOffcuts();
    reserveElsewhere(getRack()[0].id);
    await markSpoiled();
    expect(getSources()).toMatchObject([{ kind: 'new-stock' }]);
  });

  it('is never the source of an earlier recut', async () => {
    const project = await createPlan({ parts: [{ lengthMm: 2440, widthMm: 800, quantity: 2 }] });
    project.addRackOffcut(LARGE_OFFCUT);
    await project.markSpoiled();
    await project.markSpoiled({ ...PIECE, copyIndex: 1 });
    expect(project.getSources()).toMatchObject([{ kind: 'rack-offcut' }, { kind: 'new-stock' }]);
  });

  it('is never more stock than its count', async () => {
    const { markSpoiled, getReport } = await createPlan({ ...WIDE_PANEL, stock: [{ count: 2 }] });
    await markSpoiled();
    expect(await markSpoiled({ ...PIECE, layoutId: getReport().recuts[0].id })).toMatchObject({
      isValid: false,
      problem: expect.stringContaining('#1 Shelf'),
    });
  });

  it('can be an offcut of a length', async () => {
    const { markSpoiled, getSummary } = await createPlan({
      parts: [{ lengthMm: 800, widthMm: null }],
      stock: [{ widthMm: null }],
    });
    await markSpoiled();
    expect(getSummary()).toMatchObject({ newStockCount: 1, offcuts: [{ lengthMm: 794 }] });
  });
});

describe('a recut', () => {
  it('passes the checker as a job of its own', async () => {
    const { markSpoiled, getReport } = await createPlan(NARROW_PANEL);
    await markSpoiled();
    const [{ job, plan }] = getReport().recuts;
    expect(checkPlan(job, plan)).toEqual([]);
  });

  it('leaves the result current, with its layouts and checked steps', async () => {
    const { markSpoiled, dispatch, getReport, getState, projectId } =
      await createPlan(NARROW_PANEL);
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
    const { markSpoiled, getSummary } = await createPlan(NARROW_PANEL);
    await markSpoiled();
    expect(getSummary()).toMatchObject({
      newStockCount: 1,
      offcuts: [{ widthMm: 414 }],
      wasteArea: 2440 * 406,
    });
  });

  it('on new stock adds to the count and cost, and withdraws the badge', async () => {
    const { markSpoiled, getSummary } = await createPlan({
      ...WIDE_PANEL,
      stock: [{ priceMinor: 6800 }],
    });
    await markSpoiled();
    expect(getSummary()).toMatchObject({ newStockCount: 2, stockCostMinor: 13600, badge: null });
  });

  it('reserves its rack offcut', async () => {
    const { markSpoiled, addRackOffcut, getRack, projectId } = await createPlan(WIDE_PANEL);
    addRackOffcut(LARGE_OFFCUT);
    await markSpoiled();
    expect(getRack()).toMatchObject([{ reservedByProjectId: projectId }]);
  });

  it('is out of date once its rack offcut is deleted', async () => {
    const { markSpoiled, addRackOffcut, dispatch, getReport } = await createPlan(WIDE_PANEL);
    const { id } = addRackOffcut(LARGE_OFFCUT);
    await markSpoiled();
    dispatch(deleteOffcut(id));
    expect(getReport().isCurrent).toBe(false);
  });

  it('is added once by a double tap', async () => {
    const { markSpoiled, getSources } = await createPlan(NARROW_PANEL);
    await Promise.all([markSpoiled(), markSpoiled()]);
    expect(getSources()).toHaveLength(1);
  });

  it('is refused when the project is edited while it is solved', async () => {
    const { markSpoiled, dispatch, projectId, partIds } = await createPlan(NARROW_PANEL);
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
    const project = await createPlan(overrides);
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
    const { markSpoiled, removeRecut, getSummary } = await createPlan(WIDE_PANEL);
    const summary = getSummary();
    await markSpoiled();
    removeRecut();
    expect(getSummary()).toEqual(summary);
  });

  it('is refused while a later recut depends on it', async () => {
    const { markSpoiled, removeRecut, getReport } = await createPlan(NARROW_PANEL);
    await markSpoiled();
    await markSpoiled({ ...PIECE, layoutId: getReport().recuts[0].id });
    expect(removeRecut(0).isValid).toBe(false);
  });

  it("is refused once another project has reserved the recut's offcut", async () => {
    const { markSpoiled, removeRecut, savePlanOffcuts, getRack, reserveElsewhere } =
      await createPlan(NARROW_PANEL);
    await markSpoiled();
    savePlanOffcuts();
    reserveElsewhere(getRack()[0].id);
    expect(removeRecut().isValid).toBe(false);
  });
});
