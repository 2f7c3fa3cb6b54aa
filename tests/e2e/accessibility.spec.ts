import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_CONTRAST_RATIO } from '../support/getContrastRatio';
import { tapDialogButton } from './flows/project';
import { getDrawing } from './flows/saw';
import { SCREEN_STATES, showState } from './states';
import {
  expect,
  measureDrawingContrasts,
  measureTextContrasts,
  test,
  type TextContrast,
} from './support';

const MIN_TARGET_SIZE = 44;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const CONTROL_SELECTOR = 'input, button, [tabindex="0"]';

/** Between them, these show every screen, control and colour pair. */
const STATE_NAMES = [
  'projects',
  'projects-delete',
  'project-save-error',
  'parts-undo',
  'reorder-parts',
  'part-form-error',
  'part-form-inches',
  'material-picker',
  'material-form',
  'band-type-form',
  'import',
  'stock-missing',
  'stock-form',
  'settings-inches-error',
  'run-searching',
  'results-suggestion',
  'results-unplaced',
  'label-picker',
  'shopping-list',
  'sheet-view',
  'cut-steps',
  'rack',
  'offcut-form-error',
  'app-settings',
  'about',
];

/** Between them, these label parts, offcuts, captions and a partly dimmed sheet. */
const DRAWING_STATE_NAMES = [
  'sheet-view-long-names',
  'cut-steps',
  'cut-steps-out-of-date',
  'cut-steps-finished',
];

async function listWcagViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    // Contrast is measured separately, and a phone scrolls any view for keyboard and switch users.
    .disableRules(['color-contrast', 'scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

function measureControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        name: element.ariaLabel ?? element.innerText,
        hasRole: element.matches('input, [role]'),
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
}

/** A drawing is either described, or hidden as decoration. */
function countUndescribedDrawings(page: Page): Promise<number> {
  return page
    .locator('svg:not([aria-hidden="true"] *, [aria-label] *)')
    .filter({ visible: true })
    .count();
}

async function showColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  // The media query's listeners run in the next frame, and React renders before the one after it.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

async function expectContrastInBothThemes(
  page: Page,
  measureContrasts: () => Promise<TextContrast[]>,
) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await showColorScheme(page, colorScheme);
    const contrasts = await measureContrasts();
    const lowContrasts = contrasts.filter(({ ratio }) => ratio < MIN_CONTRAST_RATIO);
    expect(contrasts).not.toEqual([]);
    expect.soft(lowContrasts, colorScheme).toEqual([]);
  }
}

for (const stateName of STATE_NAMES) {
  test(`${stateName} is accessible`, async ({ page }) => {
    await showState(page, SCREEN_STATES[stateName]);

    const controls = await measureControls(page);
    expect(controls).not.toEqual([]);
    expect.soft(controls.filter(control => !control.hasRole)).toEqual([]);
    expect.soft(controls.filter(control => control.size < MIN_TARGET_SIZE)).toEqual([]);
    expect.soft(await countUndescribedDrawings(page)).toBe(0);
    expect.soft(await listWcagViolations(page)).toEqual([]);
    await expectContrastInBothThemes(page, () => measureTextContrasts(page));
  });
}

for (const stateName of DRAWING_STATE_NAMES) {
  test(`the labels in the drawing of ${stateName} have enough contrast`, async ({ page }) => {
    await showState(page, SCREEN_STATES[stateName]);
    await expect(getDrawing(page).locator('text').first()).toBeVisible();

    await expectContrastInBothThemes(page, () => measureDrawingContrasts(getDrawing(page)));
  });
}

test('the label of a spoiled part has enough contrast', async ({ page }) => {
  await showState(page, SCREEN_STATES['cut-steps-spoiled']);
  await tapDialogButton(page, 'Mark #1 Long rail as spoiled');
  await expect(getDrawing(page).getByTestId('spoiled-marks')).toBeVisible();

  await expectContrastInBothThemes(page, () => measureDrawingContrasts(getDrawing(page)));
});
