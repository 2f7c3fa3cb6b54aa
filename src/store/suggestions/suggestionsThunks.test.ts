import {
  buildMaterial,
  PLYWOOD,
  type InputOverrides,
} from '../../../tests/support/builders/records';
import { createManualSolver } from '../../../tests/support/createManualSolver';
import {
  createOptimizedStore,
  createProjectStore,
} from '../../../tests/support/store/projectStore';
import { checkPlan } from '../../services/checker';
import { describeSuggestion } from '../../services/suggestions';
import { optimizeProject } from '../optimization/optimizationThunks';
import { updatePart } from '../parts/partThunks';
import { selectDisplayFormat } from '../projects/projectSelectors';
import { setStepChecked } from '../results/cutProgressSlice';
import { selectSuggestions } from './suggestionsSelectors';
import { applySuggestion, searchSuggestions, undoSuggestion } from './suggestionsThunks';

/** Needs two sheets, but only because of the trim. */
const TRIMMED_PAIR: InputOverrides = {
  project: { edgeTrimMm: 10 },
  parts: [{ lengthMm: 1210, widthMm: 600, quantity: 2 }],
};
/** The strip fits beside the panel only if it is rotated. */
const GRAIN_CONFLICT: InputOverrides = {
  parts: [
    { lengthMm: 2000, widthMm: 1220, name: 'Top' },
    { lengthMm: 1200, widthMm: 400 },
  ],
};

async function createSearchedStore(overrides: InputOverrides) {
  const project = await createOptimizedStore(overrides);
  const { dispatch, getState, projectId } = project;
  await dispatch(searchSuggestions(projectId));
  const getSuggestions = () => selectSuggestions(getState(), projectId);
  const format = selectDisplayFormat(getState(), projectId);
  const descriptions = getSuggestions().map(suggestion =>
    describeSuggestion(suggestion, project.getReport(), format),
  );
  return { ...project, getSuggestions, descriptions };
}

describe('searchSuggestions', () => {
  it.each<[string, InputOverrides]>([
    ['Trim 8 mm instead of 10 and this fits on 1 sheet', TRIMMED_PAIR],
    ['Trim only the top and left edges and this fits on 1 sheet', TRIMMED_PAIR],
    [
      'Trim 5/16" instead of 3/8" and this fits on 1 sheet',
      { ...TRIMMED_PAIR, project: { units: 'in_frac', edgeTrimMm: 9.525 } },
    ],
    [
      'Skip the 5 mm trim and this fits on 1 length',
      {
        project: { endTrimMm: 5 },
        parts: [
          { lengthMm: 1200, widthMm: null },
          { lengthMm: 1197, widthMm: null },
        ],
        stock: [{ widthMm: null }],
      },
    ],
    ['Let #2 Shelf rotate against the grain and this fits on 1 sheet', GRAIN_CONFLICT],
    [
      'Allow crosscuts first and this fits on 1 sheet',
      {
        project: { cutDirection: 'rip' },
        parts: [
          // Two full-width columns whose joints do not line up, so no rip can come first.
          { lengthMm: 1200, widthMm: 817 },
          { lengthMm: 1200, widthMm: 400 },
          { lengthMm: 1200, widthMm: 608.5, quantity: 2 },
        ],
      },
    ],
    [
      'Allow more than 2 cutting stages and this fits on 1 sheet',
      {
        project: { maxStageCount: 2 },
        parts: [
          { lengthMm: 2440, widthMm: 400 },
          { lengthMm: 1200, widthMm: 817 },
          { lengthMm: 1237, widthMm: 407, quantity: 2 },
        ],
      },
    ],
  ])('suggests "%s"', async (description, overrides) => {
    expect((await createSearchedStore(overrides)).descriptions).toContain(description);
  });

  it('suggests nothing when no relaxation saves stock', async () => {
    const parts = [{ lengthMm: 1300, widthMm: 700, quantity: 2 }];
    expect((await createSearchedStore({ ...TRIMMED_PAIR, parts })).descriptions).toEqual([]);
  });

  it('leaves the trim of a material alone, since other projects share it', async () => {
    const materials = [buildMaterial({ trimMm: 10 })];
    const { getSuggestions } = await createSearchedStore({ ...TRIMMED_PAIR, materials });
    expect(getSuggestions().map(({ relaxation }) => relaxation.kind)).toEqual(['trimmed-edges']);
  });

  it('yields the solver at once to a real run', async () => {
    const { runs, startSolver } = createManualSolver();
    const { dispatch, projectId } = await createProjectStore(TRIMMED_PAIR, { startSolver });
    const firstRun = dispatch(optimizeProject(projectId));
    runs[0].finish();
    await firstRun;
    const search = dispatch(searchSuggestions(projectId));
    dispatch(optimizeProject(projectId));
    expect(runs[1].isStopped).toBe(true);
    runs[1].finish();
    await search;
    expect(runs).toHaveLength(3);
  });

  it('withdraws its suggestions once cutting has begun', async () => {
    const { dispatch, getSuggestions, projectId } = await createSearchedStore(TRIMMED_PAIR);
    dispatch(
      setStepChecked({ projectId, layoutId: '0-0', copyIndex: 0, stepNumber: 1, isChecked: true }),
    );
    expect(getSuggestions()).toEqual([]);
  });
});

describe('applySuggestion', () => {
  it.each([
    ['a setting', TRIMMED_PAIR, { project: { edgeTrimMm: 8, kerfMm: 3 } }],
    ['a part', GRAIN_CONFLICT, { parts: [{ grain: 'fixed' }, { grain: 'free' }] }],
  ])(
    'changes %s and stores the plan that proves the saving',
    async (_name, overrides, expected) => {
      const { dispatch, getSuggestions, getReport, projectId } =
        await createSearchedStore(overrides);
      dispatch(applySuggestion(projectId, getSuggestions()[0]));
      expect(getReport()).toMatchObject({
        ...expected,
        isCurrent: true,
        materials: [{ newStockCount: 1 }],
      });
    },
  );

  it('brings a checked plan for every other material that the change affects', async () => {
    const { dispatch, getSuggestions, getReport, projectId } = await createSearchedStore({
      ...TRIMMED_PAIR,
      materials: [PLYWOOD, buildMaterial({ id: 'mdf', name: 'MDF' })],
      parts: [...TRIMMED_PAIR.parts!, { materialId: 'mdf' }],
      stock: [{}, { materialId: 'mdf' }],
    });
    dispatch(applySuggestion(projectId, getSuggestions()[0]));
    const { job, plan } = getReport().materials[1];
    expect(job.trimMm).toBe(8);
    expect(checkPlan(job, plan)).toEqual([]);
  });

  it('refuses a suggestion that an edit has overtaken', async () => {
    const { dispatch, getSuggestions, projectId, partIds } =
      await createSearchedStore(TRIMMED_PAIR);
    const [suggestion] = getSuggestions();
    dispatch(updatePart(projectId, partIds[0], { quantity: 3 }));
    expect(dispatch(applySuggestion(projectId, suggestion))).toBe(false);
  });

  it('applies a double tap once', async () => {
    const { dispatch, getSuggestions, projectId } = await createSearchedStore(TRIMMED_PAIR);
    const action = applySuggestion(projectId, getSuggestions()[0]);
    expect([dispatch(action), dispatch(action)]).toEqual([true, false]);
  });
});

describe('undoSuggestion', () => {
  async function applyFirstSuggestion() {
    const project = await createSearchedStore(TRIMMED_PAIR);
    const [suggestion] = project.getSuggestions();
    const undoAction = undoSuggestion(project.getResult()!, suggestion);
    project.dispatch(applySuggestion(project.projectId, suggestion));
    return { ...project, undoAction };
  }

  it('brings back the setting and the plan', async () => {
    const { dispatch, undoAction, getReport } = await applyFirstSuggestion();
    dispatch(undoAction);
    expect(getReport()).toMatchObject({
      isCurrent: true,
      project: { edgeTrimMm: 10 },
      materials: [{ newStockCount: 2 }],
    });
  });

  it('is refused after an edit', async () => {
    const { dispatch, undoAction, projectId, partIds } = await applyFirstSuggestion();
    dispatch(updatePart(projectId, partIds[0], { quantity: 3 }));
    expect(dispatch(undoAction).isValid).toBe(false);
  });
});
