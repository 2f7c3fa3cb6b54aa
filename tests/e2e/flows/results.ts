import type { Locator, Page } from '@playwright/test';
import { enterProject, getButton, setSawSettings, type PartEntry } from './project';

/** The summary card of the material whose name starts with `material`. */
export function getSummary(page: Page, material = ''): Locator {
  return page.getByRole('group', { name: `Summary of ${material}` });
}

export function getLayoutCard(page: Page, layoutNumber: number): Locator {
  return getButton(page, new RegExp(`^Layout ${layoutNumber} `));
}

/** Opens the app and enters `parts` with unlimited 2440 × 1220 plywood. Ends on Settings. */
export async function enterSheetProject(
  page: Page,
  parts: PartEntry[],
  sawSettings: Record<string, number> = {},
) {
  await enterProject(page, parts, { length: 2440, width: 1220, price: '68' });
  await setSawSettings(page, sawSettings);
}
