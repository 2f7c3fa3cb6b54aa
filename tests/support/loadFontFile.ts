import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { FONT_FILE_NAMES } from '../../src/services/fontFileNames';
import type { FontWeight } from '../../src/services/types';

export function loadFontFile(weight: FontWeight): Promise<string> {
  return readFile(path.join(__dirname, '../../assets/fonts', FONT_FILE_NAMES[weight]), 'base64');
}
