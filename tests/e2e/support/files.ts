import type { Page } from '@playwright/test';
import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';

export async function setClipboard(page: Page, text: string): Promise<void> {
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
}

/** Runs `openPicker` and answers the picker with `file`, which is a path or a name and content. */
export async function pickFile(
  page: Page,
  file: string | { name: string; content: string | Uint8Array },
  openPicker: () => Promise<unknown>,
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : {
          name: file.name,
          mimeType: 'application/octet-stream',
          buffer: Buffer.from(file.content),
        },
  );
}

/** Runs `share` and returns the file that it shares, which the preview downloads. */
export async function captureSharedFile(
  page: Page,
  share: () => Promise<unknown>,
): Promise<{ fileName: string; bytes: Buffer }> {
  const [download] = await Promise.all([page.waitForEvent('download'), share()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
