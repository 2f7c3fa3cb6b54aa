import { storeWorkshopDemo } from './flows/demo';
import {
  getButton,
  getVisibleText,
  openProject,
  restartApp,
  showTab,
  tapButton,
} from './flows/project';
import { getOffcutDeleteButtons } from './flows/rack';
import { openCutSteps } from './flows/saw';
import { KITCHEN, LINEAR_PROJECT } from './states/screenState';
import { doubleTapElement, expect, test } from './support';

test.beforeEach(async ({ page }) => {
  await storeWorkshopDemo(page);
  await page.goto('/');
});

test('Save offcuts puts them on the rack once', async ({ page }) => {
  await openProject(page, LINEAR_PROJECT);
  await showTab(page, 'Results');
  const button = getButton(page, /^Save \d+ offcuts? to the rack/);
  const offcutCount = Number((await button.innerText()).match(/\d+/));
  await doubleTapElement(button);
  await restartApp(page);
  await tapButton(page, 'Offcut rack');
  await expect(getOffcutDeleteButtons(page).first()).toBeVisible();
  await expect(getVisibleText(page, LINEAR_PROJECT)).toHaveCount(offcutCount);
});

test('an offcut from the rack is added to the stock once', async ({ page }) => {
  await openProject(page, KITCHEN);
  await showTab(page, 'Stock');
  await tapButton(page, '2 offcuts on your rack');
  await doubleTapElement(getButton(page, '910 × 600 mm'));
  await expect(getVisibleText(page, 'From your rack')).toHaveCount(1);
});

test('marking a piece as spoiled adds one recut', async ({ page }) => {
  await openProject(page, LINEAR_PROJECT);
  await showTab(page, 'Results');
  await openCutSteps(page);
  await tapButton(page, /^3\. Cut /);
  await tapButton(page, 'Spoiled a piece in step 3?');
  await doubleTapElement(getButton(page, /as spoiled$/));
  await expect(getButton(page, 'Undo')).toBeVisible();
  await restartApp(page);
  await openProject(page, LINEAR_PROJECT);
  await showTab(page, 'Results');
  await expect(getVisibleText(page, /^1 piece$/)).toBeVisible();
});
