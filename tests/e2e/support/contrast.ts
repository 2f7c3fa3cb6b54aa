import type { Page } from '@playwright/test';

interface TextContrast {
  text: string;
  ratio: number;
}

/** The WCAG relative luminance of a computed `rgb()` colour. */
function getLuminance(color: string): number {
  const [red, green, blue] = color.match(/[\d.]+/g)!.map(digits => {
    const channel = Number(digits) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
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
  return (await texts.evaluateAll(listTextColors)).map(({ text, color, backgroundColor }) => {
    const luminances = [getLuminance(color), getLuminance(backgroundColor)];
    return { text, ratio: (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) };
  });
}
