import type { Page } from '@playwright/test';
import { fillFields, getButton, getVisibleText, tapButton, waitForPlan } from './flows/project';
import { planProject } from './flows/saw';
import { captureSharedFile, expect, test } from './support';

async function openShoppingList(page: Page, prices: { sheet?: string; band?: string }) {
  await planProject(
    page,
    [
      {
        name: 'Door',
        length: 700,
        width: 400,
        quantity: 3,
        bands: ['L1', 'L2', 'W1', 'W2'],
        newBandType: { name: 'White ABS', price: prices.band },
      },
    ],
    { length: 2440, width: 1220, price: prices.sheet },
  );
  await tapButton(page, 'Shopping list');
}

test('the shopping list totals stock and banding', async ({ page }) => {
  await openShoppingList(page, { sheet: '68', band: '1' });

  await expect(getButton(page, /^1 sheet £68\.00 .*2440 × 1220 mm £68\.00 each$/)).toBeVisible();
  await expect(getButton(page, /^6\.84 m £6\.84 White ABS.* 12 edges £1\.00 per m$/)).toBeVisible();
  await expect(getVisibleText(page, '£74.84')).toBeVisible();
});

test('the shopping list is shared as text', async ({ page }) => {
  await openShoppingList(page, { sheet: '68', band: '1' });
  const { bytes } = await captureSharedFile(page, () => tapButton(page, 'Share list'));

  expect(bytes.toString()).toMatch(
    /^Shopping list: Cabinet\n.*1 sheet of .*6\.84 m of White ABS.*Total: £74\.84\n$/s,
  );
});

test('a missing price gives a subtotal until it is added', async ({ page }) => {
  await openShoppingList(page, { sheet: '68' });
  await expect(getVisibleText(page, 'Leaves out 1 item with no price.')).toBeVisible();

  await tapButton(page, /Add price/);
  await fillFields(page, { 'Price per metre': '2' });
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, '£81.68')).toBeVisible();
});

test('pricing the only stock size keeps the list current', async ({ page }) => {
  await openShoppingList(page, { band: '1' });
  await tapButton(page, /Add price/);
  await fillFields(page, { 'Price per sheet': '68' });
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, '£74.84')).toBeVisible();
  await expect(getButton(page, 'Share list')).toBeVisible();
});

test('an out-of-date list is re-optimized instead of shared', async ({ page }) => {
  await openShoppingList(page, { band: '1' });
  await tapButton(page, /Add price/);
  await fillFields(page, { Length: 2500, 'Price per sheet': '68' });
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Re-optimize')).toBeVisible();
  await expect(getButton(page, 'Share list')).toHaveCount(0);

  await tapButton(page, 'Re-optimize');
  await waitForPlan(page);
  await tapButton(page, 'Shopping list');
  await expect(getVisibleText(page, '£74.84')).toBeVisible();
});
