import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Returns each row of a PDF as its cells joined by " | ". pdf.js is ESM only, hence the process. */
export function readPdfRows(content) {
  const script = path.join(__dirname, 'printPdfRows.mjs');
  return execFileSync(process.execPath, [script], {
    input: content,
    encoding: 'utf8',
  }).split('\n');
}
