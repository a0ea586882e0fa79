import { execFile } from 'node:child_process';
import { ROOT_DIRECTORY } from '../../scripts/lib/paths';
import { getTestStack } from '../support/testStack';

/** Runs `npm run operate` against the test stack's emulators. */
export function runOperate(args, options = {}, environment = {}) {
  const stack = getTestStack();
  const optionArguments = Object.entries({
    project: stack.projectId,
    ...options,
  }).flatMap(([name, value]) => [`--${name}`, value]);
  const env = {
    ...process.env,
    METADATA_SERVER_DETECTION: 'none',
    FIRESTORE_EMULATOR_HOST: stack.firestoreHost,
    FIREBASE_AUTH_EMULATOR_HOST: stack.authHost,
    PASSWORD_SECRET: stack.passwordSecret,
    ...environment,
  };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', 'scripts/operate.ts', ...args, ...optionArguments],
      { cwd: ROOT_DIRECTORY, env },
      (error, stdout, stderr) =>
        resolve({
          exitCode: error?.code ?? 0,
          stdout,
          stderr,
          password: /password: (\S+)/.exec(stdout)?.[1],
        })
    );
  });
}
