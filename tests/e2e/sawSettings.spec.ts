import {
  addPart,
  addStock,
  chooseOption,
  createProject,
  fillFields,
  getButton,
  getPartRows,
  getVisibleText,
  optimize,
  setSawSettings,
  showTab,
  tapButton,
  tapDialogButton,
} from './flows/project';
import { enterSheetProject, getSummary } from './flows/results';
import { openCutSteps } from './flows/saw';
import { expect, test } from './support';

test('end trim comes off both ends of a length', async ({ page }) => {
  await page.goto('/');
  await createProject(page);
  await addPart(page, { material: 'Timber', length: 1000 });
  await addStock(page, { material: 'Timber', length: 2400 });
  await setSawSettings(page, { 'End trim': 10 });
  await optimize(page);
  await openCutSteps(page);
  await expect(getButton(page, /^2\. Trim the right end, leaving 2380 mm/)).toBeVisible();
});

test('a step marks a size that 1/16" rounds, and gives it exactly at 1/32"', async ({ page }) => {
  await enterSheetProject(page, [{ length: 2440, width: '23-5/32"' }]);
  await chooseOption(page, 'Inches 1/16');
  await optimize(page);
  await openCutSteps(page);
  await expect(getButton(page, /^1\. Rip ≈23-3\/16"/)).toBeVisible();

  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await showTab(page, 'Settings');
  await chooseOption(page, 'Nearest 1/32"');
  await showTab(page, 'Results');
  await openCutSteps(page);
  await expect(getButton(page, /^1\. Rip 23-5\/32"/)).toBeVisible();
});

test('each edge of a part can have its own band type', async ({ page }) => {
  const newBandType = { name: 'Oak', thickness: 2 };
  await enterSheetProject(page, [{ length: 980, width: 300, bands: ['L1', 'L2'], newBandType }]);
  await showTab(page, 'Parts');
  await getPartRows(page).tap();
  await tapButton(page, 'Choose a type for each edge');
  await tapButton(page, /^L2 band: /);
  await tapDialogButton(page, 'New band type');
  await expect(getVisibleText(page, 'Price per metre')).toBeVisible();
  await fillFields(page, { Name: 'White', Thickness: 1 });
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, /Sawn at 980\s×\s297/)).toBeVisible();
  await tapButton(page, 'Save');
  await optimize(page);
  await expect(getSummary(page)).toContainText(/Oak.*1\sm.*White.*1\sm/);
});
