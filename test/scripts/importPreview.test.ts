import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  getSamplePath,
  loadExpectedText,
  loadSampleText,
  SAMPLE_NAMES,
} from '../domain/operatorFiles/samples';

const PLAIN_PATH = getSamplePath('plain-french.csv');
const directory = mkdtempSync(join(tmpdir(), 'import-preview-'));
afterAll(() => rmSync(directory, { recursive: true }));

const runPreview = (...args) =>
  spawnSync('npm', ['run', '-s', 'import:preview', '--', ...args], {
    encoding: 'utf8',
  });

test.each(SAMPLE_NAMES)('prints the expected lines for %s', (name) => {
  expect(runPreview(getSamplePath(name))).toMatchObject({
    status: 0,
    stdout: loadExpectedText(name),
    stderr: '',
  });
});

test('reads times in the zone that --timezone names', () => {
  expect(runPreview(PLAIN_PATH, '--timezone', 'Europe/Paris').stdout).toContain(
    '"at":"2027-01-03T07:15:00.000Z"'
  );
});

test('refuses an unknown time zone', () => {
  expect(runPreview(PLAIN_PATH, '--timezone', 'Africa/Nowhere')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Africa/Nowhere'),
  });
});

test('prints no row on a refusal, and names the row and the cause', () => {
  const path = join(directory, 'fraction.xls');
  writeFileSync(
    path,
    loadSampleText('plain-french.csv').replace('80000', '80,5')
  );
  expect(runPreview(path)).toMatchObject({
    status: 1,
    stdout: '',
    stderr:
      'row 5, column "Montant", value "80,5": the amount has a fraction; it must be whole francs\n',
  });
});
