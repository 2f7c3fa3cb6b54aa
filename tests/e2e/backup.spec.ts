import type { Page } from '@playwright/test';
import {
  getVisibleText,
  openProject,
  optimize,
  restartApp,
  showTab,
  tapButton,
  tapDialogButton,
  waitForPlan,
} from './flows/project';
import { addOffcut, getOffcutDeleteButtons } from './flows/rack';
import { enterSheetProject } from './flows/results';
import { captureSharedFile, expect, pickFile, test } from './support';

/** Enters an optimized project and an offcut, and returns their backup. Ends on App settings. */
async function createBackup(page: Page): Promise<Uint8Array> {
  await enterSheetProject(page, [{ name: 'Półka', length: 560, width: 300, quantity: 2 }]);
  await optimize(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'Offcut rack');
  await addOffcut(page, { length: 910, width: 600 });
  await tapButton(page, 'Back');
  await tapButton(page, 'App settings');
  return (await captureSharedFile(page, () => tapButton(page, /^Back up/))).bytes;
}

function restoreBackup(page: Page, content: Uint8Array | string) {
  return pickFile(page, { name: 'backup.json', content }, () => tapButton(page, /^Restore/));
}

test('a backup brings the plan and the rack to a new phone', async ({ page, browser }) => {
  const backup = await createBackup(page);
  const newPhone = await browser.newPage();
  await newPhone.goto('/');
  await tapButton(newPhone, 'App settings');
  await restoreBackup(newPhone, backup);
  await expect(getVisibleText(newPhone, 'Added 1 project, 1 material and 1 offcut.')).toBeVisible();

  await restartApp(newPhone);
  await tapButton(newPhone, 'Offcut rack');
  await expect(getOffcutDeleteButtons(newPhone)).toHaveCount(1);
  await tapButton(newPhone, 'Back');
  await openProject(newPhone);
  await showTab(newPhone, 'Results');
  await waitForPlan(newPhone);
  await newPhone.close();
});

test('a backup adds nothing to the phone that made it', async ({ page }) => {
  await restoreBackup(page, await createBackup(page));
  await expect(getVisibleText(page, 'Nothing to restore')).toBeVisible();
});

test('a project edited since the backup gets a copy beside it', async ({ page }) => {
  const backup = await createBackup(page);
  await tapButton(page, 'Back');
  await openProject(page);
  await showTab(page, 'Parts');
  await tapButton(page, /^Copy /);
  await tapButton(page, 'Back');
  await tapButton(page, 'App settings');
  await restoreBackup(page, backup);
  await tapDialogButton(page, 'OK');
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, /^Cabinet( \(restored\))?$/)).toHaveCount(2);
});

test('a backup from a newer version is refused with that cause', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'App settings');
  await restoreBackup(page, '{"format":"ripwise-backup","version":2}');
  await expect(page.getByRole('dialog')).toContainText('newer version of Ripwise');
});
