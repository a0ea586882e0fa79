import which from 'which';

// The headless shell comes first: it has no browser window to build for each test.
const PROGRAM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const DISABLED_FEATURES = [
  // These load two hidden pages in every context, for about 1.5 s of CPU time.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // These use the network. Playwright's own list has them, but this one replaces it.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    PROGRAM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
      Boolean
    );
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.'
    );
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
