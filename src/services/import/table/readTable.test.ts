import { unwrapValue } from '../../../../tests/support';
import { readTable } from './readTable';

function readCells(text: string) {
  return unwrapValue(readTable(text)).rows.map(row => row.cells);
}

it('does not take decimal commas for the delimiter', () => {
  expect(unwrapValue(readTable('563,5\t287,5\n612,5\t318,5'))).toMatchObject({
    delimiter: '\t',
    rows: [{ cells: ['563,5', '287,5'] }, { cells: ['612,5', '318,5'] }],
  });
});

it.each([
  ['semicolons with decimal commas', '563,5;287,5;2', ';'],
  ['commas with a semicolon in a name', 'Side; left,720,560,2', ','],
  ['commas followed by tabs', 'Side,\t720,\t560,\t2', ','],
])('detects %s', (_, text, delimiter) => {
  expect(unwrapValue(readTable(text)).delimiter).toBe(delimiter);
});

it('uses a chosen delimiter', () => {
  expect(unwrapValue(readTable('a;720,5', ',')).rows[0].cells).toEqual(['a;720', '5']);
});

it.each(['\n', '\r\n', '\r'])('counts physical lines that end in %j', lineEnd => {
  const text = ['sep=,', '"Side', 'left",720', '', 'Top,600'].join(lineEnd);
  expect(unwrapValue(readTable(text)).rows.map(row => row.lineNumber)).toEqual([2, 5]);
});

it('composes accents, so that names from macOS match typed ones', () => {
  expect(readCells('Che\u0302ne,720')).toEqual([['Ch\u00eane', '720']]);
});

it('reads a quoted cell after a space', () => {
  expect(readCells('720, "Shelf, upper", 2')).toEqual([['720', 'Shelf, upper', '2']]);
});

it('confines an unclosed quote to its line', () => {
  expect(readCells('"Side,720\n"Top, wide",600')).toEqual([
    ['"Side', '720'],
    ['Top, wide', '600'],
  ]);
});

it('does not lose the row between two ditto marks', () => {
  expect(readCells('Side,720,Oak\nTop,600,"\nBack,500,"')).toHaveLength(3);
});

it.each([
  ['rows than a project holds', 'Side,720,560,2\n'.repeat(6000)],
  ['empty rows than any list has', `${',,\n'.repeat(60_000)}Side,720`],
])('refuses more %s', (_, text) => {
  expect(readTable(text)).toMatchObject({
    problem: expect.stringContaining('more than 5,000 rows'),
  });
});

it('does not count trailing rows of delimiters', () => {
  expect(readCells(`Side,720,560,\n${',,,\n'.repeat(100_000)}`)).toEqual([
    ['Side', '720', '560', ''],
  ]);
});

it('refuses text without rows', () => {
  expect(readTable(',,\n\n').isValid).toBe(false);
});
