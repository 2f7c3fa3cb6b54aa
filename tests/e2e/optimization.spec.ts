import type { Page } from '@playwright/test';
import {
  addPart,
  getButton,
  getVisibleText,
  optimize,
  setSawSettings,
  showTab,
  tapButton,
  tapDialogButton,
  waitForPlan,
} from './flows/project';
import { enterSheetProject, getLayoutCard, getSummary } from './flows/results';
import { expect, setClipboard, test } from './support';

const OUT_OF_DATE = 'Out of date — re-optimize';
const PANEL = { name: 'Panel', length: 2440, width: 700 };

async function openPlanOfOnePanel(page: Page) {
  await enterSheetProject(page, [PANEL]);
  await optimize(page);
}

/** Adds 900 parts of different sizes, which keep the solver searching for many seconds. */
async function pasteLargeJob(page: Page) {
  const rows = Array.from(
    { length: 900 },
    (_, index) => `Part ${index};${300 + ((index * 137) % 900)};${150 + ((index * 89) % 600)};1`,
  );
  await showTab(page, 'Parts');
  await setClipboard(page, ['Name;Length;Width;Qty', ...rows].join('\n'));
  await tapButton(page, 'Paste');
  await tapButton(page, 'Add 900 parts');
}

test('Cancel keeps the previous result', async ({ page }) => {
  await openPlanOfOnePanel(page);
  await pasteLargeJob(page);
  await tapButton(page, 'Optimize');
  await expect(getVisibleText(page, /^Best so far \d+ sheets/)).toBeVisible();
  await tapButton(page, 'Cancel');
  await expect(getVisibleText(page, OUT_OF_DATE)).toBeVisible();
  await expect(getSummary(page).getByRole('heading')).toHaveText('1 sheet');
});

test('"Use this plan" keeps the best plan so far as a whole result', async ({ page }) => {
  await enterSheetProject(page, [PANEL]);
  await pasteLargeJob(page);
  await tapButton(page, 'Optimize');
  await tapButton(page, 'Use this plan');
  await expect(getSummary(page).getByRole('heading')).toHaveText(/^\d{2,} sheets$/);
  await expect(getButton(page, 'Export PDF')).toBeVisible();
  await expect(getVisibleText(page, 'not in this plan')).toHaveCount(0);
});

test('an edit puts the result out of date until it is optimized again', async ({ page }) => {
  await openPlanOfOnePanel(page);
  await addPart(page, PANEL);
  await showTab(page, 'Results');
  await expect(getVisibleText(page, OUT_OF_DATE)).toBeVisible();
  await expect(getButton(page, 'Export PDF')).toHaveCount(0);
  await optimize(page);
  await expect(getSummary(page).getByRole('heading')).toHaveText('2 sheets');
  await expect(getVisibleText(page, OUT_OF_DATE)).toHaveCount(0);
});

test('replacing a plan with checked steps asks first', async ({ page }) => {
  await openPlanOfOnePanel(page);
  await getLayoutCard(page, 1).tap();
  await tapButton(page, 'Cuts');
  await tapButton(page, 'Done, next cut');
  await tapButton(page, 'Back to results');
  await setSawSettings(page, { Kerf: 4 });
  await tapButton(page, 'Optimize');
  await expect(page.getByRole('dialog')).toContainText('A new plan clears your 1 checked cut');
  await tapDialogButton(page, 'Keep this plan');
  await showTab(page, 'Results');
  await expect(getLayoutCard(page, 1)).toContainText('All cut');
});

for (const [answer, rackText] of [
  ['Yes, it was cut', '2440 × 517 mm'],
  ['No, it was not cut', /^No offcuts/],
] as const) {
  test(`replacing a plan with saved offcuts follows "${answer}"`, async ({ page }) => {
    await openPlanOfOnePanel(page);
    await tapButton(page, 'Save 1 offcut to the rack');
    await setSawSettings(page, { Kerf: 4 });
    await tapButton(page, 'Optimize');
    await tapDialogButton(page, answer);
    await waitForPlan(page);
    await tapButton(page, 'Back');
    await tapButton(page, 'Offcut rack');
    await expect(getVisibleText(page, rackText)).toBeVisible();
  });
}
