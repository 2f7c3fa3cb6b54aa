import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { readPdfPages } from '../support/readPdfPages';
import {
  chooseOption,
  getButton,
  getVisibleText,
  setSawSettings,
  showTab,
  tapButton,
  tapDialogButton,
} from './flows/project';
import { planProject } from './flows/saw';
import { captureSharedFile, expect, test } from './support';

const PARTS = [
  { name: 'Side', length: 720, width: 560, quantity: 2 },
  { name: 'Półka ⅜', length: 562.5, width: 300, quantity: 3 },
];

function shareWithButton(page: Page, name: string) {
  return captureSharedFile(page, () => tapButton(page, name));
}

async function getPageSize(bytes: Uint8Array): Promise<number[]> {
  const { width, height } = (await PDFDocument.load(bytes)).getPage(0).getSize();
  return [Math.round(width), Math.round(height)];
}

test('the PDF has the diagrams, the parts list and the numbered cuts', async ({ page }) => {
  await planProject(page, PARTS);
  const { fileName, bytes } = await shareWithButton(page, 'Export PDF');

  const [summaryPage, layoutPage] = readPdfPages(bytes);
  expect(fileName).toBe('Cabinet - cutting plan.pdf');
  expect(summaryPage).toMatch(/Parts list .* #1 Side 720 × 560 2 .* #2 Półka ⅜ 562\.5 × 300 3/);
  // Each part is labelled once per piece in the diagram, and once more in the key.
  expect(layoutPage.match(/#1 Side 720 × 560/g)).toHaveLength(3);
  expect(layoutPage).toMatch(/ 1\. (Rip|Crosscut) [\d.]+ mm off the sheet/);
});

test('pdf-lib and the PDF template are not loaded before the first PDF', async ({ page }) => {
  // The production build renames its chunks, so each is known by a string that it contains.
  const librarySignatures = ['Hopding/pdf-lib', 'glyphByCharacter'];
  const scripts: Promise<string>[] = [];
  page.on('response', response => {
    if (response.request().resourceType() === 'script') scripts.push(response.text());
  });
  async function listLoadedLibraries() {
    const sources = await Promise.all(scripts);
    return librarySignatures.filter(text => sources.some(source => source.includes(text)));
  }

  await planProject(page, PARTS);
  expect(await listLoadedLibraries()).toEqual([]);
  await shareWithButton(page, 'Export PDF');
  expect(await listLoadedLibraries()).toEqual(librarySignatures);
});

test('the CSV has a row for each numbered cut', async ({ page }) => {
  await planProject(page, [{ name: 'Top', length: 2440, width: 600, quantity: 2 }]);
  const { fileName, bytes } = await shareWithButton(page, 'Export CSV');

  expect(fileName).toBe('Cabinet - cut list.csv');
  expect(bytes.toString().match(/\d,Rip 600 mm off the sheet/g)).toEqual([
    '1,Rip 600 mm off the sheet',
    '2,Rip 600 mm off the sheet',
  ]);
});

test('the text has the whole job', async ({ page }) => {
  await planProject(page, PARTS);
  const { bytes } = await shareWithButton(page, 'Export text');

  expect(bytes.toString()).toMatch(
    /^Cabinet\n.*SHOPPING LIST.*#2 Półka ⅜: 562\.5 × 300 mm, qty 3.*LAYOUT 1 ×1.*\n1\. /s,
  );
});

test('labels are printed one per piece on the chosen sheet', async ({ page }) => {
  await planProject(page, PARTS);
  await tapButton(page, 'Part labels');
  await chooseOption(page, 'US Letter');
  const { bytes } = await captureSharedFile(page, () => tapDialogButton(page, /^Avery 5160/));

  expect(readPdfPages(bytes)[0].match(/#\d/g)!.sort()).toEqual(['#1', '#1', '#2', '#2', '#2']);
  expect(await getPageSize(bytes)).toEqual([612, 792]);
});

test('an out-of-date plan offers no export', async ({ page }) => {
  await planProject(page, PARTS);
  await setSawSettings(page, { Kerf: 4 });
  await showTab(page, 'Results');

  await expect(getVisibleText(page, 'Out of date — re-optimize')).toBeVisible();
  await expect(getButton(page, /^Export (PDF|text)$|^Part labels$/)).toHaveCount(0);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the PDF is on Letter paper, in inches', async ({ page }) => {
    await planProject(page, [{ name: 'Shelf', length: '23-1/4', width: 12 }], {
      length: 96,
      width: 48,
    });
    const { bytes } = await shareWithButton(page, 'Export PDF');

    expect(await getPageSize(bytes)).toEqual([612, 792]);
    expect(readPdfPages(bytes)[0]).toContain('#1 Shelf 23-1/4" × 12"');
  });
});
