import { InvalidArgumentError, program } from 'commander';
import 'moment-timezone';
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import {
  checkFileSize,
  readSpreadsheet,
} from '../console/services/readSpreadsheet';
import { isKnownTimezone } from '../domain/calendar';
import { chunk } from '../domain/collections';
import { readOperatorFile } from '../domain/operatorFiles/readOperatorFile';
import { runMain } from './lib/runMain';

const LINES_PER_WRITE = 1_000;

function parseTimezone(timezone: string): string {
  if (!isKnownTimezone(timezone)) {
    throw new InvalidArgumentError('Expected an IANA time zone name.');
  }
  return timezone;
}

async function printPreview(
  file: string,
  { timezone }: { timezone: string }
): Promise<void> {
  // npm runs scripts in the project's root, and passes the caller's directory.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  checkFileSize((await stat(path)).size);
  const sheets = readSpreadsheet(await readFile(path));
  const { rows } = readOperatorFile(sheets, timezone);
  for (const batch of chunk(rows, LINES_PER_WRITE)) {
    console.log(batch.map((row) => JSON.stringify(row)).join('\n'));
  }
}

program
  .name('npm run -s import:preview --')
  .description(
    "Prints an operator file's transactions, one JSON object a line."
  )
  .argument('<file>', 'Orange Money, MTN MoMo or plain table; xls, xlsx or CSV')
  .option(
    '--timezone <zone>',
    "time zone of the file's times",
    parseTimezone,
    'Africa/Conakry'
  )
  .action(printPreview);

runMain(() => program.parseAsync());
