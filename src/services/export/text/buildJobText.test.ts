import { buildSolvedReport } from '../../../../tests/support/builders/solved';
import { exportReport } from '../../../../tests/support/exportReport';
import { SAFETY_NOTICE } from '../../../utils/safetyNotice';

describe('buildJobText', () => {
  let text: string;
  beforeAll(async () => {
    const report = buildSolvedReport({
      project: { cutDirection: 'rip', edgeTrimMm: 10, trimmedEdges: ['top'] },
      parts: [
        { name: 'Top', lengthMm: 2000, widthMm: 1000, quantity: 2 },
        { name: 'Worktop', lengthMm: 2500 },
      ],
      stock: [{ priceMinor: 6800 }],
    });
    text = (await exportReport(report, { kind: 'text' })).content;
  });

  it.each([
    [
      'unplaced parts first',
      'Cutting plan\n\nNOT IN THIS PLAN\n\n• #2 Worktop ×1. It is 2500 × 300',
    ],
    ['the stock used', 'Birch plywood · 18 mm\n2 sheets · Fewest possible'],
    ['kerf and trim', 'Kerf 3 mm · trim 10 mm on top'],
    [
      'the shopping list',
      '• 2 sheets of Birch plywood · 18 mm, 2440 × 1220 mm\n  £136.00 (£68.00 each)',
    ],
    ['the parts', '#1 Top: 2000 × 1000 mm, qty 2'],
    ['each layout with its count', 'LAYOUT 1 ×2\nBirch plywood · 18 mm · 2440 × 1220 mm'],
    ['one numbered cut to a line', '\n2. Rip 1000 mm off the sheet → Strip A'],
    ['the safety notice', SAFETY_NOTICE],
  ])('gives %s', (_name, expectedText) => {
    expect(text).toContain(expectedText);
  });
});
