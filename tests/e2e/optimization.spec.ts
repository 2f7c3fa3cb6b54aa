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
import { openCutSteps } from './flows/saw';
import { expect, setClipboard, test } from './support';

const OUT_OF_DATE = 'Out of date — re-optimize';
const PANEL = { name: 'Panel', length: 2440, width: 700 };

async function openPlanOfOnePanel(page: Page) {
  await enterSheetProject(page, [PANEL]);
  await optimize(page);
}

/** Delays each poll of the stop flag, so that a search outlasts the test on any machine. */
async function slowSolverWorker(page: Page) {
  await page.workers()[0].evaluate(() => {
    const { load } = Atomics;
    Atomics.load = (stopFlag: Int32Array, index: number) => {
      Atomics.wait(stopFlag, index, 0, 50);
      return load(stopFlag, index);
    };
  });
}

/** Starts a run on 200 more parts of different sizes, and waits for its first plan. */
async function startLongRun(page: Page) {
  await slowSolverWorker(page);
  const rows = Array.from(
    { length: 200 },
    (_, index) => `Part ${index};${300 + ((index * 137) % 900)};${150 + ((index * 89) % 600)};1`,
  );
  await showTab(page, 'Parts');
  await setClipboard(page, ['Name;Length;Width;Qty', ...rows].join('\n'));
  await tapButton(page, 'Paste');
  await tapButton(page, 'Add 200 parts');
  await tapButton(page, 'Optimize');
  await expect(getVisibleText(page, /^Best so far \d+ sheets/)).toBeVisible();
}

test('Cancel keeps the previous result', async ({ page }) => {
  await openPlanOfOnePanel(page);
  await startLongRun(page);
  await tapButton(page, 'Cancel');
  await expect(getVisibleText(page, OUT_OF_DATE)).toBeVisible();
  await expect(getSummary(page).getByRole('heading')).toHaveText('1 sheet');
});

test('"Use this plan" keeps the best plan so far as a whole result', async ({ page }) => {
  await openPlanOfOnePanel(page);
  await startLongRun(page);
  await tapButton(page, 'Use this plan');
  await expect(getSummary(page).getByRole('heading')).toHaveText(/^\d{2,} sheets$/);
  await expect(getButton(page, 'Export PDF')).toBeVisible();
  await expect(getButton(page, 'Search for a better plan')).toBeVisible();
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
  await openCutSteps(page);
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
