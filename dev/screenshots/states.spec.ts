import { test } from '@playwright/test';
import path from 'node:path';
import { SCREEN_STATES, showState } from '../../tests/e2e/states';
import { createDisplaySwitch, type DisplayName } from './displays';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

const COLOR_SCHEMES = ['light', 'dark'] as const;

interface Series {
  fontScale: number;
  displayNames: DisplayName[];
}

const SERIES: Record<string, Series> = {
  'default-text': { fontScale: 1, displayNames: ['phone', 'small', 'landscape', 'tablet', 'tall'] },
  'large-text': { fontScale: 2, displayNames: ['phone', 'small', 'tall'] },
};

for (const [seriesName, { fontScale, displayNames }] of Object.entries(SERIES)) {
  for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
    test(`${seriesName} ${stateName}`, async ({ page }) => {
      const setDisplay = await createDisplaySwitch(page);
      await setDisplay(displayNames[0]);
      await showState(page, state, fontScale);
      for (const displayName of displayNames) {
        await setDisplay(displayName);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          const directoryName = `${seriesName}-${displayName}-${colorScheme}`;
          await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, directoryName, `${stateName}.png`),
          });
        }
      }
    });
  }
}
