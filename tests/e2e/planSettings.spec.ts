import {
  addPart,
  addStock,
  chooseOption,
  getButton,
  optimize,
  showTab,
  type PartEntry,
} from './flows/project';
import { enterSheetProject, getLayoutCard, getSummary } from './flows/results';
import { openCutSteps } from './flows/saw';
import { expect, test } from './support';

const BANDED_DOOR: PartEntry = {
  name: 'Door',
  length: 716,
  width: 396,
  bands: ['L1', 'L2', 'W1', 'W2'],
  newBandType: { name: 'White ABS', thickness: 2, price: '1.00' },
};

test('a banded door is drawn and cut at its saw size', async ({ page }) => {
  await enterSheetProject(page, [BANDED_DOOR]);
  await optimize(page);
  await expect(getLayoutCard(page, 1)).toContainText('712 × 392');
  await openCutSteps(page);
  await expect(getButton(page, /^\d\. Rip 392 mm/)).toBeVisible();
  await expect(getButton(page, /^\d\. Crosscut 712 mm/)).toBeVisible();
});

test('banding is totalled and priced by type', async ({ page }) => {
  await enterSheetProject(page, [BANDED_DOOR]);
  await optimize(page);
  await expect(getSummary(page)).toContainText(/White ABS.*2\.3\sm · £2\.30/);
});

test('switching the deduction off cuts a banded door at its entered size', async ({ page }) => {
  await enterSheetProject(page, [BANDED_DOOR]);
  await page.getByRole('switch', { name: 'Deduct band thickness' }).tap();
  await optimize(page);
  await expect(getLayoutCard(page, 1)).toContainText('716 × 396');
});

test("glass is cut with its own kerf of 0 beside plywood's 3", async ({ page }) => {
  const halves = { length: 2440, width: 610, quantity: 2 };
  await enterSheetProject(page, [halves], { Kerf: 3 });
  await addPart(page, { ...halves, material: 'Glass' });
  await addStock(page, { length: 2440, width: 1220, material: 'Glass' });
  await optimize(page);
  await expect(getSummary(page, 'Plywood').getByRole('heading')).toHaveText('2 sheets');
  await expect(getSummary(page, 'Glass').getByRole('heading')).toHaveText('1 sheet');
});

test('a limit of 2 stages changes the plan, and the badge names the limit', async ({ page }) => {
  await enterSheetProject(page, [
    { length: 2440, width: 400 },
    { length: 1200, width: 817 },
    { length: 1237, width: 407, quantity: 2 },
  ]);
  await optimize(page);
  await expect(getSummary(page).getByRole('heading')).toHaveText('1 sheet');
  await showTab(page, 'Settings');
  await chooseOption(page, '2 stages');
  await optimize(page);
  await expect(getSummary(page).getByRole('heading')).toHaveText('2 sheets');
  await expect(getSummary(page)).toContainText('Proven with at most 2 cutting stages');
});
