import type { Page } from '@playwright/test';
import {
  getButton,
  getVisibleText,
  openProject,
  optimize,
  restartApp,
  showTab,
  tapButton,
  tapDialogButton,
} from './flows/project';
import { enterSheetProject, getLayoutCard, getSummary } from './flows/results';
import { openCutSteps } from './flows/saw';
import { expect, test } from './support';

test.use({ viewport: { width: 390, height: 1400 } });

/** Plans one full-length panel, cuts it, marks it as spoiled and returns to Results. */
async function spoilPanel(page: Page, width: number) {
  await enterSheetProject(page, [{ name: 'Panel', length: 2440, width }]);
  await optimize(page);
  await openCutSteps(page);
  await tapButton(page, 'Spoiled a piece in step 1?');
  await tapDialogButton(page, /^Mark #1 Panel as spoiled/);
  await expect(getVisibleText(page, 'Recut added as Layout 2')).toBeVisible();
  await tapButton(page, 'Done, next cut');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
}

test('a spoiled piece is recut from an offcut of the plan, keeping the checked steps', async ({
  page,
}) => {
  await spoilPanel(page, 400);
  await expect(getLayoutCard(page, 2)).toContainText('From an offcut of Layout 1');
  await expect(getLayoutCard(page, 1)).toContainText('All cut');
  await expect(getButton(page, 'Export PDF')).toBeVisible();
});

test('a recut on a new sheet reaches the summary and the shopping list', async ({ page }) => {
  await spoilPanel(page, 800);
  await expect(getSummary(page).getByRole('heading')).toHaveText('2 sheets');
  await tapButton(page, 'Shopping list');
  await expect(getVisibleText(page, '£136.00').first()).toBeVisible();
});

test('a recut survives a restart and can still be undone', async ({ page }) => {
  await spoilPanel(page, 800);
  await restartApp(page);
  await openProject(page);
  await showTab(page, 'Results');
  await tapButton(page, 'Undo recut of #1 Panel');
  await expect(getSummary(page).getByRole('heading')).toHaveText('1 sheet');
  await expect(getLayoutCard(page, 2)).toHaveCount(0);
});
