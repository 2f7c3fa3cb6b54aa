import {
  addPart,
  addStock,
  chooseOption,
  createProject,
  getButton,
  getVisibleText,
  optimize,
  setSawSettings,
  tapButton,
  tapDialogButton,
  waitForPlan,
} from './flows/project';
import { enterSheetProject, getLayoutCard, getSummary } from './flows/results';
import { expect, test } from './support';

const KERF_AND_TRIM = { Kerf: 3, 'Edge trim': 10 };

test.describe('kerf 3 and trim 10 on a 2440 × 1220 sheet', () => {
  test('fit two 1210 × 600 parts on one sheet when the reference edges are trimmed', async ({
    page,
  }) => {
    await enterSheetProject(page, [{ length: 1210, width: 600, quantity: 2 }], KERF_AND_TRIM);
    await page.getByRole('checkbox', { name: 'Trim the bottom edge' }).tap();
    await page.getByRole('checkbox', { name: 'Trim the right edge' }).tap();
    await optimize(page);
    await expect(getSummary(page).getByRole('heading')).toHaveText('1 sheet');
  });

  for (const [length, expected] of [
    [1210, '2 sheets'],
    [1208, '1 sheet'],
  ] as const) {
    test(`need ${expected} for two ${length} × 600 parts when all edges are trimmed`, async ({
      page,
    }) => {
      await enterSheetProject(page, [{ length, width: 600, quantity: 2 }], KERF_AND_TRIM);
      await optimize(page);
      await expect(getSummary(page).getByRole('heading')).toHaveText(expected);
    });
  }
});

test('an oversized part is flagged with its numbers, and the rest is laid out', async ({
  page,
}) => {
  const parts = [
    { name: 'Shelf', length: 1208, width: 600 },
    { name: 'Plinth', length: 2500, width: 100 },
  ];
  await enterSheetProject(page, parts, KERF_AND_TRIM);
  await optimize(page);
  await expect(getVisibleText(page, '#2 Plinth doesn’t fit')).toBeVisible();
  await expect(getVisibleText(page, 'leaves 2420 × 1200 mm after 10 mm of trim')).toBeVisible();
  await expect(getLayoutCard(page, 1)).toContainText('#1 Shelf');
});

test('a fixed-grain part is not rotated, even where that would save a sheet', async ({ page }) => {
  const grain = 'Fixed along length';
  await enterSheetProject(page, [
    { name: 'Top', length: 2000, width: 1220, grain },
    { name: 'Door', length: 1000, width: 400, grain },
  ]);
  await optimize(page);
  await expect(getSummary(page).getByRole('heading')).toHaveText('2 sheets');
  await expect(getButton(page, /^Layout \d/).filter({ hasText: '#2 Door' })).toContainText(
    '1000 × 400',
  );
});

test('a part blocked by grain is placed after "Let it rotate"', async ({ page }) => {
  await enterSheetProject(page, [{ length: 600, width: 2000, grain: 'Fixed along length' }]);
  await tapButton(page, 'Optimize');
  await tapButton(page, /^Let it rotate/);
  await waitForPlan(page);
  await expect(getLayoutCard(page, 1)).toContainText('2000 × 600');
});

test('two long edges of two 500 × 300 parts need 2.08 m of banding', async ({ page }) => {
  await enterSheetProject(page, [{ length: 500, width: 300, quantity: 2, bands: ['L1', 'L2'] }]);
  await optimize(page);
  await expect(getSummary(page)).toContainText('2.08 m · 4 edges');
});

test('1200 and 1197 are proven to need one 2400 length', async ({ page }) => {
  await page.goto('/');
  await createProject(page);
  await addPart(page, { material: 'Timber', length: 1200 });
  await addPart(page, { material: 'Timber', length: 1197 });
  await addStock(page, { material: 'Timber', length: 2400 });
  await setSawSettings(page, { Kerf: 3 });
  await optimize(page);
  await expect(getSummary(page).getByRole('heading')).toHaveText('1 length');
  await expect(getSummary(page)).toContainText('Fewest possible');
});

test('a cost job with an unpriced size says why it was ranked by area', async ({ page }) => {
  await enterSheetProject(page, [{ length: 500, width: 300 }]);
  await chooseOption(page, 'Lowest cost');
  await addStock(page, { length: 1220, width: 610 });
  await optimize(page);
  await expect(getVisibleText(page, 'not every sheet of this material has a price')).toBeVisible();
});

test('saved offcuts are added as stock in another project and used first', async ({ page }) => {
  await enterSheetProject(page, [{ length: 2440, width: 700 }]);
  await optimize(page);
  await tapButton(page, 'Save 1 offcut to the rack');
  await expect(getVisibleText(page, '1 offcut saved to the rack')).toBeVisible();
  await tapButton(page, 'Back');

  await createProject(page, 'Bookcase');
  await addPart(page, { length: 800, width: 300, material: 'Plywood' });
  await addStock(page, { length: 2440, width: 1220, material: 'Plywood' });
  await tapButton(page, '1 offcut on your rack');
  await tapDialogButton(page, /^2440 × 517 mm/);
  await optimize(page);
  await expect(getSummary(page).getByRole('heading')).toHaveText('No new sheets');
  await expect(getLayoutCard(page, 1)).toContainText('Offcut from your rack · 2440 × 517 mm');
});
