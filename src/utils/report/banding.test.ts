import {
  buildBands,
  buildBandType,
  buildProjectInput,
  type InputOverrides,
} from '../../../tests/support/builders/records';
import { indexById } from '../collections';
import { getBandingTotals } from './banding';

const LONG_EDGES = buildBands(null, ['L1', 'L2']);

function getTotals(overrides: InputOverrides) {
  const { parts, project, bandTypes } = buildProjectInput(overrides);
  return getBandingTotals(parts, project, indexById(bandTypes));
}

it.each([
  ['two long edges', { lengthMm: 500, widthMm: 300, quantity: 2, bands: LONG_EDGES }, 2080, 4],
  ['four edges', { lengthMm: 700, widthMm: 400, quantity: 3, bands: buildBands(null) }, 6840, 12],
])('adds the allowance to each of %s', (_name, part, lengthMm, edgeCount) => {
  expect(getTotals({ parts: [part] })).toMatchObject([{ lengthMm, edgeCount }]);
});

it("uses the project's allowance", () => {
  const parts = [{ lengthMm: 500, bands: LONG_EDGES }];
  expect(getTotals({ parts, project: { bandingAllowanceMm: 0 } })[0].lengthMm).toBe(1000);
});

it('charges each band type at its own price', () => {
  const totals = getTotals({
    bandTypes: [
      buildBandType({ id: 'narrow', pricePerMeterMinor: 100 }),
      buildBandType({ id: 'wide', pricePerMeterMinor: 300 }),
    ],
    parts: [
      { lengthMm: 980, widthMm: 300, bands: buildBands('narrow', ['L1', 'L2']) },
      { lengthMm: 480, widthMm: 480, bands: buildBands('wide') },
    ],
  });
  expect(totals).toMatchObject([
    { lengthMm: 2000, costMinor: 200 },
    { lengthMm: 2000, costMinor: 600 },
  ]);
});

it('measures finished edges, not sawn ones', () => {
  const totals = getTotals({
    bandTypes: [buildBandType({ thicknessMm: 2 })],
    parts: [{ lengthMm: 716, widthMm: 396, bands: buildBands('band') }],
  });
  expect(totals[0].lengthMm).toBe(2 * (716 + 396) + 4 * 20);
});

it('gives no cost for a band type priced in another currency', () => {
  const totals = getTotals({
    bandTypes: [buildBandType({ pricePerMeterMinor: 100, currency: 'JPY' })],
    parts: [{ bands: buildBands('band') }],
  });
  expect(totals[0].costMinor).toBeNull();
});
