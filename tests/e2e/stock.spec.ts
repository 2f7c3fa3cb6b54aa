import {
  addPart,
  addStock,
  createProject,
  getButton,
  getVisibleText,
  showTab,
  tapButton,
  tapDialogButton,
  waitForPlan,
} from './flows/project';
import { expect, test } from './support';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createProject(page);
});

test('a stock item shows its count, grain and price', async ({ page }) => {
  await addStock(page, { length: 1525, width: 1525, grain: 'Along width', count: 2, price: '55' });
  await expect(getButton(page, /^1525 × 1525 mm/)).toHaveText(
    /2 in stock · Grain along width£55\.00/,
  );
});

test('Undo brings back deleted stock', async ({ page }) => {
  await addStock(page, { length: 2440, width: 1220 });
  await tapButton(page, /^2440 × 1220 mm/);
  await tapButton(page, 'Delete stock');
  await expect(getVisibleText(page, 'No stock yet')).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(getButton(page, /^2440 × 1220 mm/)).toBeVisible();
});

test.describe('a material without stock', () => {
  test.beforeEach(({ page }) => addPart(page, { length: 560, width: 300, quantity: 12 }));

  test('gets a common size with one tap', async ({ page }) => {
    await showTab(page, 'Stock');
    await expect(getVisibleText(page, 'No stock for 12 parts')).toBeVisible();
    await tapButton(page, '2440 × 1220');
    await expect(getButton(page, /^2440 × 1220 mm.*Unlimited/)).toBeVisible();
  });

  test('is asked about on Optimize, so a first plan needs no stock typed in', async ({ page }) => {
    await tapButton(page, 'Optimize');
    await tapDialogButton(page, '2440 × 1220 mm');
    await waitForPlan(page);
    await expect(getVisibleText(page, /^1 sheet$/)).toBeVisible();
  });
});
