import type { Locator } from '@playwright/test';
import { createProject, getButton, getField, tapButton } from './flows/project';
import { SCREEN_STATES, showState } from './states';
import { expect, test } from './support';

async function getBottom(element: Locator): Promise<number> {
  const { y, height } = (await element.boundingBox())!;
  return y + height;
}

test.describe('in landscape', () => {
  test.use({ viewport: { width: 844, height: 390 } });
  const keyboardTop = 180;

  test('a form’s Save lies above the area of the keyboard', async ({ page }) => {
    await page.goto('/');
    await createProject(page);
    await tapButton(page, 'Add part');
    expect(await getBottom(getButton(page, 'Save'))).toBeLessThan(keyboardTop);
  });

  test('the name dialog fits above the keyboard', async ({ page }) => {
    await page.goto('/');
    await tapButton(page, 'Create project');
    const dialogBox = await page.getByRole('dialog').boundingBox();
    expect(dialogBox!.height).toBeLessThan(keyboardTop);
  });
});

test.describe('on a small phone at 200% text size', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  const fontScale = 2;

  test('a project’s menu shows a 60-character name whole', async ({ page }) => {
    await showState(page, SCREEN_STATES['projects-menu'], fontScale);
    const title = page.getByRole('dialog').getByRole('heading');
    expect(await title.evaluate(element => element.scrollHeight - element.clientHeight)).toBe(0);
  });

  test('a dialog’s buttons stay visible below a long message', async ({ page }) => {
    await showState(page, SCREEN_STATES['projects-delete'], fontScale);
    await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  });

  test('the fraction keys lie between the focused field and the next', async ({ page }) => {
    await showState(page, SCREEN_STATES['part-form-inches'], fontScale);
    const keyBottom = await getBottom(getButton(page, 'Sixteenths'));
    expect(keyBottom).toBeGreaterThan(await getBottom(getField(page, 'Length')));
    expect(keyBottom).toBeLessThan(await getBottom(getField(page, 'Width')));
  });
});
