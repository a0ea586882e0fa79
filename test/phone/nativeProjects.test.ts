import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../scripts/lib/paths';

function readProjectFile(file) {
  return readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8');
}

describe('the Android manifest', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  test('requests foreground location alone', () => {
    expect(manifest.match(/\w+_LOCATION/g)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
    ]);
  });

  test('turns backups off', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test("leaves cleartext to React Native's placeholder, false in a release", () => {
    expect(manifest).toMatch(
      /usesCleartextTraffic="\$\{usesCleartextTraffic\}"/
    );
  });
});

describe('Info.plist', () => {
  const plist = readProjectFile('ios/Guinze/Info.plist');

  test('requests while-in-use location alone', () => {
    expect(plist.match(/NS\w+UsageDescription|UIBackgroundModes/g)).toEqual([
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test('makes no exception to App Transport Security', () => {
    expect(plist).not.toMatch(/NSAllows\w+<\/key>\s*<true|NSExceptionDomains/);
  });
});
