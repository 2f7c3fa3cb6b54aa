import {
  createFileName,
  formatCount,
  formatList,
  formatPartLabel,
  joinLengths,
  preventLineBreaks,
} from './text';

it.each([
  [0, '0 parts'],
  [1, '1 part'],
  [1_200_000, '1,200,000 parts'],
])('formats a count of %d', (count, expected) => {
  expect(formatCount(count, 'part')).toBe(expected);
});

it('labels a part without a name by its number', () => {
  expect(formatPartLabel({ partNumber: 3, name: '' })).toBe('#3');
});

it.each([
  ['Półka', 'Półka - parts.csv'],
  ['../../a/b\\c', 'a b c - parts.csv'],
  ['50% #2\n"oak"?', '50 2 oak - parts.csv'],
  ['...', 'Ripwise - parts.csv'],
  ['🪚'.repeat(60), `${'🪚'.repeat(50)} - parts.csv`],
])('makes a safe file name from %j', (name, expected) => {
  expect(createFileName(name, 'parts', 'csv')).toBe(expected);
});

it.each([
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
])('lists %j as %s', (names, expectedText) => {
  expect(formatList(names)).toBe(expectedText);
});

it.each([
  ['strip A', 'strip\u00A0A'],
  ['95-15/16"', '95-\u206015/\u206016"'],
])('leaves no line break opportunity in %s', (text, expectedText) => {
  expect(preventLineBreaks(text)).toBe(expectedText);
});

it('keeps a figure with its unit', () => {
  expect(joinLengths('720 × 560 mm in 2 materials')).toBe('720 × 560\u00A0mm in 2 materials');
});

it('lets an inch size wrap only between its dimensions', () => {
  expect(joinLengths('23-1/4" × 11-1/2"')).toBe('23-\u20601/\u20604" × 11-\u20601/\u20602"');
});
