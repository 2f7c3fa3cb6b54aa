import fc from 'fast-check';
import { INCH_FORMAT, MILLIMETRE_FORMAT } from '../../../tests/support/builders/records';
import { formatLength, parseLength, parseLengthInNotation, snapLength, toMillimetres } from '.';

const COMMA_FORMAT = { ...MILLIMETRE_FORMAT, decimalSeparator: ',' } as const;

describe('parseLength', () => {
  it.each([
    ['562.5', 562.5],
    ['562,5', 562.5],
    [' 562. ', 562],
    ['.5', 0.5],
    ['0', 0],
    ['1,200', 1200],
    ['1.200', 1.2],
    ['1 200,5', 1200.5],
    ['1\u202f200', 1200],
    ["1'200", 1200],
    ['2.460,0', 2460],
    ['562½', 562.5],
    ['62cm', 620],
    ['1.85 M', 1850],
    ['1,200 m', 1200],
    ['~ 848 mm', 848],
    ['24"', 609.6],
  ])('reads %s as %d mm in a millimetre project', (text, expectedMm) => {
    expect(parseLength(text, MILLIMETRE_FORMAT)).toEqual({ isValid: true, value: expectedMm });
  });

  it.each([
    ['23-1/4', 590.55],
    ['23 1/4"', 590.55],
    ['23¼', 590.55],
    ['23 − 1⁄4”', 590.55],
    ['23¹⁄₄', 590.55],
    ["23.25''", 590.55],
    ['≈23-1/4 in.', 590.55],
    ['0 7/8', 22.225],
    ['5/4', 31.75],
    ['16,375', 415.925],
    ['8 ft', 2438.4],
    ['3’ 4”', 1016],
    ["5'-10 1/2", 1790.7],
    ['5ft 10in', 1778],
    ['18mm', 18],
  ])('reads %s as %d mm in an inch project', (text, expectedMm) => {
    expect(parseLength(text, INCH_FORMAT)).toEqual({ isValid: true, value: expectedMm });
  });

  it('takes a point before three digits for grouping where the comma is the decimal separator', () => {
    expect(parseLength('1.200', COMMA_FORMAT)).toEqual({ isValid: true, value: 1200 });
  });

  it.each([
    '',
    'tbc',
    '-5',
    '23-',
    '23-5',
    '23 5',
    '231/4',
    '23-5/4',
    '1/0',
    '1.2.3',
    '1,20,0',
    '3/8/2025',
    '4-Mar',
    '1e3',
    '12 yd',
    '720 x 560',
    '1.5 1/2',
    '9'.repeat(400),
  ])('rejects "%s"', text => {
    expect(parseLength(text, INCH_FORMAT).isValid).toBe(false);
  });

  it('returns a snapped length or a problem for any text', () => {
    const symbol = fc.constantFrom(...'0123456789 .,-/\'"”¼≈', 'mm', 'ft', 'in', 'x');
    const anyText = fc.oneof(fc.string({ unit: symbol }), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(anyText, fc.constantFrom(COMMA_FORMAT, INCH_FORMAT), (text, format) => {
        const length = parseLength(text, format);
        return length.isValid
          ? length.value >= 0 && snapLength(length.value) === length.value
          : length.problem !== '';
      }),
      { seed: 1, numRuns: 20_000 },
    );
  });

  it('reads back every displayed multiple of 1/32 inch', () => {
    const format = { ...INCH_FORMAT, fractionDenominator: 32 } as const;
    for (let stepCount = 0; stepCount <= 32 * 120; stepCount++) {
      const mm = toMillimetres(stepCount * 31_750);
      expect(parseLength(formatLength(mm, format), format)).toEqual({ isValid: true, value: mm });
    }
  });
});

describe('parseLengthInNotation without a decimal separator', () => {
  const notation = { defaultUnit: 'mm', decimalSeparator: null } as const;

  it('names both readings of 1,180', () => {
    expect(parseLengthInNotation('1,180', notation)).toEqual({
      isValid: false,
      problem: '1,180 could mean 1180 or 1.18',
    });
  });

  it('takes the only reading within the length limit', () => {
    expect(parseLengthInNotation('562,125', notation)).toEqual({ isValid: true, value: 562.125 });
  });
});
