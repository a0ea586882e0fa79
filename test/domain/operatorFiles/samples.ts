import { read, utils } from '@e965/xlsx';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { OperatorRow } from '../../../domain/operatorFiles/operatorFile';
import type { Grid } from '../../support/grids';
import { readOperatorBytes } from '../../support/operatorFiles';
import { catchTableError } from '../../support/tables';

export const SAMPLE_NAMES = [
  'orange-daily.xls',
  'mtn-daily.csv',
  'plain-french.csv',
];

export function getSamplePath(name: string): string {
  return join(__dirname, '../../fixtures/operatorFiles', name);
}

export function loadSampleText(name: string): string {
  return readFileSync(getSamplePath(name), 'utf8');
}

export function loadSampleGrid(name: string): Grid {
  const { Sheets } = read(readFileSync(getSamplePath(name)), { raw: true });
  return utils.sheet_to_json(Object.values(Sheets)[0]!, {
    header: 1,
    defval: '',
  });
}

export function loadExpectedText(name: string): string {
  return loadSampleText(name.replace(/\.\w+$/, '.expected.jsonl'));
}

export function loadExpectedRows(name: string): OperatorRow[] {
  return loadExpectedText(name)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

export function getRefusal(content: Uint8Array | string) {
  return catchTableError(() => readOperatorBytes(content));
}
