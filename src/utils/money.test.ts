import { MILLIMETRE_FORMAT as POUNDS } from '../../tests/support/builders/records';
import { formatMoney, formatMoneyInput, parseMoney } from './money';

const EUROS = { ...POUNDS, languageTag: 'de-DE', currency: 'EUR', decimalSeparator: ',' } as const;
const YEN = { ...POUNDS, languageTag: 'en-US', currency: 'JPY' };

it.each([
  ['£54.90', POUNDS],
  ['54,90\u00a0€', EUROS],
  ['¥5,490', YEN],
])('formats 5490 minor units as %s', (expected, format) => {
  expect(formatMoney(5490, format)).toBe(expected);
});

it('fills a field with the decimal separator of the locale', () => {
  expect(formatMoneyInput(5490, EUROS)).toBe('54,90');
});

describe('parseMoney', () => {
  it.each([
    ['54.9', 5490, POUNDS],
    ['£1,200', 120_000, POUNDS],
    ['19.99', 1999, EUROS],
    ['1.200,50 €', 120_050, EUROS],
    ['5,490', 5490, YEN],
    ['0', 0, POUNDS],
    [' ', null, POUNDS],
  ])('reads "%s" as %s', (text, expected, format) => {
    expect(parseMoney(text, format)).toEqual({ isValid: true, value: expected });
  });

  it.each([
    ['-5', 'Enter a price such as 42.50', POUNDS],
    ['1.999', 'Use at most 2 decimal places', POUNDS],
    ['5.5', 'Must be a whole number', YEN],
    ['100000000', 'Must be at most £99,999,999.99', POUNDS],
  ])('rejects "%s"', (text, problem, format) => {
    expect(parseMoney(text, format)).toEqual({ isValid: false, problem });
  });
});
