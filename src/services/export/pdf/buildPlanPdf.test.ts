import { PDFDocument } from 'pdf-lib';
import { createTestServices } from '../../../../tests/support';
import {
  buildBands,
  buildBandType,
  type InputOverrides,
} from '../../../../tests/support/builders/records';
import { buildSolvedReport } from '../../../../tests/support/builders/solved';
import { exportPages, exportReport } from '../../../../tests/support/exportReport';
import { SAFETY_NOTICE } from '../../../utils/safetyNotice';

const SOLVER_TIME_LIMIT_MS = 200;

function exportPlanPages(overrides: InputOverrides) {
  return exportPages(buildSolvedReport(overrides, SOLVER_TIME_LIMIT_MS), { kind: 'pdf' });
}

function countOccurrences(text: string, search: string) {
  return text.split(search).length - 1;
}

describe('the summary page', () => {
  let page: string;
  beforeAll(async () => {
    [page] = await exportPlanPages({
      parts: [{}, { name: 'Worktop', lengthMm: 2500 }],
      stock: [{ priceMinor: 6800 }],
    });
  });

  it.each([
    ['the shopping list', 'Birch plywood · 18 mm 2440 × 1220 mm 1 sheet £68.00 each £68.00'],
    ['the total', 'Total £68.00'],
    ['each unplaced part with its reason', '#2 Worktop 1 It is 2500 × 300 mm'],
    ['the safety notice', SAFETY_NOTICE],
  ])('has %s', (_name, expectedText) => {
    expect(page).toContain(expectedText);
  });
});

describe('a layout page', () => {
  let page: string;
  beforeAll(async () => {
    [, page] = await exportPlanPages({
      project: { cutDirection: 'rip' },
      parts: [{ name: 'Top', lengthMm: 2000, widthMm: 1000, quantity: 3 }],
    });
  });

  it.each([
    ['the count', 'Layout 1 ×3'],
    ['the labelled drawing', '#1 Top 2000 × 1000 Offcut'],
    ['the key', 'Per sheet #1 Top 2000 × 1000 1'],
    ['the numbered cuts', '1. Rip 1000 mm off the sheet'],
  ])('has %s', (_name, expectedText) => {
    expect(page).toContain(expectedText);
  });
});

describe('a list of 120 parts', () => {
  const parts = Array.from({ length: 120 }, (_, index) => ({
    name: `Panel ${index + 1} of the tall larder unit that stands beside the oven housing`,
    lengthMm: 400 + index,
    widthMm: 300,
  }));
  let pages: string[];
  beforeAll(async () => {
    pages = await exportPlanPages({ parts });
  });

  it('has every row once and whole on one page', () => {
    const text = pages.join('\n');
    const counts = parts.map(({ name, lengthMm }, index) =>
      countOccurrences(text, `#${index + 1} ${name} ${lengthMm} × 300 1 Fixed`),
    );
    expect(counts).toEqual(parts.map(() => 1));
  });

  it('repeats its header on each of its pages', () => {
    const listPages = pages.filter(page => page.includes(' Fixed '));
    expect(listPages.length).toBeGreaterThan(2);
    for (const page of listPages) expect(page).toContain('No. Name Size Qty Grain Layouts');
  });

  it('numbers every page', () => {
    pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
  });
});

describe('small parts', () => {
  it('are each labelled on the page of their sheet', async () => {
    const [, page] = await exportPlanPages({
      parts: [
        { lengthMm: 2000, widthMm: 1000 },
        { name: 'Block', lengthMm: 60, widthMm: 30, quantity: 6 },
      ],
    });
    expect(countOccurrences(page, '#2 60 × 30')).toBe(6);
  });

  it.each([
    ['a sliver', { lengthMm: 2400, widthMm: 4 }, '#2 2400 × 4'],
    ['a banded sliver', { lengthMm: 5, widthMm: 900, bands: buildBands(null) }, '#2 5 × 900'],
    ['a 2 mm square', { lengthMm: 2, widthMm: 2 }, '#2 2 × 2'],
    ['a short linear part', { lengthMm: 12, widthMm: null }, '#2 12'],
  ])('include %s', async (_name, part, expectedLabel) => {
    const pages = await exportPlanPages({ parts: [{}, part], stock: [{}, { widthMm: null }] });
    expect(pages.join(' ')).toContain(expectedLabel);
  });

  it('each show number and size when the key is longer than a page', async () => {
    const parts = Array.from({ length: 300 }, (_, index) => ({
      name: 'Tile',
      lengthMm: 20 + (index % 90),
      widthMm: 15 + (index % 47),
      bands: index % 3 === 0 ? buildBands(null) : [],
    }));
    const detailText = (await exportPlanPages({ parts }))
      .filter(page => page.includes('Detail'))
      .join(' ');
    const missingLabels = parts
      .map(({ lengthMm, widthMm }, index) => `#${index + 1} ${lengthMm} × ${widthMm}`)
      .filter(label => !detailText.includes(label));
    expect(missingLabels).toEqual([]);
  });
});

describe('names', () => {
  it.each(['Półka ⅜', 'Полка', 'Ράφι', 'office (a) \\ <b> ET'])('prints %s', async name => {
    const [page] = await exportPlanPages({ parts: [{ name }] });
    expect(page).toContain(`#1 ${name} 560 × 300`);
  });

  it('keeps the number and size of a part whose name the font lacks', async () => {
    const [page] = await exportPlanPages({ parts: [{ name: '棚板🪵' }] });
    expect(page).toContain('#1 \uFFFD\uFFFD\uFFFD 560 × 300');
  });

  it('wraps a name that has no spaces', async () => {
    const [page] = await exportPlanPages({ parts: [{ name: 'W'.repeat(120) }] });
    expect(page).toMatch(/#1 W+( W+)+ 560 × 300/);
  });
});

describe('buildPlanPdf', () => {
  it('shows the finished size beside the saw size where they differ', async () => {
    const [page] = await exportPlanPages({
      parts: [{ name: 'Door', lengthMm: 716, widthMm: 396, bands: buildBands('band') }],
      bandTypes: [buildBandType({ thicknessMm: 2 })],
    });
    expect(page).toMatch(/Finished size Saw size .* #1 Door 716 × 396 712 × 392/);
  });

  it('puts several linear layouts on a page', async () => {
    const parts = [2300, 2200, 2100, 2000].map(lengthMm => ({ lengthMm, widthMm: null }));
    const pages = await exportPlanPages({ parts, stock: [{ widthMm: null }] });
    expect(pages).toHaveLength(2);
  });

  it('says so when a part needs no cut', async () => {
    const [, page] = await exportPlanPages({ parts: [{ lengthMm: 2440, widthMm: 1220 }] });
    expect(page).toContain('No cuts');
  });

  it('exports a plan in which no part is placed', async () => {
    const pages = await exportPlanPages({ stock: [] });
    expect(pages).toEqual([expect.stringContaining('There is no stock of this material.')]);
  });

  it.each([
    ['DE', 595, 842],
    ['US', 612, 792],
    ['CA', 612, 792],
  ])('uses the paper size of %s', async (countryCode, expectedWidth, expectedHeight) => {
    const services = createTestServices();
    services.locale = { ...services.locale, countryCode };
    const { content } = await exportReport(buildSolvedReport(), { kind: 'pdf' }, services);
    const { width, height } = (await PDFDocument.load(content)).getPage(0).getSize();
    expect([Math.round(width), Math.round(height)]).toEqual([expectedWidth, expectedHeight]);
  });
});
