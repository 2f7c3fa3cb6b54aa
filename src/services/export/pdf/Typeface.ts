import type { PDFFont } from 'pdf-lib';

const REPLACEMENT_CHARACTER = '\uFFFD';
/** Zero-width characters, direction marks and variation selectors. */
const INVISIBLE_CHARACTER = /[\u200B-\u200F\u2060]|\uFE0F/;

interface Glyph {
  hexCode: string;
  /** At font size 1. */
  width: number;
}

/**
 * Measures and encodes text in one embedded font. pdf-lib shapes a string on every call, which
 * dominates an export on Hermes, so each character is shaped once and each string is cached.
 */
export class Typeface {
  private readonly codePoints: Set<number>;
  private readonly glyphByCharacter = new Map<string, Glyph>();
  private readonly runByText = new Map<string, Glyph>();

  constructor(readonly font: PDFFont) {
    this.codePoints = new Set(font.getCharacterSet());
  }

  measureText(text: string, size: number): number {
    return this.getRun(text).width * size;
  }

  /** Returns hexadecimal glyph codes, so no character of `text` is ever read as PDF syntax. */
  encodeText(text: string): string {
    return this.getRun(text).hexCode;
  }

  private getRun(text: string): Glyph {
    let run = this.runByText.get(text);
    if (!run) {
      run = { hexCode: '', width: 0 };
      for (const character of text.normalize('NFC')) {
        const glyph = this.getGlyph(character);
        run.hexCode += glyph.hexCode;
        run.width += glyph.width;
      }
      this.runByText.set(text, run);
    }
    return run;
  }

  private getGlyph(character: string): Glyph {
    let glyph = this.glyphByCharacter.get(character);
    if (!glyph) {
      const printable = this.toPrintable(character);
      glyph = {
        hexCode: this.font.encodeText(printable).asString(),
        width: this.font.widthOfTextAtSize(printable, 1),
      };
      this.glyphByCharacter.set(character, glyph);
    }
    return glyph;
  }

  private toPrintable(character: string): string {
    if (/\s/.test(character)) return ' ';
    if (INVISIBLE_CHARACTER.test(character)) return '';
    return this.codePoints.has(character.codePointAt(0)!) ? character : REPLACEMENT_CHARACTER;
  }
}
