import { POINTS_PER_MILLIMETRE } from '../paperSizes';
import { getLabelBounds, LABEL_SHEETS } from './labelSheets';

describe('getLabelBounds', () => {
  it.each([
    // Left margin, top margin, horizontal pitch and vertical pitch, in millimetres.
    ['Avery L7160', [7.21, 15.15, 66.04, 38.1]],
    ['Avery Zweckform 3475', [0, 4.5, 70, 36]],
    ['Avery L7163', [4.67, 15.15, 101.6, 38.1]],
    ['Avery 5160', [4.76, 12.7, 69.85, 25.4]],
    ['Avery 5162', [3.97, 21.17, 106.36, 33.87]],
    ['Avery 5163', [3.97, 12.7, 106.36, 50.8]],
  ])('matches the grid of %s', (productName, expectedMm) => {
    const sheet = LABEL_SHEETS.find(candidate => candidate.productName === productName)!;
    const first = getLabelBounds(sheet, 0);
    const diagonal = getLabelBounds(sheet, sheet.columnCount + 1);
    const points = [first.x, first.y, diagonal.x - first.x, diagonal.y - first.y];
    expect(points.map(value => value / POINTS_PER_MILLIMETRE)).toEqual(
      expectedMm.map(value => expect.closeTo(value, 1)),
    );
  });
});
