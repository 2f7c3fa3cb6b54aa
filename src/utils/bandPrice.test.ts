import { buildBands, buildBandType, INCH_FORMAT } from '../../tests/support/builders/records';
import { buildSolvedReport } from '../../tests/support/builders/solved';
import { toPricePerMeterMinor } from './bandPrice';
import { buildShoppingList } from './shoppingList';

it('charges 100 ft at 0.15 per foot as exactly 15.00', () => {
  const report = buildSolvedReport({
    project: { bandingAllowanceMm: 0 },
    bandTypes: [buildBandType({ pricePerMeterMinor: toPricePerMeterMinor(15, INCH_FORMAT) })],
    parts: [{ lengthMm: 1524, quantity: 10, bands: buildBands('band', ['L1', 'L2']) }],
  });
  expect(buildShoppingList(report, INCH_FORMAT).banding).toMatchObject([
    { quantity: '100 ft', unitPrice: '£0.15 per ft', costMinor: 1500 },
  ]);
});
