import type { Page } from '@playwright/test';
import {
  chooseOption,
  getButton,
  getVisibleText,
  openProject,
  restartApp,
  showTab,
  tapButton,
  tapDialogButton,
} from './flows/project';
import { completeSteps, getDrawing, getStepCheckbox, openCutSteps, planProject } from './flows/saw';
import { expect, test } from './support';

/** Longer than the autosave delay. */
const AUTOSAVE_WAIT_MS = 1000;

async function expectCurrentStep(page: Page, stepNumber: number) {
  await expect(getVisibleText(page, new RegExp(`^Step ${stepNumber} of `))).toBeVisible();
}

test.describe('one strip of four parts', () => {
  test.beforeEach(async ({ page }) => {
    await planProject(page, [{ name: 'Shelf', length: 600, width: 500, quantity: 4 }]);
    await openCutSteps(page);
  });

  test('"Done, next cut" checks the step and shows the next measurement', async ({ page }) => {
    await expect(page.getByTestId('measurement')).toHaveText('500 mm');

    await tapButton(page, 'Done, next cut');

    await expect(getStepCheckbox(page, 1)).toBeChecked();
    await expect(page.getByTestId('measurement')).toHaveText('600 mm');
    await expect(getVisibleText(page, 'Keep this setting for 3 more cuts.')).toBeVisible();
    await expect(getDrawing(page)).toHaveAccessibleName(
      'Drawing of step 2: Crosscut 600 mm off strip A',
    );
  });

  test('any step can be checked and unchecked', async ({ page }) => {
    await getStepCheckbox(page, 3).tap();
    await expect(getStepCheckbox(page, 3)).toBeChecked();
    await expectCurrentStep(page, 1);

    await getStepCheckbox(page, 3).tap();
    await expect(getStepCheckbox(page, 3)).not.toBeChecked();
  });

  test('a tap on a step shows its cut without checking it', async ({ page }) => {
    await tapButton(page, /^3\. Crosscut 600 mm off strip A/);
    await expectCurrentStep(page, 3);
    await expect(getStepCheckbox(page, 3)).not.toBeChecked();
  });

  test('in landscape the drawing is larger than in portrait', async ({ page }) => {
    const getHeight = async () => (await getDrawing(page).boundingBox())?.height;
    const portraitHeight = (await getHeight())!;

    await page.setViewportSize({ width: 844, height: 390 });

    await expect(getVisibleText(page, 'from the top edge')).toBeInViewport({ ratio: 1 });
    await expect.poll(getHeight).toBeGreaterThan(portraitHeight);
  });

  test('in landscape a tap on a step scrolls back to its measurement', async ({ page }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    // The list is remounted after the rotation, and a scroll before that is lost.
    await expect(async () => {
      await getStepCheckbox(page, 5).scrollIntoViewIfNeeded();
      await expect(page.getByTestId('measurement')).not.toBeInViewport({ timeout: 500 });
    }).toPass();

    await tapButton(page, /^5\. Crosscut/);

    await expect(page.getByTestId('measurement')).toBeInViewport({ ratio: 1 });
  });

  test('undo reopens the last cut', async ({ page }) => {
    await completeSteps(page, 2);
    await tapButton(page, 'Undo last cut');
    await expectCurrentStep(page, 2);
    await expect(getStepCheckbox(page, 2)).not.toBeChecked();
  });

  test('checks survive a restart, and the screen resumes at the first open step', async ({
    page,
  }) => {
    await completeSteps(page, 2);
    await page.waitForTimeout(AUTOSAVE_WAIT_MS);

    await restartApp(page);
    await openProject(page);
    await showTab(page, 'Results');
    await expect(getVisibleText(page, '2 of 5 cuts done')).toBeVisible();
    await openCutSteps(page);

    await expectCurrentStep(page, 3);
    await expect(getStepCheckbox(page, 2)).toBeChecked();
  });

  test('the last cut of the plan leads back to Results', async ({ page }) => {
    await completeSteps(page, 5);
    await expect(getVisibleText(page, 'The whole plan is cut')).toBeVisible();
    await tapButton(page, 'Back to results');
    await expect(getVisibleText(page, 'All cut')).toBeVisible();
  });

  test('a spoiled part keeps the checks, and its recut follows the last step', async ({ page }) => {
    await completeSteps(page, 2);
    await tapButton(page, 'Spoiled a piece in step 2?');
    await tapDialogButton(page, 'Mark #1 Shelf as spoiled');
    await expect(getVisibleText(page, 'Spoiled · #1 Shelf')).toBeVisible();

    await completeSteps(page, 3);
    await tapButton(page, 'Next layout');

    await expect(page.getByRole('heading', { name: /^Cuts Layout\s2$/ })).toBeVisible();
    await expect(getButton(page, /^1\. .* off the offcut/)).toBeVisible();
  });

  test('a part that was not spoiled after all loses its recut', async ({ page }) => {
    await completeSteps(page, 2);
    await tapButton(page, 'Spoiled a piece in step 2?');
    await tapDialogButton(page, 'Mark #1 Shelf as spoiled');
    await expect(getDrawing(page).getByTestId('spoiled-marks')).toBeVisible();

    await tapButton(page, 'Spoiled a piece in step 2?');
    await tapDialogButton(page, '#1 Shelf is not spoiled');

    await expect(getDrawing(page).getByTestId('spoiled-marks')).toBeHidden();
  });
});

test.describe('two identical sheets of two cuts', () => {
  test.beforeEach(async ({ page }) => {
    await planProject(page, [{ name: 'Top', length: 2000, width: 1000, quantity: 2 }]);
    await openCutSteps(page);
  });

  test('each sheet keeps its own checks', async ({ page }) => {
    await completeSteps(page, 1);

    await tapButton(page, 'Sheet 1 of 2');
    await chooseOption(page, 'Sheet 2 of 2');
    await expect(getStepCheckbox(page, 1)).not.toBeChecked();

    await tapButton(page, 'Sheet 2 of 2');
    await chooseOption(page, 'Sheet 1 of 2');
    await expect(getStepCheckbox(page, 1)).toBeChecked();
  });

  test('finishing a sheet leads to the next', async ({ page }) => {
    await completeSteps(page, 2);
    await expect(getVisibleText(page, 'Sheet 1 of 2 is cut')).toBeVisible();

    await tapButton(page, 'Next sheet');

    await expect(getButton(page, 'Sheet 2 of 2')).toBeVisible();
    await expectCurrentStep(page, 1);
  });

  test('reopening resumes on the first sheet that is not cut', async ({ page }) => {
    await completeSteps(page, 2);
    await tapButton(page, 'Back');
    await tapButton(page, 'Cuts');
    await expect(getButton(page, 'Sheet 2 of 2')).toBeVisible();
  });
});

test('a bar is cut from its left end', async ({ page }) => {
  await planProject(page, [{ name: 'Leg', length: 720, material: 'Timber' }], { length: 2400 });
  await openCutSteps(page);
  await expect(
    getButton(page, '1. Cut 720 mm off the length #1 Leg · leaves offcut 1677'),
  ).toBeVisible();
  await expect(getVisibleText(page, 'from the left end')).toBeVisible();
});

test('a part that is the whole sheet needs no cuts', async ({ page }) => {
  await planProject(page, [{ length: 2440, width: 1220 }]);
  await openCutSteps(page);
  await expect(getVisibleText(page, 'No cuts needed')).toBeVisible();
});
