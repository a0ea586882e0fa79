import 'moment-timezone';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readSpreadsheet } from '../../../console/services/readSpreadsheet';
import { readRoster } from '../../../domain/roster/readRoster';

export const ROSTER_TEXT = readFileSync(
  path.join(__dirname, '../../fixtures/roster/roster.csv'),
  'utf8'
);

export function readRosterText(text, timezone = 'Africa/Conakry') {
  return readRoster(readSpreadsheet(Buffer.from(text)), timezone);
}
