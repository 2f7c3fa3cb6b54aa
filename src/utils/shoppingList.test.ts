import {
  buildBands,
  buildBandType,
  MILLIMETRE_FORMAT,
  type InputOverrides,
} from '../../tests/support/builders/records';
import { buildSolvedReport } from '../../tests/support/builders/solved';
import { buildShoppingList } from './shoppingList';

const TWO_SHEETS_OF_PARTS = { lengthMm: 2000, widthMm: 1000, quantity: 2 };
const RACK_OFFCUT = { lengthMm: 900, widthMm: 600, count: 1, offcutId: 'offcut' };

function buildList(overrides: InputOverrides) {
  return buildShoppingList(buildSolvedReport(overrides), MILLIMETRE_FORMAT);
}

describe('buildShoppingList', () => {
  it('lists stock by material and size, with its unit price', () => {
    const { stock } = buildList({
      parts: [TWO_SHEETS_OF_PARTS, { lengthMm: 1000, widthMm: null }],
      stock: [{ priceMinor: 6800 }, { widthMm: null, priceMinor: 940 }],
    });
    expect(stock).toMatchObject([
      {
        name: 'Birch plywood · 18 mm',
        detail: '2440 × 1220 mm',
        quantity: '2 sheets',
        unitPrice: '£68.00 each',
        costMinor: 13600,
      },
      { name: 'Oak 45 × 20', detail: '2400 mm', quantity: '1 length', costMinor: 940 },
    ]);
  });

  it('states the grain of sheets whose grain runs along the width', () => {
    const { stock } = buildList({ stock: [{ grain: 'width' }] });
    expect(stock[0].detail).toBe('2440 × 1220 mm, grain along width');
  });

  it('charges each band type at its own price', () => {
    const { banding, total } = buildList({
      parts: [
        { lengthMm: 980, widthMm: 300, bands: buildBands('narrow', ['L1', 'L2']) },
        { lengthMm: 480, widthMm: 480, bands: buildBands('wide') },
      ],
      stock: [{ priceMinor: 0 }],
      bandTypes: [
        buildBandType({ id: 'narrow', pricePerMeterMinor: 100 }),
        buildBandType({ id: 'wide', pricePerMeterMinor: 300 }),
      ],
    });
    expect(banding).toMatchObject([
      { quantity: '2 m', unitPrice: '£1.00 per m' },
      { quantity: '2 m', unitPrice: '£3.00 per m' },
    ]);
    expect(total).toEqual({ label: 'Total', amount: '£8.00', note: null });
  });

  it('gives a subtotal while an item has no price', () => {
    const { total } = buildList({
      parts: [{ bands: buildBands(null) }],
      stock: [{ priceMinor: 6800 }],
    });
    expect(total).toEqual({
      label: 'Subtotal',
      amount: '£68.00',
      note: 'Leaves out 1 item with no price.',
    });
  });

  it('gives no amount when nothing has a price', () => {
    expect(buildList({}).total?.amount).toBeNull();
  });

  it('shows no unit price for a band type priced in another currency', () => {
    const { banding } = buildList({
      parts: [{ bands: buildBands('band') }],
      bandTypes: [buildBandType({ pricePerMeterMinor: 100, currency: 'JPY' })],
    });
    expect(banding).toMatchObject([{ unitPrice: null, costMinor: null }]);
  });

  it('lists a rack offcut as owned, with nothing to buy', () => {
    expect(buildList({ stock: [{ priceMinor: 6800 }, RACK_OFFCUT] })).toMatchObject({
      stock: [],
      owned: [{ quantity: '1 offcut', detail: '900 × 600 mm' }],
      total: null,
    });
  });

  it('warns that unplaced parts have no stock on the list', () => {
    const { unplacedWarning } = buildList({ parts: [{}, { lengthMm: 2500, quantity: 2 }] });
    expect(unplacedWarning).toBe(
      '2 parts are not in the plan, so this list has no stock for them.',
    );
  });
});
