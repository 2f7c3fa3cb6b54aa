import { INCH_FORMAT } from '../../../tests/support/builders/records';
import { applyFractionKey, parseLength, type FractionKey } from '.';

it('stores 23 and ¼ as 590.55 mm', () => {
  const text = applyFractionKey('23', '¼');
  expect(parseLength(text, INCH_FORMAT)).toEqual({ isValid: true, value: 590.55 });
});

it.each<[string, FractionKey, string]>([
  ['', '¾', '3/4'],
  ['23-', '¼', '23-1/4'],
  ['23-1/4', '½', '23-1/2'],
  ['15/16', '½', '1/2'],
  ['23.5', '¼', '23-1/4'],
  ['≈23-1/4', '⅛', '23-1/8'],
  ['23"', '¼', '23-1/4"'],
  ["5' 10", '½', "5' 10-1/2"],
  ['23', '−', '23-'],
  ['23-5', '/16', '23-5/16'],
  ['23-5/16', '/32', '23-5/32'],
  ['5', '/16', '5/16'],
])('turns "%s" and %s into "%s"', (text, key, expected) => {
  expect(applyFractionKey(text, key)).toBe(expected);
});

it.each<[string, FractionKey]>([
  ['', '−'],
  ['23-', '−'],
  ['', '/16'],
  ['23-', '/16'],
  ['23.5', '/32'],
])('leaves "%s" as it is for %s', (text, key) => {
  expect(applyFractionKey(text, key)).toBe(text);
});
