import type { Page } from '@playwright/test';
import { getContrastRatio } from '../../support/getContrastRatio';

export interface TextContrast {
  text: string;
  ratio: number;
}

/** Runs in the page. Skips icons, drawings and disabled controls. */
function listTextColors(elements: HTMLElement[]) {
  return elements.flatMap(element => {
    const { color, fontFamily } = getComputedStyle(element);
    if (fontFamily.includes('Icons') || element.closest('[aria-disabled="true"]')) return [];
    let ancestor = element;
    while (getComputedStyle(ancestor).backgroundColor.startsWith('rgba')) {
      ancestor = ancestor.parentElement!;
    }
    const { backgroundColor } = getComputedStyle(ancestor);
    return [{ text: element.innerText, color, backgroundColor }];
  });
}

/**
 * Compares each visible text with its nearest opaque ancestor. axe cannot: it gives up wherever a
 * transparent layer, such as the one for toasts, covers the text.
 */
export async function measureTextContrasts(page: Page): Promise<TextContrast[]> {
  const texts = page.locator('#root :is([dir="auto"], span)').filter({ visible: true });
  return (await texts.evaluateAll(listTextColors)).map(({ text, color, backgroundColor }) => ({
    text,
    ratio: getContrastRatio(color, backgroundColor),
  }));
}
