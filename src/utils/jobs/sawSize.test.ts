import { buildBands, buildBandType, buildPart } from '../../../tests/support/builders/records';
import { indexById } from '../collections';
import { getSawSize, hasSawSize } from './sawSize';

const BAND_TYPES = indexById([
  buildBandType({ id: 'thick', thicknessMm: 2 }),
  buildBandType({ id: 'thin', thicknessMm: 0.4 }),
]);
const DEDUCTING = { isBandingDeducted: true };

describe('getSawSize of a 716 × 396 door', () => {
  it.each([
    ['2 mm bands all round', buildBands('thick'), 712, 392],
    ['a band on one long edge', buildBands('thick', ['L1']), 716, 394],
    ['a band on one short edge', buildBands('thick', ['W2']), 714, 396],
    ['two types', [...buildBands('thick', ['L1']), ...buildBands('thin', ['L2'])], 716, 393.6],
    ['bands without a type', buildBands(null), 716, 396],
  ])('deducts %s', (_name, bands, sawLengthMm, sawWidthMm) => {
    const door = buildPart({ lengthMm: 716, widthMm: 396, bands });
    expect(getSawSize(door, DEDUCTING, BAND_TYPES)).toEqual({ sawLengthMm, sawWidthMm });
  });

  it('deducts nothing when the project switches the deduction off', () => {
    const door = buildPart({ lengthMm: 716, widthMm: 396, bands: buildBands('thick') });
    expect(getSawSize(door, { isBandingDeducted: false }, BAND_TYPES)).toEqual({
      sawLengthMm: 716,
      sawWidthMm: 396,
    });
  });
});

it('has no saw size when the bands are as thick as the part', () => {
  const sliver = buildPart({ widthMm: 4, bands: buildBands('thick') });
  expect(hasSawSize(getSawSize(sliver, DEDUCTING, BAND_TYPES))).toBe(false);
});
