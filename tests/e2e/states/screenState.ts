import { expect, type Page } from '@playwright/test';
import type { FaultName } from '../../../dev/demo/faults';
import { storeWorkshopDemo } from '../flows/demo';
import { getVisibleText, openProject, showTab } from '../flows/project';

export const KITCHEN = 'Kitchen base run';
export const INCH_PROJECT = 'Hall bookcase';
export const LINEAR_PROJECT = 'Steel bench frame';
export const LONG_NAMED_PROJECT = 'Fitted wardrobes for the second-floor bedroom at Ashgrove Rd';
export const OUT_OF_DATE_PROJECT = 'Tool chest';
export const PROJECT_WITHOUT_STOCK = 'Garage shelves';

/** One state of one screen, and how to reach it. The fields apply in this order. */
export interface ScreenState {
  /** Starts without the workshop demo. */
  isDatabaseEmpty?: boolean;
  fault?: FaultName;
  project?: string;
  tab?: Parameters<typeof showTab>[1];
  /** A string or a pattern taps the button of that name. */
  steps?: (string | RegExp | ((page: Page) => Promise<unknown>))[];
  /** Visible once the state is reached. */
  text: string | RegExp;
}

export type ScreenStates = Record<string, ScreenState>;

/** A list renders a distant row only after scrolling, which large text makes necessary. */
async function scrollToButton(page: Page, name: string | RegExp) {
  const button = page.getByRole('button', { name, exact: true }).first();
  await expect(async () => {
    if (await button.isVisible()) return;
    await page.mouse.move(160, 300);
    await page.mouse.wheel(0, 300);
    await expect(button).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 20_000 });
  return button;
}

export async function showState(page: Page, state: ScreenState, fontScale?: number) {
  if (!state.isDatabaseEmpty) await storeWorkshopDemo(page);
  await page.goto(`/?fault=${state.fault ?? ''}&fontScale=${fontScale ?? ''}`);
  if (state.project) {
    await scrollToButton(page, `Actions for ${state.project}`);
    await openProject(page, state.project);
  }
  if (state.tab) await showTab(page, state.tab);
  for (const step of state.steps ?? []) {
    await (typeof step === 'function' ? step(page) : (await scrollToButton(page, step)).tap());
  }
  await expect(getVisibleText(page, state.text).first()).toBeVisible();
}
