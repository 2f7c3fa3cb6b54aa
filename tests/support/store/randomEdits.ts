import {
  createBandType,
  deleteBandType,
  deleteMaterial,
  updateBandType,
  updateMaterial,
} from '../../../src/store/materials/materialThunks';
import { deleteOffcut, restoreOffcut } from '../../../src/store/offcuts/offcutThunks';
import { saveOffcuts, undoSaveOffcuts } from '../../../src/store/offcuts/saveOffcutsThunks';
import { optimizeProject } from '../../../src/store/optimization/optimizationThunks';
import {
  addPart,
  copyPart,
  deletePart,
  movePart,
  restorePart,
  updatePart,
} from '../../../src/store/parts/partThunks';
import {
  deleteProject,
  duplicateProject,
  loadProject,
  renameProject,
  updateProject,
} from '../../../src/store/projects/projectThunks';
import { recutPiece, undoRecut } from '../../../src/store/recuts/recutThunks';
import { setStepChecked } from '../../../src/store/results/cutProgressSlice';
import { selectReport } from '../../../src/store/results/reportSelectors';
import {
  deleteStockItem,
  reserveOffcut,
  restoreStockItem,
  updateStockItem,
} from '../../../src/store/stock/stockThunks';
import type { AppStore, AppThunk } from '../../../src/store/types';
import type { Part, StockItem } from '../../../src/types';
import type { ReportLayout } from '../../../src/utils/report';
import { buildBands, buildBandType } from '../builders/records';
import { buildPartValues, createCabinet, createOffcut } from './projects';

/** A project stays small enough for the exact solver, whose plans do not depend on time. */
const MAX_ROW_COUNT = 5;
const NAMES = ["O'Neill; DROP TABLE parts", 'Półka ⅜ 🪚', '007', ''];

export interface EditContext {
  store: AppStore;
  /** Chooses among the records, and varies the values. */
  choice: number;
  /** The undo actions of earlier deletions. */
  undoActions: AppThunk<unknown>[];
}

type Edit = (context: EditContext) => unknown;

function chooseItem<Item>(items: Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

/** Returns an edit that applies `edit` to one of `listItems`, or does nothing if there is none. */
function createItemEdit<Item>(
  listItems: (store: AppStore, choice: number) => Item[] | Promise<Item[]>,
  edit: (item: Item, context: EditContext) => AppThunk<unknown>,
): Edit {
  return async context => {
    const item = chooseItem(await listItems(context.store, context.choice), context.choice >> 3);
    return item === undefined ? undefined : context.store.dispatch(edit(item, context));
  };
}

const listProjectIds = (store: AppStore) => Object.keys(store.getState().projects);
const listMaterialIds = (store: AppStore) => Object.keys(store.getState().materials);
const listBandTypeIds = (store: AppStore) => Object.keys(store.getState().bandTypes);
const listRackOffcuts = (store: AppStore) =>
  Object.values(store.getState().offcuts).filter(offcut => offcut.consumedByResultId === null);

async function openProject(store: AppStore, choice: number): Promise<string[]> {
  const projectId = chooseItem(listProjectIds(store), choice);
  return projectId && (await store.dispatch(loadProject(projectId))) ? [projectId] : [];
}

async function listParts(store: AppStore, choice: number): Promise<Part[]> {
  return (await openProject(store, choice)).flatMap(id => store.getState().parts[id]);
}

async function listPartsOfSmallProject(store: AppStore, choice: number): Promise<Part[]> {
  const parts = await listParts(store, choice);
  return parts.length < MAX_ROW_COUNT ? parts : [];
}

async function listStock(store: AppStore, choice: number): Promise<StockItem[]> {
  return (await openProject(store, choice)).flatMap(id => store.getState().stock[id]);
}

async function listLayouts(store: AppStore, choice: number) {
  return (await openProject(store, choice)).flatMap(projectId => {
    const layouts: ReportLayout[] = selectReport(store.getState(), projectId)?.layouts ?? [];
    return layouts.map(layout => ({ ...layout, projectId }));
  });
}

/** Dispatches `deletion`, and keeps the action that undoes it. */
function createUndoableDeletion<Deleted>(
  deletion: AppThunk<Deleted | null>,
  createUndo: (deleted: Deleted) => AppThunk<unknown>,
  { undoActions }: EditContext,
): AppThunk<unknown> {
  return dispatch => undoActions.push(createUndo(dispatch(deletion)!));
}

/** Everything that a user can do to the stored records, by name. */
export const RANDOM_EDITS: Record<string, Edit> = {
  createProject: ({ store }) => createCabinet(store),
  renameProject: createItemEdit(listProjectIds, (id, { choice }) =>
    renameProject(id, NAMES[choice % 4]),
  ),
  duplicateProject: createItemEdit(listProjectIds, duplicateProject),
  deleteProject: createItemEdit(listProjectIds, deleteProject),
  changeSettings: createItemEdit(openProject, (id, { choice }) =>
    updateProject(id, {
      kerfMm: (choice % 4) * 1.5875,
      edgeTrimMm: choice % 11,
      maxStageCount: choice % 3 ? null : 2,
      currency: choice % 2 ? 'JPY' : 'EUR',
    }),
  ),
  addPart: createItemEdit(listPartsOfSmallProject, ({ projectId, materialId }, { choice }) =>
    addPart(projectId, buildPartValues(materialId, { lengthMm: 100.05 + choice })),
  ),
  updatePart: createItemEdit(listParts, (part, { store, choice }) =>
    updatePart(part.projectId, part.id, {
      name: NAMES[choice % 4],
      bands: buildBands(chooseItem(listBandTypeIds(store), choice) ?? null),
    }),
  ),
  copyPart: createItemEdit(listPartsOfSmallProject, part => copyPart(part.projectId, part.id)),
  movePart: createItemEdit(listParts, (part, { choice }) =>
    movePart(part.projectId, part.id, choice % 5),
  ),
  deletePart: createItemEdit(listParts, (part, context) =>
    createUndoableDeletion(deletePart(part.projectId, part.id), restorePart, context),
  ),
  updateStockItem: createItemEdit(listStock, (item, { choice }) =>
    updateStockItem(item.projectId, item.id, { priceMinor: choice }),
  ),
  deleteStockItem: createItemEdit(listStock, (item, context) =>
    createUndoableDeletion(deleteStockItem(item.projectId, item.id), restoreStockItem, context),
  ),
  undo: ({ store, undoActions }) => undoActions.length > 0 && store.dispatch(undoActions.pop()!),
  updateMaterial: createItemEdit(listMaterialIds, (id, { choice }) =>
    updateMaterial(id, { kerfMm: choice % 2 ? 0 : null }),
  ),
  deleteMaterial: createItemEdit(listMaterialIds, deleteMaterial),
  createBandType: ({ store }) => store.dispatch(createBandType(buildBandType())),
  updateBandType: createItemEdit(listBandTypeIds, (id, { choice }) =>
    updateBandType(id, { thicknessMm: choice % 3 }),
  ),
  deleteBandType: createItemEdit(listBandTypeIds, deleteBandType),
  addOffcut: createItemEdit(
    listMaterialIds,
    (id, { store }) =>
      () =>
        createOffcut(store, id),
  ),
  reserveOffcut: createItemEdit(openProject, (id, { store, choice }) =>
    reserveOffcut(id, chooseItem(listRackOffcuts(store), choice)?.id ?? 'missing'),
  ),
  deleteOffcut: createItemEdit(listRackOffcuts, (offcut, context) =>
    createUndoableDeletion(deleteOffcut(offcut.id), () => restoreOffcut(offcut), context),
  ),
  optimize: createItemEdit(openProject, (id, { choice }) =>
    optimizeProject(id, { shouldReverseSave: choice % 2 === 0 }),
  ),
  saveOffcuts: createItemEdit(listLayouts, layout =>
    saveOffcuts(layout.projectId, layout.material.id),
  ),
  undoSaveOffcuts: createItemEdit(listLayouts, layout =>
    undoSaveOffcuts(layout.projectId, layout.material.id),
  ),
  recut: createItemEdit(listLayouts, ({ projectId, id }) =>
    recutPiece(projectId, { layoutId: id, copyIndex: 0, placementIndex: 0 }),
  ),
  undoRecut: createItemEdit(listLayouts, ({ projectId, id }) => undoRecut(projectId, id)),
  checkStep: createItemEdit(listLayouts, ({ projectId, id, layout }, { choice }) => dispatch => {
    const stepNumber = chooseItem(layout.cuts, choice)?.stepNumber;
    const step = { projectId, layoutId: id, copyIndex: 0, isChecked: choice % 3 > 0 };
    return stepNumber && dispatch(setStepChecked({ ...step, stepNumber }));
  }),
};
