import { expect, type BrowserContext, type Page } from '@playwright/test';
import { getButton } from './project';

const SEEDING_TIMEOUT_MS = 60_000;

let workshopStorage: Awaited<ReturnType<BrowserContext['storageState']>> | undefined;

/** Stores the workshop demo for the next page load. Each worker process solves it only once. */
export async function storeWorkshopDemo(page: Page) {
  if (workshopStorage) return page.context().setStorageState(workshopStorage);
  await page.goto('/?demo=workshop');
  await expect(getButton(page, 'New project')).toBeVisible({ timeout: SEEDING_TIMEOUT_MS });
  workshopStorage = await page.context().storageState();
}
