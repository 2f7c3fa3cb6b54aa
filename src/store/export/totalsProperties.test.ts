import fc from 'fast-check';
import Papa from 'papaparse';
import { unwrapValue } from '../../../tests/support';
import {
  buildBands,
  buildBandType,
  buildMaterial,
  MILLIMETRE_FORMAT,
  TIMBER,
} from '../../../tests/support/builders/records';
import { exportPages } from '../../../tests/support/exportReport';
import { createProjectStore } from '../../../tests/support/store/projectStore';
import { listLabels } from '../../services/export/labels/listLabels';
import { TimeSlicer } from '../../services/TimeSlicer';
import { sumBy } from '../../utils/collections';
import { BAND_EDGES } from '../../utils/edges';
import { formatMoney } from '../../utils/money';
import type { Report } from '../../utils/report';
import { buildShoppingList } from '../../utils/shoppingList';
import { formatPartLabel } from '../../utils/text';
import { optimizeProject } from '../optimization/optimizationThunks';
import { recutPiece } from '../recuts/recutThunks';
import { reserveOffcut } from '../stock/stockThunks';

const SHEET_PRICE_MINOR = 6850;
const LENGTH_PRICE_MINOR = 1299;
const BAND_TYPE = buildBandType({ thicknessMm: 2, pricePerMeterMinor: 100 });

const partArbitrary = fc.record({
  // The longest parts fit on nothing, and the widest only when they may turn.
  lengthMm: fc.noBias(fc.integer({ min: 100, max: 2600 })),
  widthMm: fc.option(fc.noBias(fc.integer({ min: 60, max: 1300 }))),
  quantity: fc.integer({ min: 1, max: 2 }),
  grain: fc.constantFrom('fixed' as const, 'free' as const),
  bandedEdges: fc.subarray(BAND_EDGES),
});

const scenarioArbitrary = fc.record({
  parts: fc.array(partArbitrary, { minLength: 2, maxLength: 4 }),
  project: fc.record({
    units: fc.constantFrom('mm' as const, 'in_frac' as const, 'in_dec' as const),
    edgeTrimMm: fc.constantFrom(0, 10),
    maxStageCount: fc.constantFrom(null, 2 as const),
    cutDirection: fc.constantFrom('best' as const, 'cross' as const),
    isBandingDeducted: fc.boolean(),
  }),
  materialKerfMm: fc.constantFrom(null, 0, 4.4),
  stockGrain: fc.constantFrom('length' as const, 'width' as const, 'none' as const),
  isOffcutReserved: fc.boolean(),
  recutChoices: fc.array(fc.nat(99), { maxLength: 3 }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runScenario(scenario: Scenario): Promise<Report> {
  const project = await createProjectStore({
    project: scenario.project,
    materials: [buildMaterial({ kerfMm: scenario.materialKerfMm }), TIMBER],
    bandTypes: [BAND_TYPE],
    parts: [
      { bands: [] },
      ...scenario.parts.map(({ bandedEdges, ...part }) => ({
        ...part,
        bands: part.widthMm === null ? [] : buildBands(BAND_TYPE.id, bandedEdges),
      })),
    ],
    stock: [
      { grain: scenario.stockGrain, priceMinor: SHEET_PRICE_MINOR },
      { widthMm: null, priceMinor: LENGTH_PRICE_MINOR },
    ],
  });
  const { dispatch, projectId } = project;
  const offcut = project.addRackOffcut({ lengthMm: 1500, widthMm: 900 });
  if (scenario.isOffcutReserved) {
    unwrapValue(dispatch(reserveOffcut(projectId, offcut.id)));
  }
  await dispatch(optimizeProject(projectId));
  for (const choice of scenario.recutChoices) {
    const { layouts } = project.getReport();
    const { id: layoutId, layout } = layouts[choice % layouts.length];
    const placementIndex = choice % layout.placements.length;
    await dispatch(recutPiece(projectId, { layoutId, copyIndex: 0, placementIndex }));
  }
  return project.getReport();
}

function checkRandomReports(numRuns: number, check: (report: Report) => unknown) {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    await check(await runScenario(scenario));
  });
  return fc.assert(property, { seed: 21, numRuns });
}

async function readCutList(report: Report): Promise<Record<string, string>[]> {
  const [csv] = await exportPages(report, { kind: 'csv' });
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

function countRecuts(report: Report, partId: string): number {
  return report.recuts.filter(({ job }) => job.parts[0].id === partId).length;
}

/** Prices the stock that the cut list has the user fetch, and the banding of the parts list. */
async function computeTotalMinor(report: Report): Promise<number> {
  const firstSteps = (await readCutList(report)).filter(
    row => row.Layout !== '' && Number(row.Step) <= 1 && !row.Stock.startsWith('Offcut'),
  );
  const stockMinor = sumBy(
    firstSteps,
    row => Number(row.Count) * (row.Stock.includes('×') ? SHEET_PRICE_MINOR : LENGTH_PRICE_MINOR),
  );
  const bandingMm = sumBy(report.parts, ({ bands, lengthMm, widthMm, quantity }) =>
    sumBy(bands, ({ edge }) => quantity * ((edge.startsWith('L') ? lengthMm : widthMm!) + 20)),
  );
  return stockMinor + Math.round(bandingMm / 10);
}

describe('a random project with banding, a rack offcut and recuts', () => {
  it('has a cut list that gives each part as often as it is ordered or spoiled', () =>
    checkRandomReports(20, async report => {
      const rows = await readCutList(report);
      for (const part of report.parts) {
        const listedCount = sumBy(
          rows,
          row =>
            Number(row.Count) *
            [row.Gives, row.Leaves].filter(cell => cell === formatPartLabel(part)).length,
        );
        expect(listedCount).toBe(part.quantity + countRecuts(report, part.id));
      }
    }));

  it('has a label for each piece that is cut', () =>
    checkRandomReports(20, async report => {
      const unplacedParts = report.materials.flatMap(material => material.unplacedParts);
      expect(await listLabels(report, new TimeSlicer())).toHaveLength(
        sumBy(report.parts, part => part.quantity) -
          sumBy(unplacedParts, part => part.quantity) +
          report.recuts.length,
      );
    }));

  it('cuts each piece to its finished size less its bands, along the grain', () =>
    checkRandomReports(20, report => {
      for (const { layout, stock } of report.layouts.filter(({ job }) => job.kind === 'sheet')) {
        for (const { partId, width, height, isRotated } of layout.placements) {
          const { lengthMm, widthMm, bands, grain } = report.partsById[partId];
          const bandMm = report.project.isBandingDeducted ? BAND_TYPE.thicknessMm : 0;
          const longEdgeCount = bands.filter(({ edge }) => edge.startsWith('L')).length;
          expect(isRotated ? [height, width] : [width, height]).toEqual([
            lengthMm - bandMm * (bands.length - longEdgeCount),
            widthMm! - bandMm * longEdgeCount,
          ]);
          expect([isRotated ? 'width' : 'length', 'none']).toContain(
            grain === 'fixed' ? stock.grain : 'none',
          );
        }
      }
    }));

  it('has a shopping total that pays for the stock of its cut list and its banding', () =>
    checkRandomReports(20, async report => {
      expect(buildShoppingList(report, MILLIMETRE_FORMAT).total?.amount).toBe(
        formatMoney(await computeTotalMinor(report), MILLIMETRE_FORMAT),
      );
    }));

  it.each(['text', 'shopping-list', 'pdf'] as const)('states that total in the %s export', kind =>
    checkRandomReports(2, async report => {
      const text = (await exportPages(report, { kind })).join(' ');
      expect(text.replace('Total:', 'Total')).toContain(
        `Total ${formatMoney(await computeTotalMinor(report), MILLIMETRE_FORMAT)}`,
      );
    }),
  );
});
