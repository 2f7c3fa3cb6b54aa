import { expect, test } from './support';

test('fills the viewport of a phone', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false, isMobile: false });

  test('runs the app in a phone-sized frame', async ({ page }) => {
    await page.goto('/');
    const frame = page.frameLocator('iframe');

    await expect(frame.getByRole('button').first()).toBeVisible();
    expect(await frame.locator('body').boundingBox()).toMatchObject({ width: 390, height: 844 });
  });

  test('keeps the frame cross-origin isolated for the stop flag', async ({ page }) => {
    await page.goto('/');
    const body = page.frameLocator('iframe').locator('body');

    expect(await body.evaluate(() => window.crossOriginIsolated)).toBe(true);
  });
});
