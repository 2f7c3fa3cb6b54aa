import type { Locator, Page } from '@playwright/test';
import { addPart, addStock, createProject, getButton, setSawSettings } from './project';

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
  parts: Parameters<typeof addPart>[1][],
  sawSettings: Record<string, number> = {},
) {
  await page.goto('/');
  await createProject(page);
  for (const part of parts) {
    await addPart(page, part);
  }
  await addStock(page, { length: 2440, width: 1220, price: '68' });
  await setSawSettings(page, sawSettings);
}
