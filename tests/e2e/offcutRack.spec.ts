import type { Page } from '@playwright/test';
import {
  addPart,
  addStock,
  chooseMaterial,
  createProject,
  fillFields,
  getButton,
  getVisibleText,
  optimize,
  restartApp,
  tapButton,
  tapDialogButton,
} from './flows/project';
import { addOffcut, getOffcutDeleteButtons } from './flows/rack';
import { expect, test } from './support';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Offcut rack');
});

test('an empty rack says how to fill it', async ({ page }) => {
  await expect(getVisibleText(page, 'No offcuts yet')).toBeVisible();
});

test('offcuts are grouped by material, with their totals', async ({ page }) => {
  await addOffcut(page, { length: 1000, width: 600 });
  await addOffcut(page, { length: 800, width: 500 });
  await addOffcut(page, { length: 920, material: 'Timber' });
  await expect(getVisibleText(page, /^2 offcuts · 1(\.00)?\sm²$/)).toBeVisible();
  await expect(getVisibleText(page, '1 offcut · 0.92 m')).toBeVisible();
});

test('an offcut keeps its size and grain after a restart', async ({ page }) => {
  await addOffcut(page, { length: 910, width: 600, grain: 'Along width' });
  await restartApp(page);
  await tapButton(page, 'Offcut rack');
  await expect(getVisibleText(page, '910 × 600 mm')).toBeVisible();
  await expect(getVisibleText(page, 'Grain along width · Added today')).toBeVisible();
});

test('the form refuses a size of zero', async ({ page }) => {
  await tapButton(page, 'Add offcut');
  await chooseMaterial(page, 'Plywood');
  await fillFields(page, { Length: 0, Width: 600 });
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Must be greater than 0')).toBeVisible();
});

test('a double tap on Save adds one offcut', async ({ page }) => {
  await tapButton(page, 'Add offcut');
  await chooseMaterial(page, 'Plywood');
  await fillFields(page, { Length: 910, Width: 600 });
  await getButton(page, 'Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(getOffcutDeleteButtons(page)).toHaveCount(1);
});

test('a deleted offcut comes back with Undo', async ({ page }) => {
  await addOffcut(page, { length: 910, width: 600 });
  await tapButton(page, 'Delete offcut 910 × 600 mm');
  await expect(getVisibleText(page, 'No offcuts yet')).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(getOffcutDeleteButtons(page)).toHaveCount(1);
});

test.describe('an offcut that a project has reserved', () => {
  async function requestDeletion(page: Page) {
    await addOffcut(page, { length: 910, width: 600 });
    await tapButton(page, 'Back');
    await createProject(page);
    await addPart(page, { length: 560, width: 300, material: 'Plywood' });
    await addStock(page, { length: 2440, width: 1220 });
    await tapButton(page, '1 offcut on your rack');
    await tapDialogButton(page, /^910 × 600 mm/);
    await optimize(page);
    await restartApp(page);
    await tapButton(page, 'Offcut rack');
    await tapButton(page, 'Delete offcut 910 × 600 mm');
  }

  test('stays when its deletion is cancelled', async ({ page }) => {
    await requestDeletion(page);
    await tapDialogButton(page, 'Cancel');
    await expect(getVisibleText(page, 'Grain along length · In Cabinet')).toBeVisible();
  });

  test('leaves that project out of date when it is deleted', async ({ page }) => {
    await requestDeletion(page);
    await tapDialogButton(page, 'Delete offcut');
    await tapButton(page, 'Back');
    await expect(getVisibleText(page, /^Out of date/)).toBeVisible();
  });
});
