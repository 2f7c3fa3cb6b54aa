import type { Page } from '@playwright/test';
import path from 'node:path';
import {
  chooseOption,
  createProject,
  getButton,
  getField,
  getPartRows,
  getVisibleText,
  openProject,
  restartApp,
  tapButton,
  tapDialogButton,
} from './flows/project';
import { captureSharedFile, expect, pickFile, setClipboard, test } from './support';

function getFixturePath(fileName: string): string {
  return path.join(__dirname, '../fixtures/import', fileName);
}

async function pasteText(page: Page, text: string) {
  await setClipboard(page, text);
  await tapButton(page, 'Paste');
}

async function importFile(page: Page, file: Parameters<typeof pickFile>[1]) {
  await pickFile(page, file, () => tapButton(page, 'Import CSV'));
}

async function mapColumn(page: Page, columnNumber: number, label: string) {
  await tapButton(page, new RegExp(`^Column ${columnNumber}: `));
  await chooseOption(page, label);
  await expect(getButton(page, `Column ${columnNumber}: ${label}`)).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createProject(page);
});

test('pasted rows are mapped and added, and an invalid row has its reason', async ({ page }) => {
  await pasteText(page, 'Side;720;560;2\nShelf;562,5;500;3\nPlinth;tbc;150;1\nTop;600;580;1');
  await expect(getButton(page, 'Separator: Semicolon (detected)')).toBeVisible();
  for (const [index, label] of ['Name', 'Length', 'Width', 'Qty'].entries()) {
    await mapColumn(page, index + 1, label);
  }
  await expect(getVisibleText(page, 'Row 3: length “tbc” is not a size')).toBeVisible();
  await tapButton(page, /^Add 3 (row|part)/);
  await expect(getPartRows(page)).toHaveText([
    /Side720 × 560\smm.*×2/,
    /Shelf562.5 × 500\smm.*×3/,
    /Top600 × 580\smm.*×1/,
  ]);
});

test('a changed column and unit change the parts', async ({ page }) => {
  await pasteText(page, 'Side\t56\t72\t2');
  await mapColumn(page, 3, 'Length');
  await mapColumn(page, 2, 'Width');
  await tapButton(page, /^Sizes are in/);
  await chooseOption(page, 'Centimetres');
  await tapButton(page, /^Add 1 (row|part)/);
  await expect(getPartRows(page)).toHaveText([/Side720 × 560\smm/]);
});

test('the separator can be overridden', async ({ page }) => {
  await pasteText(page, 'Side;720;560;2');
  await tapButton(page, /^Separator/);
  await chooseOption(page, 'Comma');
  await expect(getVisibleText(page, 'Which column is the length?')).toBeVisible();
  await expect(getButton(page, 'Add parts')).toBeDisabled();
});

test('the header switch takes the first row out of the parts', async ({ page }) => {
  await pasteText(page, 'Side;720;560;2\nTop;600;580;1');
  await page.getByRole('switch', { name: 'Header row' }).tap();
  await expect(getButton(page, /^Add 1 (row|part)/)).toBeVisible();
});

test('choosing the decimal mark settles an ambiguous size', async ({ page }) => {
  await pasteText(page, 'Name;Length;Width;Qty\nTop;1.200;560;1');
  await expect(getVisibleText(page, 'Row 2: length 1.200 could mean 1200 or 1.2')).toBeVisible();
  await tapButton(page, /^Decimal mark/);
  await chooseOption(page, /^Comma/);
  await tapButton(page, /^Add 1 (row|part)/);
  await expect(getPartRows(page)).toHaveText([/Top1200 × 560\smm/]);
});

test('rows without a material go to the one that the user names', async ({ page }) => {
  await pasteText(page, 'Side;720;560;2');
  await tapButton(page, /^Material: /);
  await getField(page, 'Name').fill('Poplar ply');
  await tapDialogButton(page, 'Use this name');
  await tapButton(page, /^Add 1 (row|part)/);
  await expect(getPartRows(page)).toHaveCount(1);
  await expect(getVisibleText(page, 'Poplar ply')).toBeVisible();
});

test('an invalid row past the tenth is listed', async ({ page }) => {
  await pasteText(page, `${'Side;720;560;2\n'.repeat(4999)}Top;600;580;0`);
  const problem = getVisibleText(page, /^Row 5000: quantity “0” must be/);
  await problem.scrollIntoViewIfNeeded();
  await expect(problem).toBeInViewport();
});

test('a picked file is imported and survives a restart', async ({ page }) => {
  await importFile(page, getFixturePath('opencutlist-french-decimal-comma.csv'));
  await tapButton(page, /^Add 3 (row|part)/);
  await expect(getPartRows(page)).toHaveCount(3);
  await restartApp(page);
  await openProject(page);
  await expect(getPartRows(page)).toHaveText([/Côté de caisson/, /Étagère/, /Façade de tiroir/]);
});

test('saw sizes that the bands do not explain are offered', async ({ page }) => {
  await pasteText(page, 'Name;Qty;Length - raw;Width - raw;Length;Width\nTop;1;610;590;600;580');
  await expect(getVisibleText(page, 'Saw sizes differ in 1 row')).toBeVisible();
  await tapButton(page, 'Use the list’s saw sizes');
  await tapButton(page, /^Add 1 (row|part)/);
  await expect(getPartRows(page)).toHaveText([/Top610 × 590\smm/]);
});

test('Undo removes the imported parts and their new material', async ({ page }) => {
  await pasteText(page, 'Name,Length,Width,Qty,Material\nSide,720,560,2,Poplar ply');
  await tapButton(page, /^Add 1 (row|part)/);
  await tapButton(page, 'Undo');
  await expect(getVisibleText(page, 'No parts yet')).toBeVisible();
  await tapButton(page, 'Paste');
  await expect(getButton(page, 'Material: Poplar ply (new)')).toBeVisible();
});

test('a double tap on Add imports once', async ({ page }) => {
  await pasteText(page, 'Side;720;560;2');
  await getButton(page, /^Add 1 (row|part)/).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(getPartRows(page)).toHaveCount(1);
});

test('an empty clipboard says so', async ({ page }) => {
  await pasteText(page, '');
  await expect(getVisibleText(page, /The clipboard is empty/)).toBeVisible();
});

const REFUSED_FILES = [
  { cause: /not UTF-8.*“CSV UTF-8”/, file: getFixturePath('windows-1252-accents.csv') },
  { cause: /over 5 MB/, file: { name: 'large.csv', content: 'x'.repeat(5 * 1024 * 1024 + 1) } },
  { cause: /more than 5,000 rows/, file: { name: 'long.csv', content: '720,560\n'.repeat(6000) } },
  {
    cause: /100,000 parts/,
    file: { name: 'many.csv', content: `L,Qty\n${'720,9999\n'.repeat(11)}` },
  },
  { cause: /has no rows/, file: { name: 'empty.csv', content: '' } },
];

for (const { cause, file } of REFUSED_FILES) {
  test(`a refused file names its cause: ${cause.source}`, async ({ page }) => {
    await importFile(page, file);
    await expect(getVisibleText(page, cause)).toBeVisible();
  });
}

test('an exported parts list imports as the same parts', async ({ page }) => {
  await pasteText(page, 'Name;L;W;Qty;Material;Band L1\n=1+1;716;396;2;Oak;ABS (2 x 23)');
  await tapButton(page, /^Add 1 (row|part)/);
  const { fileName, bytes } = await captureSharedFile(page, () => tapButton(page, 'Export CSV'));
  expect(fileName).toBe('Cabinet - parts.csv');
  expect(bytes.toString()).toContain(
    "1,'=1+1,716,396,2,Oak,,Fixed,ABS (2 mm thick x 23 mm),,,,716,394",
  );

  await importFile(page, { name: fileName, content: bytes });
  await tapButton(page, /^Add 1 (row|part)/);
  await expect(getPartRows(page)).toHaveText(Array(2).fill(/[=]1\+1716 × 396\smm.*716 × 394/));
});
