import fontkit from '@pdf-lib/fontkit';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PDFDocument } from 'pdf-lib';
import type { EmbeddedFont, PdfTemplate } from '../../src/services/export/pdf/template';

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');

async function embedFont(document: PDFDocument, fileName: string): Promise<EmbeddedFont> {
  const base64 = await readFile(path.join(FONT_DIRECTORY, fileName), 'base64');
  // A subset of every character leaves out the layout tables and the alternate glyphs.
  const font = await document.embedFont(base64, { subset: true });
  const characters = font.getCharacterSet().map(codePoint => String.fromCodePoint(codePoint));
  const glyphs = characters.map(character => [
    character,
    {
      hexCode: font.encodeText(character).asString(),
      width: font.widthOfTextAtSize(character, 1),
    },
  ]);
  return { objectNumber: font.ref.objectNumber, glyphByCharacter: Object.fromEntries(glyphs) };
}

/** The output is repeatable. */
export async function buildPdfTemplate(): Promise<PdfTemplate> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.registerFontkit(fontkit);
  const fonts = {
    regular: await embedFont(document, 'IBMPlexSans-Regular.ttf'),
    semiBold: await embedFont(document, 'IBMPlexSans-SemiBold.ttf'),
  };
  const base64 = await document.saveAsBase64({ useObjectStreams: false, addDefaultPage: false });
  return { fonts, base64 };
}
