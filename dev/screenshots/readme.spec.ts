import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';
import { getButton, openProject, showTab, tapButton } from '../../tests/e2e/flows/project';
import { completeSteps, openSheetView } from '../../tests/e2e/flows/saw';
import { SETTLE_DELAY_MS } from './displays';

const IMAGE_PATH = path.join(__dirname, '../../docs/images/screens.png');

const COLLAGE_STYLE = `
  body { display: inline-flex; gap: 24px; margin: 0; padding: 28px; background: #d9d4cb }
  img { width: 390px; padding-top: 12px; border-radius: 32px; background: #f6f3ee }`;

async function captureScreen(page: Page): Promise<string> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
}

test.use({ deviceScaleFactor: 1.5 });

test('README image', async ({ page, browser }) => {
  await page.goto('/?demo=cabinets');
  await openProject(page, 'Kitchen base run');
  await expect(getButton(page, 'Optimize')).toBeVisible();
  const screens = [await captureScreen(page)];
  await showTab(page, 'Results');
  screens.push(await captureScreen(page));
  await openSheetView(page, 2);
  screens.push(await captureScreen(page));
  await tapButton(page, 'Cuts');
  await completeSteps(page, 3);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  screens.push(await captureScreen(page));

  const collage = await browser.newPage({
    isMobile: false,
    viewport: { width: 1800, height: 1000 },
  });
  await collage.setContent(`<style>${COLLAGE_STYLE}</style>${screens.join('')}`);
  await collage.locator('body').screenshot({ path: IMAGE_PATH });
});
