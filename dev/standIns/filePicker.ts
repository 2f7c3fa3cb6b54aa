import { toBase64 } from '@exodus/bytes/base64.js';
import type { PickedFile } from '../../src/services/types';

const EXTENSIONS_BY_KIND = { csv: '.csv,.tsv,.txt', backup: '.json' };

export async function pickFile(kind: 'csv' | 'backup', maxByteCount: number): Promise<PickedFile> {
  const file = await showFileDialog(EXTENSIONS_BY_KIND[kind]);
  if (!file) {
    return { status: 'cancelled' };
  }
  if (file.size > maxByteCount) {
    return { status: 'too-large' };
  }
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { status: 'picked', name: file.name, base64: toBase64(bytes) };
}

function showFileDialog(extensions: string): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = extensions;
  input.hidden = true;
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  }).finally(() => input.remove());
}
