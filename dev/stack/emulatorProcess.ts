import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { RegisterCleanup } from './cleanup';

const READY_MESSAGE = 'All emulators ready';
const FUNCTION_ERROR_PATTERN =
  /"severity":"ERROR"|Failed to load function|Error: /;

/** By default the CLI and Google's libraries call out, even for a demo project. */
async function createLoopbackEnvironment(
  directory: string
): Promise<NodeJS.ProcessEnv> {
  const configDirectory = path.join(directory, 'config');
  await mkdir(path.join(configDirectory, 'configstore'), { recursive: true });
  await writeFile(
    path.join(configDirectory, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } })
  );
  return {
    ...process.env,
    XDG_CONFIG_HOME: configDirectory,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    CI: 'true',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}

/** Starts the emulators that `directory` configures, and resolves once they are ready. */
export async function startEmulatorProcess(
  directory: string,
  projectId: string,
  registerCleanup: RegisterCleanup
): Promise<void> {
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      projectId,
    ],
    {
      cwd: directory,
      env: await createLoopbackEnvironment(directory),
      stdio: ['ignore', 'pipe', 'inherit'],
      // Ctrl-C must not reach it too: on a second signal it abandons its Java process.
      detached: true,
    }
  );
  const exited = once(child, 'exit');
  function stopEmulators(): Promise<unknown> {
    if (!child.killed) {
      child.kill('SIGINT');
    }
    return exited;
  }
  registerCleanup(stopEmulators);
  // On SIGTERM, Vite exits the process before the cleanups have finished.
  process.once('exit', stopEmulators);

  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes(READY_MESSAGE)) {
        resolve();
      } else if (FUNCTION_ERROR_PATTERN.test(line)) {
        console.error(line);
      }
    });
    exited.then(
      ([exitCode]) =>
        reject(
          new Error(`The Firebase emulators exited with code ${exitCode}`)
        ),
      reject
    );
  });
}
