import {
  buildBands,
  buildBandType,
  type InputOverrides,
} from '../../../../tests/support/builders/records';
import { buildSolvedReport } from '../../../../tests/support/builders/solved';
import { exportPages } from '../../../../tests/support/exportReport';
import { buildCutSteps, listFreedParts } from '../../../utils/cutSteps';
import { LABEL_SHEETS } from './labelSheets';

const REQUEST = { kind: 'labels', sheet: LABEL_SHEETS[0] } as const;

function exportLabelPages(overrides: InputOverrides) {
  return exportPages(buildSolvedReport(overrides, 200), REQUEST);
}

describe('buildLabelsPdf', () => {
  it('gives number, name, size, material, grain, banded edges and layout', async () => {
    const pages = await exportLabelPages({
      parts: [{ bands: buildBands('band', ['W1', 'L1']) }],
      bandTypes: [buildBandType()],
    });
    expect(pages).toEqual([
      '#1 Shelf 560 × 300 mm Birch plywood · 18 mm Grain along length ' +
        'Band L1 W1: White ABS · 23 mm wide Layout 1 · Cabinet',
    ]);
  });

  it('prints one label per piece, filling each page before the next', async () => {
    const pages = await exportLabelPages({ parts: [{ quantity: 45 }] });
    expect(pages.map(page => page.match(/#1 Shelf/g)!.length)).toEqual([21, 21, 3]);
  });

  it('follows the order in which the cuts free the parts', async () => {
    const report = buildSolvedReport({
      parts: [
        { lengthMm: 300, widthMm: 100, quantity: 2 },
        { lengthMm: 900, widthMm: 600, quantity: 2 },
        { lengthMm: 500, widthMm: 400, quantity: 3 },
      ],
    });
    const expectedNumbers = buildCutSteps(report.layouts[0])
      .flatMap(listFreedParts)
      .map(({ partId }) => `#${report.partsById[partId].partNumber}`);
    const [page] = await exportPages(report, REQUEST);
    expect(page.match(/#\d/g)).toEqual(expectedNumbers);
  });

  it('names the copy of a repeated layout', async () => {
    const [page] = await exportLabelPages({
      parts: [{ lengthMm: 2000, widthMm: 1000, quantity: 2 }],
    });
    expect(page.match(/sheet \d of 2/g)).toEqual(['sheet 1 of 2', 'sheet 2 of 2']);
  });

  it('gives the grain of a free part as it is laid out', async () => {
    const [page] = await exportLabelPages({
      parts: [{ lengthMm: 600, widthMm: 2000, grain: 'free' }],
    });
    expect(page).toContain('Grain along width');
  });

  it('shortens a long name and keeps the size whole', async () => {
    const [page] = await exportLabelPages({ parts: [{ name: 'Drawer front '.repeat(9) }] });
    expect(page).toMatch(/^#1 Drawer front [\w ]+… 560 × 300 mm/);
  });
});
