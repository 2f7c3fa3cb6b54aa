import { groupBy } from '../collections';
import { roundCoordinate } from './paths';
import { estimateTextWidth } from './textMetrics';
import type { DiagramText } from './types';

/** A text with one position per character: the left end of its baseline. */
interface GlyphRun {
  text: string;
  x: number[];
  y: number[];
  fontSize: number;
}

/**
 * Joins the labels that show only a part number into one run per font size. A crowded sheet has
 * hundreds of them, and each SVG text costs two native views. Digits all have one known width,
 * so they can be positioned without measuring.
 */
export function mergeNumberTexts(texts: DiagramText[]): {
  glyphRuns: GlyphRun[];
  otherTexts: DiagramText[];
} {
  const numbersByFontSize = groupBy(texts.filter(isPartNumber), text => text.fontSize);
  return {
    glyphRuns: [...numbersByFontSize].map(([fontSize, numbers]) => joinTexts(numbers, fontSize)),
    otherTexts: texts.filter(text => !isPartNumber(text)),
  };
}

function isPartNumber({ text, surface, isBold, isVertical }: DiagramText): boolean {
  return surface === 'part' && isBold && !isVertical && /^#?\d+$/.test(text);
}

function joinTexts(texts: DiagramText[], fontSize: number): GlyphRun {
  const run: GlyphRun = { text: texts.map(({ text }) => text).join(''), x: [], y: [], fontSize };
  for (const { text, x, y } of texts) {
    let glyphX = x - estimateTextWidth(text, fontSize) / 2;
    for (const character of text) {
      run.x.push(roundCoordinate(glyphX));
      run.y.push(roundCoordinate(y));
      glyphX += estimateTextWidth(character, fontSize);
    }
  }
  return run;
}
