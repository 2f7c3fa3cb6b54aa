import { getField, optimize, showTab, tapButton } from './flows/project';
import { enterSheetProject, getSummary } from './flows/results';
import { expect, test } from './support';

test('Undo brings back the plan from before a suggestion', async ({ page }) => {
  await enterSheetProject(page, [{ length: 1210, width: 600, quantity: 2 }], { 'Edge trim': 10 });
  await optimize(page);
  await tapButton(page, /^Apply: Trim 8 mm/);
  await tapButton(page, 'Undo');
  await expect(getSummary(page).getByRole('heading')).toHaveText('2 sheets');
});

test('one tap applies a smaller trim and the plan that saves a sheet', async ({ page }) => {
  await enterSheetProject(page, [{ length: 1210, width: 600, quantity: 2 }], { 'Edge trim': 10 });
  await optimize(page);
  await tapButton(page, 'Apply: Trim 8 mm instead of 10 and this fits on 1 sheet');
  await expect(getSummary(page).getByRole('heading')).toHaveText('1 sheet');
  await showTab(page, 'Settings');
  await expect(getField(page, 'Edge trim')).toHaveValue('8');
});
