import type { Page } from '@playwright/test';
import { readPdfPages } from '../support/readPdfPages';
import {
  addPart,
  addStock,
  chooseMaterial,
  chooseOption,
  createProject,
  fillFields,
  getButton,
  getPartRows,
  getVisibleText,
  optimize,
  setSawSettings,
  showTab,
  tapButton,
  tapDialogButton,
} from './flows/project';
import { getLayoutCard, getSummary } from './flows/results';
import { getStepCheckbox, openCutSteps, planProject } from './flows/saw';
import { captureSharedFile, expect, pickFile, setClipboard, test } from './support';

test.use({ viewport: { width: 390, height: 2000 } });

async function exportLabels(page: Page) {
  await tapButton(page, 'Part labels');
  const firstLabelSheet = getButton(page.getByRole('dialog'), /^Avery/).first();
  return captureSharedFile(page, () => firstLabelSheet.tap());
}

/**
 * The phone has the solver, the PDF code and Restore in its bundle, but the preview fetches each
 * on first use. One small job loads them. Ends on an empty Projects list.
 */
async function loadWholeApp(page: Page) {
  await planProject(page, [{ length: 500, width: 300 }]);
  await captureSharedFile(page, () => tapButton(page, 'Export PDF'));
  await exportLabels(page);
  await tapButton(page, 'Back');
  await tapButton(page, /^Actions for /);
  await tapDialogButton(page, 'Delete');
  await tapDialogButton(page, 'Delete project');
  await tapButton(page, 'App settings');
  await pickFile(page, { name: 'empty.json', content: '' }, () => tapButton(page, /^Restore/));
  await tapDialogButton(page, 'OK');
  await tapButton(page, 'Back');
}

test('every main flow works with the browser offline', async ({ page, context }) => {
  test.slow();
  await loadWholeApp(page);
  await context.setOffline(true);
  const failedUrls: string[] = [];
  context.on('requestfailed', request => failedUrls.push(request.url()));
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);

  await test.step('enter, copy and paste parts', async () => {
    await expect(getVisibleText(page, 'No projects yet')).toBeVisible();
    await createProject(page);
    await addPart(page, { name: 'Shelf', length: 500, width: 300, bands: ['L1', 'L2'] });
    await tapButton(page, /^Copy #1 /);
    await setClipboard(page, 'Side;720;560;2\nPlinth;2500;100;1');
    await tapButton(page, 'Paste');
    await tapButton(page, 'Add 2 rows (3 parts)');
    await expect(getPartRows(page)).toHaveCount(4);
  });

  await test.step('optimize sheets and lengths', async () => {
    await addPart(page, { material: 'Timber', length: 1190, quantity: 2 });
    await addStock(page, { material: 'Timber', length: 2400 });
    await addStock(page, { material: 'Plywood', length: 2440, width: 1220 });
    await setSawSettings(page, { 'Edge trim': 10 });
    await optimize(page);
    await expect(getVisibleText(page, '#4 Plinth')).toBeVisible();
    await expect(getSummary(page, 'Plywood')).toContainText('2.08 m');
    await expect(getSummary(page, 'Timber')).toContainText('Fewest possible');
  });

  await test.step('export', async () => {
    const pdf = await captureSharedFile(page, () => tapButton(page, 'Export PDF'));
    expect(readPdfPages(pdf.bytes).join(' ')).toMatch(/#3 Side 720 × 560.* 1\. Trim the top edge/);
    const labels = await exportLabels(page);
    expect(readPdfPages(labels.bytes).join(' ').match(/#\d+/g)).toHaveLength(6);
    for (const name of ['Export CSV', 'Export text']) {
      const { bytes } = await captureSharedFile(page, () => tapButton(page, name));
      expect(bytes.toString()).toContain('Trim the top edge');
    }
  });

  await test.step('cut, and save the offcuts', async () => {
    await openCutSteps(page);
    await tapButton(page, 'Done, next cut');
    await expect(getStepCheckbox(page, 1)).toBeChecked();
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
    await tapButton(page, /^Save \d+ offcuts? to the rack$/);
    await tapButton(page, 'Back');
  });

  await test.step('cut a part in inches from those offcuts', async () => {
    await createProject(page, 'Bookcase');
    await showTab(page, 'Settings');
    await chooseOption(page, 'Inches 1/16');
    await showTab(page, 'Parts');
    await tapButton(page, 'Add part');
    await chooseMaterial(page, 'Plywood');
    await fillFields(page, { Width: 6, Length: 23 });
    await tapButton(page, 'One quarter');
    await tapButton(page, 'Save');
    await showTab(page, 'Stock');
    await tapButton(page, /offcuts? on your rack$/);
    await getButton(page.getByRole('dialog'), /×/).first().tap();
    await optimize(page);
    await expect(getLayoutCard(page, 1)).toContainText(/Offcut from your rack.*23-1\/4"/);
    await tapButton(page, 'Back');
  });

  await test.step('back up and restore', async () => {
    await tapButton(page, 'App settings');
    const { bytes: content } = await captureSharedFile(page, () => tapButton(page, /^Back up/));
    await pickFile(page, { name: 'backup.json', content }, () => tapButton(page, /^Restore/));
    await expect(getVisibleText(page, /already/)).toBeVisible();
  });

  expect(failedUrls).toEqual([]);
});
