import {
  addPart,
  addStock,
  chooseMaterial,
  chooseOption,
  createProject,
  fillFields,
  getButton,
  getField,
  getPartRows,
  getVisibleText,
  showTab,
  tapButton,
  tapDialogButton,
} from './flows/project';
import { expect, test } from './support';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createProject(page);
});

test('copying a row of 12 gives two rows and 24 parts', async ({ page }) => {
  await addPart(page, { name: 'Shelf', length: 560, width: 300, quantity: 12 });
  await tapButton(page, 'Copy #1 Shelf');
  await expect(getPartRows(page)).toHaveText([
    /Shelf560 × 300\smm.*×12/,
    /Shelf560 × 300\smm.*×12/,
  ]);
  await expect(getVisibleText(page, '24 parts')).toBeVisible();
});

test('Undo brings back a deleted part', async ({ page }) => {
  await addPart(page, { name: 'Shelf', length: 560, width: 300 });
  await getPartRows(page).tap();
  await tapButton(page, 'Delete part');
  await expect(getVisibleText(page, 'No parts yet')).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(getPartRows(page)).toHaveText([/Shelf/]);
});

test('a part larger than its stock is flagged in the list', async ({ page }) => {
  await addStock(page, { length: 2440, width: 1220 });
  await addPart(page, { name: 'Pelmet', length: 2500, width: 100 });
  await expect(getPartRows(page)).toHaveText([/Doesn’t fit/]);
});

test.describe('reordering', () => {
  test.beforeEach(async ({ page }) => {
    await addPart(page, { name: 'Side', length: 720, width: 560 });
    await addPart(page, { name: 'Shelf', length: 560, width: 300 });
  });

  async function openReorderScreen(page) {
    await tapButton(page, 'Project actions');
    await tapDialogButton(page, 'Reorder parts');
  }

  test('Move up in a row’s menu swaps the rows and keeps their numbers', async ({ page }) => {
    await getPartRows(page).last().click({ delay: 700 });
    await tapDialogButton(page, 'Move up');
    // The list recycles its rows, so the document's order is not the order on screen.
    const getTop = async name => (await getButton(page, name).boundingBox())!.y;
    await expect
      .poll(async () => (await getTop(/^#2 Shelf/)) < (await getTop(/^#1 Side/)))
      .toBe(true);
  });

  test('the arrows move a row', async ({ page }) => {
    await openReorderScreen(page);
    await tapButton(page, 'Move #1 Side down');
    await expect(getButton(page, /^Drag /)).toHaveText([/Shelf/, /Side/]);
  });

  test('dragging moves a row', async ({ page }) => {
    await openReorderScreen(page);
    const row = getButton(page, 'Drag #1 Side');
    await row.hover();
    const { x, y, height } = (await row.boundingBox())!;
    await page.mouse.down();
    await page.waitForTimeout(800);
    await page.mouse.move(x + 100, y + height * 1.8, { steps: 20 });
    await page.mouse.up();
    await expect(getButton(page, /^Drag /)).toHaveText([/Shelf/, /Side/]);
  });
});

test.describe('the part form', () => {
  test('shows each problem beside its field', async ({ page }) => {
    await tapButton(page, 'Add part');
    await fillFields(page, { Quantity: 0, Length: 10001, Width: 0 });
    await tapButton(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText([
      'Must be a whole number from 1 to 9,999',
      'Must be at most 10,000 mm',
      'Must be greater than 0',
      'Choose a material',
    ]);
  });

  test('asks before discarding an edit', async ({ page }) => {
    await tapButton(page, 'Add part');
    await fillFields(page, { Name: 'Shelf' });
    await tapButton(page, 'Close');
    await tapDialogButton(page, 'Keep editing');
    await expect(getField(page, 'Name')).toHaveValue('Shelf');
  });

  test('"Save and add next" keeps the material and clears the sizes', async ({ page }) => {
    await tapButton(page, 'Add part');
    await chooseMaterial(page, 'MDF');
    await fillFields(page, { Name: 'Back', Length: 700, Width: 500 });
    await tapButton(page, 'Save and add next');
    await expect(getField(page, 'Length')).toHaveValue('');
    await expect(getButton(page, 'Material: MDF · 18 mm')).toBeVisible();
  });

  test('asks for no width, grain or banding for a linear material', async ({ page }) => {
    await addPart(page, { name: 'Rail', length: 900, material: 'Timber' });
    await expect(getButton(page, '#1 Rail, 900 mm, quantity 1')).toBeVisible();
  });

  test('selects a material that is created from its picker', async ({ page }) => {
    await tapButton(page, 'Add part');
    await tapButton(page, /^Material: /);
    await tapDialogButton(page, 'New material');
    await expect(getField(page, 'Thickness')).toBeVisible();
    await fillFields(page, { Name: 'Walnut veneer', Thickness: 19 });
    await tapButton(page, 'Save');
    await expect(getButton(page, 'Material: Walnut veneer · 19 mm')).toBeVisible();
  });

  test('refuses to delete a material that is in use, and names the project', async ({ page }) => {
    await addPart(page, { length: 560, width: 300 });
    await getPartRows(page).tap();
    await tapButton(page, /^Material: /);
    await tapDialogButton(page, 'Edit Plywood · 18 mm');
    await tapButton(page, 'Delete material');
    await tapDialogButton(page, 'Delete material');
    await expect(page.getByRole('dialog')).toContainText('Cabinet');
  });

  test('leaves an untouched size as it was, although it shows a rounding', async ({ page }) => {
    await addPart(page, { name: 'Shelf', length: 562.5, width: 300 });
    await showTab(page, 'Settings');
    await chooseOption(page, 'Inches 1/16');
    await showTab(page, 'Parts');
    await getPartRows(page).tap();
    await fillFields(page, { Quantity: 2 });
    await tapButton(page, 'Save');
    await showTab(page, 'Settings');
    await chooseOption(page, 'Millimetres');
    await showTab(page, 'Parts');
    await expect(getPartRows(page)).toHaveText([/562\.5 × 300\smm.*×2/]);
  });
});
