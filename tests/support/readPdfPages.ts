import { execFileSync } from 'node:child_process';
import path from 'node:path';

/**
 * Returns the text of each page, with every run of white space as one space. It runs unpdf in a
 * child process because Jest cannot load its PDF.js, which is an ES module.
 */
export function readPdfPages(bytes: Uint8Array): string[] {
  const scriptPath = path.join(__dirname, 'printPdfText.mjs');
  const json = execFileSync(process.execPath, [scriptPath], { input: bytes, encoding: 'utf8' });
  return (JSON.parse(json) as string[]).map(page => page.replace(/\s+/g, ' '));
}
