import { expect, type Locator, type Page } from '@playwright/test';
import {
  enterProject,
  getButton,
  optimize,
  tapButton,
  type PartEntry,
  type StockEntry,
} from './project';
import { getLayoutCard } from './results';

/** Starts the app, and ends on the Results tab of a new project. */
export async function planProject(
  page: Page,
  parts: PartEntry[],
  stock: StockEntry = { length: 2440, width: 1220 },
) {
  await enterProject(page, parts, stock);
  await optimize(page);
}

/** Starts on the Results tab. */
export async function openSheetView(page: Page, layoutNumber = 1) {
  await getLayoutCard(page, layoutNumber).tap();
  await expect(getButton(page, 'Fit to screen')).toBeVisible();
  await expect(getDrawing(page)).toBeVisible();
}

/** Starts on the Results tab. */
export async function openCutSteps(page: Page, layoutNumber = 1) {
  await openSheetView(page, layoutNumber);
  await tapButton(page, 'Cuts');
  await expect(getButton(page, 'Undo last cut')).toBeVisible();
}

export function getDrawing(page: Page): Locator {
  return page.getByRole('img', { name: /^Drawing of / });
}

export function getStepCheckbox(page: Page, stepNumber: number): Locator {
  return page.getByRole('checkbox', { name: `Step ${stepNumber} done` });
}

export async function completeSteps(page: Page, stepCount: number) {
  for (let count = 0; count < stepCount; count++) await tapButton(page, 'Done, next cut');
}

export async function getCentre(target: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps the screen over a label, since the drawing's layers take no touches themselves. */
export async function tapLabel(page: Page, label: string) {
  const { x, y } = await getCentre(getDrawing(page).getByText(label, { exact: true }).first());
  await page.touchscreen.tap(x, y);
}
