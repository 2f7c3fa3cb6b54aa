import type { Page } from '@playwright/test';
import {
  addPart,
  getButton,
  getVisibleText,
  showTab,
  tapButton,
  tapDialogButton,
} from './flows/project';
import { getCentre, getDrawing, openSheetView, planProject, tapLabel } from './flows/saw';
import { expect, pinchElement, test } from './support';

const SIDES = { name: 'Side', length: 720, width: 560, quantity: 3 };

const getZoomedDrawing = (page: Page) => page.getByTestId('zoomed-drawing');
const getDetails = (page: Page) => page.getByTestId('details');

async function getSelectionWidth(page: Page) {
  return (await page.getByTestId('selection').boundingBox())!.width;
}

async function doubleTapDrawing(page: Page) {
  const { x, y } = await getCentre(getDrawing(page));
  await Promise.all([page.touchscreen.tap(x, y), page.touchscreen.tap(x, y)]);
}

async function dragAcross(page: Page, distance: number) {
  const { x, y } = await getCentre(getDrawing(page));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 8 });
  await page.mouse.up();
}

test.describe('a sheet with three parts', () => {
  test.beforeEach(async ({ page }) => {
    await planProject(page, [{ ...SIDES, bands: ['L1'] }]);
    await openSheetView(page);
  });

  test('a tap highlights a part and gives its details', async ({ page }) => {
    const label = await getCentre(getDrawing(page).getByText('#1 Side').first());
    await tapLabel(page, '#1 Side');

    await expect(getDetails(page)).toContainText('720 × 560 mm · band L1');
    await expect(getDetails(page)).toContainText('3 on this sheet · strip A');
    const outline = await getCentre(page.getByTestId('selection'));
    expect(Math.hypot(outline.x - label.x, outline.y - label.y)).toBeLessThan(16);
  });

  test('a pinch enlarges the parts and redraws the text at its own size', async ({ page }) => {
    await tapLabel(page, '#1 Side');
    const fittedWidth = await getSelectionWidth(page);
    const fittedLabel = await getDrawing(page).getByText('#1 Side').first().boundingBox();

    await pinchElement(getDrawing(page), 2.5);

    const zoomedLabel = getZoomedDrawing(page).getByText('#1 Side').first();
    await expect(zoomedLabel).toBeVisible();
    expect(await getSelectionWidth(page)).toBeGreaterThan(1.5 * fittedWidth);
    await expect
      .poll(async () => (await zoomedLabel.boundingBox())?.width)
      .toBeCloseTo(fittedLabel!.width, 0);
  });

  test('a pinch does not count as a tap', async ({ page }) => {
    await pinchElement(getDrawing(page), 3);
    await expect(getZoomedDrawing(page)).toBeVisible();
    await expect(page.getByTestId('selection')).toBeHidden();
  });

  test('a double tap zooms in, and another zooms out', async ({ page }) => {
    await doubleTapDrawing(page);
    await expect(getZoomedDrawing(page)).toBeVisible();
    await doubleTapDrawing(page);
    await expect(getZoomedDrawing(page)).toBeHidden();
  });

  test('a pan stops at the edge of the sheet', async ({ page }) => {
    await doubleTapDrawing(page);
    await expect(getZoomedDrawing(page)).toBeVisible();

    for (let count = 0; count < 4; count++) await dragAcross(page, 180);

    const caption = getZoomedDrawing(page).getByText('2440 mm · top edge');
    await expect.poll(async () => (await getCentre(caption)).x).toBeGreaterThan(0);
    expect((await getCentre(caption)).x).toBeLessThan(80);
  });

  test('the fit button shows the whole sheet again', async ({ page }) => {
    await pinchElement(getDrawing(page), 3);
    await expect(getZoomedDrawing(page)).toBeVisible();
    await tapButton(page, 'Fit to screen');
    await expect(getZoomedDrawing(page)).toBeHidden();
  });

  test('a spoiled part is crossed out, and its recut opens from it', async ({ page }) => {
    await tapLabel(page, '#1 Side');
    await tapButton(page, 'Spoiled?');
    await tapDialogButton(page, 'Mark #1 Side as spoiled');
    await expect(getDrawing(page).getByTestId('spoiled-marks')).toBeVisible();

    await tapButton(page, 'Spoiled');
    await tapDialogButton(page, 'Show the recut in Layout 2');

    await expect(page.getByRole('heading', { name: 'Layout 2 of 2 · recut' })).toBeVisible();
    await expect(getDetails(page)).toContainText('From an offcut of Layout 1');
  });

  test('both screens say when the plan is out of date', async ({ page }) => {
    await tapButton(page, 'Back');
    await addPart(page, { length: 300, width: 200 });
    await showTab(page, 'Results');

    await openSheetView(page);
    await expect(getButton(page, 'Out of date — re-optimize')).toBeVisible();
    await tapButton(page, 'Cuts');
    await expect(getButton(page, 'Done, next cut')).toBeVisible();
    await tapButton(page, 'Out of date — re-optimize');

    await expect(page.getByRole('tab', { name: 'Results' })).toBeVisible();
  });
});

test('previous and next move between the layouts', async ({ page }) => {
  await planProject(page, [{ length: 1200, width: 600, quantity: 5 }]);
  await openSheetView(page);
  await expect(getButton(page, 'Previous layout')).toBeDisabled();

  await tapButton(page, 'Next layout');
  await expect(page.getByRole('heading', { name: /^Layout 2 of 2/ })).toBeVisible();
  await expect(getButton(page, 'Next layout')).toBeDisabled();

  await tapButton(page, 'Previous layout');
  await expect(page.getByRole('heading', { name: /^Layout 1 of 2/ })).toBeVisible();
});

test('a banded part shows its saw size and its finished size', async ({ page }) => {
  await planProject(page, [
    {
      name: 'Door',
      length: 716,
      width: 396,
      bands: ['L1', 'L2', 'W1', 'W2'],
      newBandType: { name: 'ABS', thickness: 2 },
    },
  ]);
  await openSheetView(page);
  await tapLabel(page, '712 × 392');
  await expect(getDetails(page)).toContainText('Saw 712 × 392 · finished 716 × 396 mm');
});

test('a bar lists its parts under the drawing', async ({ page }) => {
  await planProject(page, [{ name: 'Leg', length: 720, quantity: 2, material: 'Timber' }], {
    length: 2400,
  });
  await openSheetView(page);
  await tapButton(page, /^Leg 720 mm/);
  await expect(getDetails(page)).toContainText('2 on this length');
});

test('each of 500 small parts is numbered, in a few nodes', async ({ page }) => {
  await planProject(page, [{ name: 'Tile', length: 90, width: 55, quantity: 500 }]);
  await openSheetView(page);

  await expect(getDrawing(page).getByText(/^(#?1){500}$/)).toBeVisible();
  expect(await getDrawing(page).locator('svg *').count()).toBeLessThan(60);

  await doubleTapDrawing(page);
  await expect(getZoomedDrawing(page).getByText('90 × 55').first()).toBeVisible();
});

test('a sheet with 9,999 parts opens, and so do its cuts', async ({ page }) => {
  await planProject(page, [{ name: 'Chip', length: 20, width: 8, quantity: 9999 }]);
  await openSheetView(page);

  await doubleTapDrawing(page);
  await expect(getZoomedDrawing(page).getByText('#1 Chip').first()).toBeVisible();

  await tapButton(page, 'Cuts');
  await tapButton(page, 'Done, next cut');
  await expect(getVisibleText(page, /^Step 2 of 10,\d{3}$/)).toBeVisible();
});
