import { buildBands, buildBandType } from '../../../tests/support/builders/records';
import { buildSolvedReport } from '../../../tests/support/builders/solved';
import { exportPages, exportReport } from '../../../tests/support/exportReport';
import type { ExportRequest } from './createExportFile';
import { LABEL_SHEETS } from './labels/labelSheets';

const PDF: ExportRequest = { kind: 'pdf' };
const CSV: ExportRequest = { kind: 'csv' };
const TEXT: ExportRequest = { kind: 'text' };
const LABELS: ExportRequest = { kind: 'labels', sheet: LABEL_SHEETS[0] };
const SHOPPING_LIST: ExportRequest = { kind: 'shopping-list' };

describe('createExportFile', () => {
  it.each([
    [PDF, 'Hall 2 - cutting plan.pdf', 'application/pdf'],
    [LABELS, 'Hall 2 - labels.pdf', 'application/pdf'],
    [CSV, 'Hall 2 - cut list.csv', 'text/csv'],
    [TEXT, 'Hall 2 - cutting plan.txt', 'text/plain'],
    [SHOPPING_LIST, 'Hall 2 - shopping list.txt', 'text/plain'],
  ])('names file %# after the project', async (request, fileName, mimeType) => {
    const report = buildSolvedReport({ project: { name: 'Hall #2' } });
    expect(await exportReport(report, request)).toMatchObject({ fileName, mimeType });
  });

  it.each([PDF, LABELS, CSV, TEXT])('keeps half millimetres in $kind', async request => {
    const report = buildSolvedReport({ parts: [{ lengthMm: 562.5 }] });
    const text = (await exportPages(report, request)).join(' ');
    expect(text).toContain('562.5');
    expect(text).not.toMatch(/56[23](?!\.5)/);
  });

  it.each([PDF, LABELS, TEXT])('writes inch fractions in $kind', async request => {
    const report = buildSolvedReport({
      project: { units: 'in_frac' },
      parts: [{ lengthMm: 590.55, widthMm: 304.8 }],
    });
    expect((await exportPages(report, request)).join(' ')).toContain('23-1/4" × 12"');
  });

  it.each([PDF, TEXT, SHOPPING_LIST])('includes the banding allowance in $kind', async request => {
    const report = buildSolvedReport({
      parts: [{ lengthMm: 700, widthMm: 400, quantity: 3, bands: buildBands(null) }],
    });
    const [page] = await exportPages(report, request);
    expect(page).toContain('6.84 m');
    expect(page).toContain('12 edges');
  });

  it.each([PDF, LABELS, TEXT])('gives the saw size of a banded part in $kind', async request => {
    const report = buildSolvedReport({
      parts: [{ lengthMm: 716, widthMm: 396, bands: buildBands('band') }],
      bandTypes: [buildBandType({ thicknessMm: 2 })],
    });
    const [page] = await exportPages(report, request);
    expect(page).toContain('716 × 396');
    expect(page).toContain('712 × 392');
  });

  it.each([PDF, TEXT, SHOPPING_LIST])(
    'shows a missing price as missing in $kind',
    async request => {
      const [page] = await exportPages(buildSolvedReport(), request);
      expect(page).toContain('No price');
      expect(page).not.toContain('£');
    },
  );
});
