import { createTestServices, unwrapValue } from '../../../tests/support';
import { readList } from '../../../tests/support/importLists';
import { startStore } from '../../../tests/support/store';
import { planImport } from '../../services/import';
import { selectBandTypes } from '../materials/bandTypesSlice';
import { selectMaterials } from '../materials/materialsSlice';
import { optimizeProject } from '../optimization/optimizationThunks';
import { selectParts } from '../parts/partsSlice';
import { createProject, deleteProject } from '../projects/projectThunks';
import { selectReport } from '../results/reportSelectors';
import { addStockItem } from '../stock/stockThunks';
import { selectImportTarget } from './importSelectors';
import { importParts, pickListFile, readClipboardList, undoImport } from './importThunks';

const LIST = 'Name,L,W,Qty,Material,L1\nSide,720,560,2,Birch,ABS (1 x 23)\nBack,700,500,1,MDF,';
const NO_RECORDS = { parts: [], materials: [], bandTypes: [] };

async function openProject(list = LIST) {
  const services = createTestServices();
  const store = await startStore(services);
  const projectId = store.dispatch(createProject('Cabinet')).id;
  const createPlan = () =>
    unwrapValue(planImport(readList(list).parts, selectImportTarget(store.getState(), projectId)!));
  return {
    services,
    dispatch: store.dispatch,
    getState: store.getState,
    projectId,
    createPlan,
    importList: () => unwrapValue(store.dispatch(importParts(projectId, createPlan()))),
    getRecords: () => ({
      parts: selectParts(store.getState(), projectId),
      materials: selectMaterials(store.getState()),
      bandTypes: selectBandTypes(store.getState()),
    }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('importParts', () => {
  it('links the parts to the materials and band types that it creates', async () => {
    const { importList, getRecords } = await openProject();
    importList();
    const { parts, materials, bandTypes } = getRecords();
    expect(parts).toMatchObject([
      { partNumber: 1, materialId: materials[0].id, bands: [{ bandTypeId: bandTypes[0].id }] },
      { partNumber: 2, materialId: materials[1].id, bands: [] },
    ]);
  });

  it('creates nothing when the parts are refused', async () => {
    const { dispatch, projectId, createPlan, getRecords } = await openProject();
    const plan = createPlan();
    dispatch(deleteProject(projectId));
    dispatch(importParts(projectId, plan));
    expect(getRecords()).toEqual(NO_RECORDS);
  });
});

describe('undoImport', () => {
  it('removes the parts, materials and band types', async () => {
    const { dispatch, importList, getRecords } = await openProject();
    dispatch(undoImport(importList()));
    expect(getRecords()).toEqual(NO_RECORDS);
  });

  it('keeps what was there before', async () => {
    const { dispatch, importList, getRecords } = await openProject();
    importList();
    const recordsBefore = getRecords();
    dispatch(undoImport(importList()));
    expect(getRecords()).toEqual(recordsBefore);
  });

  it('keeps a material that later parts use', async () => {
    const { dispatch, importList, getRecords } = await openProject();
    const firstReceipt = importList();
    importList();
    dispatch(undoImport(firstReceipt));
    expect(getRecords().materials).toHaveLength(2);
  });
});

describe('reading a list', () => {
  it('says that the clipboard is empty', async () => {
    const { services, dispatch } = await openProject();
    services.setClipboard(' \n');
    expect(await dispatch(readClipboardList())).toMatchObject({
      problem: expect.stringContaining('clipboard is empty'),
    });
  });

  it('gives null when the picker is cancelled', async () => {
    const { dispatch } = await openProject();
    expect(await dispatch(pickListFile())).toBeNull();
  });

  it.each([
    ['over 5 MB', new Uint8Array(5 * 1024 * 1024 + 1), 'over 5 MB'],
    ['in Latin-1', Buffer.from('Côté,720', 'latin1'), 'CSV UTF-8'],
    ['in UTF-16 without a byte order mark', Buffer.from('Side,720', 'utf16le'), 'CSV UTF-8'],
  ])('refuses a file %s', async (_, bytes, cause) => {
    const { services, dispatch } = await openProject();
    services.setPickedFile('parts.csv', bytes);
    expect(await dispatch(pickListFile())).toMatchObject({
      problem: expect.stringContaining(cause),
    });
  });
});

it('gives one name at two thicknesses a sheet of each', async () => {
  const list = 'L,W,Material,Thickness\n500,300,Birch,18\n500,300,Birch,6';
  const { dispatch, getState, importList, projectId } = await openProject(list);
  for (const materialId of importList().materialIds) {
    const size = { lengthMm: 2440, widthMm: 1220, grain: 'length' } as const;
    dispatch(addStockItem(projectId, { ...size, materialId, count: null, priceMinor: null }));
  }
  await dispatch(optimizeProject(projectId));
  expect(selectReport(getState(), projectId)?.materials).toMatchObject([
    { material: { thicknessMm: 18 }, newStockCount: 1 },
    { material: { thicknessMm: 6 }, newStockCount: 1 },
  ]);
});
