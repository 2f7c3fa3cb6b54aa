import template from '../../../../assets/pdf-template.json';
import type { FontWeight } from './styles';

export interface Glyph {
  hexCode: string;
  /** At font size 1. */
  width: number;
}

export interface EmbeddedFont {
  /** Identifies the font's dictionary in the template. */
  objectNumber: number;
  glyphByCharacter: Record<string, Glyph>;
}

export interface PdfTemplate {
  /** A PDF that has the fonts and no pages. */
  base64: string;
  fonts: Record<FontWeight, EmbeddedFont>;
}

/**
 * Written by `npm run pdf-template`. Embedding the fonts during an export would need fontkit,
 * whose loading blocks the JavaScript thread and cannot be split.
 */
export const PDF_TEMPLATE: PdfTemplate = template;
