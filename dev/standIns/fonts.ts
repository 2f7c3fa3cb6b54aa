import { toBase64 } from '@exodus/bytes/base64.js';
import regularUrl from '../../assets/fonts/IBMPlexSans-Regular.ttf?url';
import semiBoldUrl from '../../assets/fonts/IBMPlexSans-SemiBold.ttf?url';
import type { FontWeight } from '../../src/services/types';

const FONT_URLS: Record<FontWeight, string> = { regular: regularUrl, semiBold: semiBoldUrl };

/** Each font is fetched once, so that exports go on working offline, as they do on the phone. */
const loadedFonts: Partial<Record<FontWeight, string>> = {};

async function fetchFont(weight: FontWeight): Promise<string> {
  const response = await fetch(FONT_URLS[weight]);
  return toBase64(new Uint8Array(await response.arrayBuffer()));
}

export async function loadFont(weight: FontWeight): Promise<string> {
  return (loadedFonts[weight] ??= await fetchFont(weight));
}
