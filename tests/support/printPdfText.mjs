// Reads a PDF from stdin and prints the text of its pages as a JSON array.
import { buffer } from 'node:stream/consumers';
import { extractText } from 'unpdf';

buffer(process.stdin)
  .then(bytes => extractText(new Uint8Array(bytes)))
  .then(({ text }) => process.stdout.write(JSON.stringify(text)));
