import type { Locator } from '@playwright/test';
import { getContrastRatio } from '../../support/getContrastRatio';
import type { TextContrast } from './contrast';

/** Runs in the page. Pairs each character with the pixel of `pageImage` behind its centre. */
async function listCharacterColors(elements: SVGTextElement[], pageImage: number[]) {
  const bitmap = await createImageBitmap(new Blob([new Uint8Array(pageImage)]));
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
  canvas.drawImage(bitmap, 0, 0);
  return elements.flatMap(element =>
    Array.from({ length: element.getNumberOfChars() }, (_, index) => {
      const { x, y, width, height } = element.getExtentOfChar(index);
      const centre = new DOMPoint(x + width / 2, y + height / 2).matrixTransform(
        element.getScreenCTM()!,
      );
      const [red, green, blue] = canvas.getImageData(centre.x, centre.y, 1, 1).data;
      return {
        text: element.textContent ?? '',
        color: getComputedStyle(element).fill,
        backgroundColor: `rgb(${red}, ${green}, ${blue})`,
      };
    }),
  );
}

/**
 * Compares each character of `drawing` with what is painted behind it: a fill, hatching, a spoiled
 * mark or a dimming layer. The whole drawing must be in the viewport.
 */
export async function measureDrawingContrasts(drawing: Locator): Promise<TextContrast[]> {
  const pageImage = await drawing
    .page()
    .screenshot({ scale: 'css', style: 'svg text { visibility: hidden }' });
  const characters = await drawing.locator('text').evaluateAll(listCharacterColors, [...pageImage]);
  return characters.map(({ text, color, backgroundColor }) => ({
    text,
    ratio: getContrastRatio(color, backgroundColor),
  }));
}
