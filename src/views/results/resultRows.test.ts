import { MILLIMETRE_FORMAT, type InputOverrides } from '../../../tests/support/builders/records';
import { buildSolvedReport } from '../../../tests/support/builders/solved';
import { buildResultRows, type ResultRow } from './resultRows';

const OVERSIZED_PARTS = Array.from({ length: 5 }, () => ({ lengthMm: 2500 }));

function buildRows(overrides: InputOverrides, type: ResultRow['type'], isExpanded = false) {
  const rows = buildResultRows(buildSolvedReport(overrides), [], MILLIMETRE_FORMAT, isExpanded);
  return rows.filter(row => row.type === type);
}

it('gives all parts of a material without stock one row', () => {
  expect(buildRows({ parts: [{}, {}], stock: [] }, 'unplaced')).toMatchObject([
    { parts: [{}, {}] },
  ]);
});

it('gives a material with nothing placed no summary', () => {
  expect(buildRows({ stock: [] }, 'summary')).toEqual([]);
});

it.each([
  [2, false],
  [5, true],
])('shows %d of five unplaced parts when isExpanded is %s', (rowCount, isExpanded) => {
  expect(buildRows({ parts: OVERSIZED_PARTS }, 'unplaced', isExpanded)).toHaveLength(rowCount);
});

it('heads the layouts of each of several materials with its name and stock size', () => {
  const overrides = { parts: [{}, { widthMm: null }], stock: [{}, { widthMm: null }] };
  expect(buildRows(overrides, 'heading')).toMatchObject([
    { title: 'Birch plywood · 18 mm', detail: '2440 × 1220 mm' },
    { title: 'Oak 45 × 20', detail: '2400 mm' },
  ]);
});

it('states the stock size on each layout when the sizes differ', () => {
  const parts = [{ lengthMm: 2440, widthMm: 1220 }, {}];
  const rows = buildRows({ parts, stock: [{}, { lengthMm: 600, widthMm: 400 }] }, 'layout');
  expect(rows).toMatchObject([{ hasStockSize: true }, { hasStockSize: true }]);
});
