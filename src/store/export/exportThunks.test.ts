import { Buffer } from 'node:buffer';
import { createTestServices } from '../../../tests/support';
import { readPdfPages } from '../../../tests/support/readPdfPages';
import { startStore } from '../../../tests/support/store';
import { LABEL_SHEETS } from '../../services/export/labels/labelSheets';
import type { Services } from '../../services/types';
import { optimizeProject } from '../optimization/optimizationThunks';
import { updateProject } from '../projects/projectThunks';
import { createSampleProject } from '../projects/sampleProjectThunks';
import { recutPiece } from '../recuts/recutThunks';
import { selectReport } from '../results/reportSelectors';
import { endExport, selectActiveExport } from './exportSlice';
import { exportPlan } from './exportThunks';

const PDF = { kind: 'pdf' } as const;
const TEXT = { kind: 'text' } as const;

async function createOptimizedProject(overrides: Partial<Services> = {}) {
  const services = createTestServices(overrides);
  const { startSolver } = services;
  services.startSolver = (request, onProgress) =>
    startSolver({ ...request, timeLimitMs: 50 }, onProgress);
  const store = await startStore(services);
  const projectId = store.dispatch(createSampleProject()).id;
  await store.dispatch(optimizeProject(projectId));
  return { store, projectId, sharedFiles: services.sharedFiles };
}

describe('exportPlan', () => {
  it('shares the file', async () => {
    const { store, projectId, sharedFiles } = await createOptimizedProject();
    expect(await store.dispatch(exportPlan(projectId, TEXT))).toEqual({ status: 'shared' });
    expect(sharedFiles).toMatchObject([{ fileName: 'Kitchen base run - cutting plan.txt' }]);
  });

  it('refuses an out-of-date plan', async () => {
    const { store, projectId, sharedFiles } = await createOptimizedProject();
    store.dispatch(updateProject(projectId, { kerfMm: 4 }));
    expect(await store.dispatch(exportPlan(projectId, PDF))).toEqual({
      status: 'refused',
      problem: expect.stringContaining('out of date'),
    });
    expect(sharedFiles).toEqual([]);
  });

  it('refuses a plan that goes out of date during the export', async () => {
    const { store, projectId, sharedFiles } = await createOptimizedProject();
    const outcome = store.dispatch(exportPlan(projectId, TEXT));
    store.dispatch(updateProject(projectId, { kerfMm: 4 }));
    expect(await outcome).toMatchObject({ status: 'refused' });
    expect(sharedFiles).toEqual([]);
  });

  it('shares one file after a double tap', async () => {
    const { store, projectId, sharedFiles } = await createOptimizedProject();
    await Promise.all([1, 2].map(() => store.dispatch(exportPlan(projectId, TEXT))));
    expect(sharedFiles).toHaveLength(1);
  });

  it('reports progress that rises to 1', async () => {
    const { store, projectId } = await createOptimizedProject();
    const fractions: number[] = [];
    store.subscribe(() => {
      const activeExport = selectActiveExport(store.getState());
      if (activeExport) fractions.push(activeExport.fraction);
    });
    await store.dispatch(exportPlan(projectId, PDF));
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  });

  it('shares nothing after a cancel, and leaves the next export running', async () => {
    const { store, projectId, sharedFiles } = await createOptimizedProject();
    const cancelledOutcome = store.dispatch(exportPlan(projectId, PDF));
    store.dispatch(endExport());
    const nextOutcome = store.dispatch(exportPlan(projectId, TEXT));
    expect(await Promise.all([cancelledOutcome, nextOutcome])).toEqual([
      { status: 'cancelled' },
      { status: 'shared' },
    ]);
    expect(sharedFiles).toMatchObject([{ mimeType: 'text/plain' }]);
  });

  it('fails and allows a retry when shareFile rejects', async () => {
    const { store, projectId } = await createOptimizedProject({
      shareFile: () => Promise.reject(new Error('ENOSPC')),
    });
    expect(await store.dispatch(exportPlan(projectId, PDF))).toEqual({ status: 'failed' });
    expect(selectActiveExport(store.getState())).toBeNull();
  });

  it('ends the labels with the replacement of a spoiled piece', async () => {
    const { store, projectId, sharedFiles } = await createOptimizedProject();
    const [{ id: layoutId }] = selectReport(store.getState(), projectId)!.layouts;
    await store.dispatch(recutPiece(projectId, { layoutId, copyIndex: 0, placementIndex: 0 }));
    await store.dispatch(exportPlan(projectId, { kind: 'labels', sheet: LABEL_SHEETS[0] }));
    const text = readPdfPages(Buffer.from(sharedFiles[0].content, 'base64')).join(' ');
    expect(text).toMatch(/Layout \d+ \(recut\) · Kitchen base run$/);
  });
});
