import {
  addPart,
  addStock,
  createProject,
  getButton,
  getPartRows,
  openProject,
  optimize,
  restartApp,
  showTab,
} from './flows/project';
import { expect, test } from './support';

test('a wardrobe in three materials is entered, optimized and kept over a restart', async ({
  page,
}) => {
  test.slow();
  await page.setViewportSize({ width: 390, height: 2400 });
  await page.goto('/');
  await createProject(page, 'Wardrobe');
  await addPart(page, { name: 'Side', length: 2100, width: 580, quantity: 2, bands: ['L1'] });
  await addPart(page, { name: 'Door', length: 2040, width: 497, quantity: 2 });
  await addPart(page, { name: 'Shelf', length: 964, width: 560, quantity: 4 });
  await addPart(page, { name: 'Back', length: 2080, width: 980, material: 'MDF' });
  await addPart(page, { name: 'Plinth', length: 1000, quantity: 4, material: 'Timber' });
  await addStock(page, { material: 'Plywood', length: 2440, width: 1220, price: '68' });
  await addStock(page, { material: 'MDF', length: 2440, width: 1220 });
  await addStock(page, { material: 'Timber', length: 2400 });
  await optimize(page);

  await restartApp(page);
  await openProject(page, 'Wardrobe');
  await expect(getPartRows(page)).toHaveCount(5);
  await showTab(page, 'Results');
  await expect(page.getByText(/^\d+ (sheets?|lengths?)$/)).toHaveText([
    '3 sheets',
    '1 sheet',
    '2 lengths',
  ]);
  await expect(getButton(page, /^Layout \d/).first()).toBeVisible();
});
