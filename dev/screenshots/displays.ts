import type { Page } from '@playwright/test';

/** After a change, lists measure their rows, overlays fade in and new buttons become enabled. */
export const SETTLE_DELAY_MS = 400;

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const DISPLAYS = {
  phone: { width: 390, height: 844, insets: { ...NO_INSETS, top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { ...NO_INSETS, top: 20 } },
  landscape: { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  tablet: { width: 820, height: 1180, insets: { ...NO_INSETS, top: 24, bottom: 20 } },
  /** No device: it shows a scrolling screen at once. */
  tall: { width: 390, height: 1800, insets: NO_INSETS },
};

export type DisplayName = keyof typeof DISPLAYS;

/** Returns a function that gives `page` the size and safe area of a display. */
export async function createDisplaySwitch(page: Page) {
  const session = await page.context().newCDPSession(page);
  return async function setDisplay(name: DisplayName) {
    const { width, height, insets } = DISPLAYS[name];
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_DELAY_MS);
  };
}
