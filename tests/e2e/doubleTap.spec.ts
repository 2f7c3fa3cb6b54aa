import type { Page } from '@playwright/test';
import {
  addPart,
  chooseMaterial,
  createProject,
  fillFields,
  getButton,
  getField,
  getPartRows,
  getVisibleText,
  openProject,
  restartApp,
  showTab,
  tapButton,
} from './flows/project';
import { doubleTapElement, expect, test } from './support';

async function doubleTapButton(page: Page, name: string | RegExp) {
  await doubleTapElement(getButton(page, name));
}

async function expectProjectCount(page: Page, count: number) {
  await restartApp(page);
  await expect(getButton(page, /^Actions for /)).toHaveCount(count);
}

async function expectStockCount(page: Page, count: number) {
  await restartApp(page);
  await openProject(page);
  await showTab(page, 'Stock');
  await expect(getButton(page, / Unlimited/)).toHaveCount(count);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('Create project leaves its dialog open', async ({ page }) => {
  await doubleTapButton(page, 'Create project');
  await expect(getField(page, 'Project name')).toBeVisible();
});

test('Create makes one project', async ({ page }) => {
  await tapButton(page, 'Create project');
  await getField(page, 'Project name').fill('Cabinet');
  await doubleTapButton(page, 'Create');
  await expectProjectCount(page, 1);
});

test('Try a sample project makes one project', async ({ page }) => {
  await doubleTapButton(page, 'Try a sample project');
  await expectProjectCount(page, 1);
});

test.describe('in a project', () => {
  test.beforeEach(async ({ page }) => {
    await createProject(page);
  });

  test('Duplicate makes one copy', async ({ page }) => {
    await tapButton(page, 'Project actions');
    await doubleTapButton(page, 'Duplicate');
    await expect(getVisibleText(page, /^Created/)).toBeVisible();
    await expectProjectCount(page, 2);
  });

  test('Copy adds one row', async ({ page }) => {
    await addPart(page, { name: 'Side', length: 720, width: 560 });
    await doubleTapButton(page, 'Copy #1 Side');
    await expect(getPartRows(page)).toHaveCount(2);
  });

  test('Undo restores one row', async ({ page }) => {
    await addPart(page, { length: 720, width: 560 });
    await getPartRows(page).tap();
    await tapButton(page, 'Delete part');
    await doubleTapButton(page, 'Undo');
    await expect(getPartRows(page)).toHaveCount(1);
  });

  test('Save in the stock form adds one size', async ({ page }) => {
    await showTab(page, 'Stock');
    await tapButton(page, 'Add stock');
    await chooseMaterial(page, 'Plywood');
    await fillFields(page, { Length: 2440, Width: 1220 });
    await doubleTapButton(page, 'Save');
    await expectStockCount(page, 1);
  });

  test('a common size adds one size', async ({ page }) => {
    await addPart(page, { length: 720, width: 560 });
    await showTab(page, 'Stock');
    await doubleTapButton(page, '2440 × 1220');
    await expectStockCount(page, 1);
  });

  test('a size offered by Optimize does not answer for the next material', async ({ page }) => {
    await addPart(page, { length: 720, width: 560 });
    await addPart(page, { length: 720, width: 560, material: 'MDF' });
    await tapButton(page, 'Optimize');
    await doubleTapButton(page, '2440 × 1220 mm');
    await expect(getVisibleText(page, /^Stock for MDF/)).toBeVisible();
    await expectStockCount(page, 1);
  });
});

test.describe('in the part form', () => {
  test.beforeEach(async ({ page }) => {
    await createProject(page);
    await tapButton(page, 'Add part');
    await chooseMaterial(page, 'Plywood');
    await fillFields(page, { Length: 720, Width: 560 });
  });

  test('Save adds one part', async ({ page }) => {
    await doubleTapButton(page, 'Save');
    await restartApp(page);
    await expect(getVisibleText(page, '1 part · Today')).toBeVisible();
  });

  test('Save and add next adds one part', async ({ page }) => {
    await doubleTapButton(page, 'Save and add next');
    await tapButton(page, 'Close');
    await expect(getPartRows(page)).toHaveCount(1);
  });

  test('Save in the material form adds one material', async ({ page }) => {
    await tapButton(page, /^Material: /);
    await tapButton(page, 'New material');
    await expect(getField(page, 'Own kerf')).toBeVisible();
    await fillFields(page, { Name: 'Bamboo' });
    await doubleTapButton(page, 'Save');
    await tapButton(page, 'Material: Bamboo');
    await expect(getButton(page, 'Edit Bamboo')).toHaveCount(1);
  });

  test('Save in the band type form adds one band type', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Band L1' }).tap();
    await tapButton(page, /^Band type: /);
    await tapButton(page, 'New band type');
    await expect(getField(page, 'Price per metre')).toBeVisible();
    await fillFields(page, { Name: 'Walnut' });
    await doubleTapButton(page, 'Save');
    await tapButton(page, /^Band type: Walnut/);
    await expect(getButton(page, /^Edit Walnut/)).toHaveCount(1);
  });
});
