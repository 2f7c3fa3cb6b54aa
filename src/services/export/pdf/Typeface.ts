import type { EmbeddedFont, Glyph } from './template';

const REPLACEMENT_CHARACTER = '\uFFFD';
/** Zero-width characters, direction marks and variation selectors. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u2060]|\uFE0F/g;

/** Measures and encodes text in one embedded font, and caches the outcome for each string. */
export class Typeface {
  private readonly glyphByCharacter: EmbeddedFont['glyphByCharacter'];
  private readonly runByText = new Map<string, Glyph>();

  constructor(font: EmbeddedFont) {
    this.glyphByCharacter = font.glyphByCharacter;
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
      for (const character of toPrintable(text)) {
        const glyph =
          this.glyphByCharacter[character] ?? this.glyphByCharacter[REPLACEMENT_CHARACTER];
        run.hexCode += glyph.hexCode;
        run.width += glyph.width;
      }
      this.runByText.set(text, run);
    }
    return run;
  }
}

function toPrintable(text: string): string {
  return text.normalize('NFC').replace(/\s/g, ' ').replace(INVISIBLE_CHARACTERS, '');
}
