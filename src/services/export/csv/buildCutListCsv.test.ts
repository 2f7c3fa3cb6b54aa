import Papa from 'papaparse';
import {
  buildMaterial,
  INCH_FORMAT,
  MILLIMETRE_FORMAT,
  type InputOverrides,
} from '../../../../tests/support/builders/records';
import { buildSolvedReport } from '../../../../tests/support/builders/solved';
import { ExportTask } from '../exportTask';
import { buildCutListCsv } from '.';

async function readCutList(overrides: InputOverrides, format = MILLIMETRE_FORMAT) {
  const task = new ExportTask({ reportProgress() {}, isStopRequested: () => false });
  const csv = await buildCutListCsv(buildSolvedReport(overrides), format, task);
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

it('writes a cut with its layout, size and part', async () => {
  expect(await readCutList({ parts: [{ lengthMm: 2440, widthMm: 562.5 }] })).toMatchObject([
    {
      Layout: '1',
      Material: 'Birch plywood · 18 mm',
      Stock: '2440 × 1220 mm',
      Count: '1',
      Step: '1',
      Cut: 'Rip 562.5 mm off the sheet',
      'Size (mm)': '562.5',
      Gives: '#1 Shelf',
    },
  ]);
});

it('lists trim cuts', async () => {
  const rows = await readCutList({
    project: { edgeTrimMm: 10 },
    parts: [{ lengthMm: 2420, widthMm: 1200 }],
  });
  expect(rows.map(row => row.Cut)).toEqual(Array(4).fill(expect.stringMatching(/^Trim/)));
});

it('lists a part that needs no cut', async () => {
  expect(
    await readCutList({ parts: [{ lengthMm: 2440, widthMm: 1220, quantity: 3 }] }),
  ).toMatchObject([{ Count: '3', Cut: 'No cut is needed', Gives: '#1 Shelf' }]);
});

it('lists a part that is not placed', async () => {
  expect(await readCutList({ parts: [{ lengthMm: 2500, quantity: 2 }] })).toMatchObject([
    { Count: '2', Cut: 'Not placed', Gives: '#1 Shelf' },
  ]);
});

it('keeps a material named like a formula text', async () => {
  const [row] = await readCutList({
    materials: [buildMaterial({ name: '=1+1', thicknessMm: null })],
  });
  expect(row.Material).toBe("'=1+1");
});

it('gives a fraction its inch mark, so that it is no date', async () => {
  const [row] = await readCutList({ parts: [{ lengthMm: 2440, widthMm: 19.05 }] }, INCH_FORMAT);
  expect(row['Size (in)']).toBe('3/4"');
});
