import { randomBytes } from 'node:crypto';
import { watchFile } from 'node:fs';
import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as esbuild from 'esbuild';
import getPort from 'get-port';
import type { CodeDeliverySettings } from '../../functions/services/codeSender';
import { prepareFunctionsBuild } from '../../scripts/lib/functionsBuild';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../../scripts/lib/paths';
import type { RegisterCleanup } from './cleanup';
import { startEmulatorProcess } from './emulatorProcess';
import { startInbox } from './inbox';
import { assertPrerequisites } from './prerequisites';
import { getIdentityToolkitUrl, REGION, type StackDescription } from './types';

export const HOST = '127.0.0.1';

const EMULATORS = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;
const SERVERS = [...EMULATORS, 'firestoreWebsocket', 'smtp', 'inbox'] as const;
type Ports = Record<(typeof SERVERS)[number], number>;

async function allocatePorts(firstPort: number | undefined): Promise<Ports> {
  const ports: Partial<Ports> = {};
  for (const [index, server] of SERVERS.entries()) {
    ports[server] = await getPort({
      host: HOST,
      port: firstPort && firstPort + index,
    });
  }
  return ports as Ports;
}

function writeEnvironmentFile(
  file: string,
  values: Record<string, string>
): Promise<void> {
  const lines = Object.entries(values).map(
    ([name, value]) => `${name}='${value}'\n`
  );
  return writeFile(file, lines.join(''));
}

async function writeFunctionSettings(
  directory: string,
  stack: StackDescription,
  ports: Ports
): Promise<void> {
  const codeDelivery: CodeDeliverySettings = {
    smtp: {
      host: HOST,
      port: ports.smtp,
      from: 'codes@guinze.test',
      requireTLS: false,
    },
    kannel: {
      url: `${stack.inboxUrl}/cgi-bin/sendsms`,
      username: 'inbox',
      password: 'inbox',
    },
  };
  await writeEnvironmentFile(path.join(directory, '.env.local'), {
    REGION,
    IDENTITY_TOOLKIT_URL: getIdentityToolkitUrl(stack),
  });
  await writeEnvironmentFile(path.join(directory, '.secret.local'), {
    AUTH_API_KEY: 'emulator',
    PASSWORD_SECRET: stack.passwordSecret,
    SIGNING_SECRET: stack.signingSecret,
    CODE_DELIVERY: JSON.stringify(codeDelivery),
  });
}

async function writeEmulatorConfig(
  directory: string,
  ports: Ports
): Promise<void> {
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(
        EMULATORS.map((name) => [name, { host: HOST, port: ports[name] }])
      ),
      firestore: {
        host: HOST,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(
    path.join(directory, 'firebase.json'),
    JSON.stringify(config)
  );

  // The CLI refuses a rules file outside its project directory.
  const rulesFile = path.join(ROOT_DIRECTORY, 'firestore.rules');
  const copyRules = (): Promise<void> =>
    copyFile(rulesFile, path.join(directory, 'firestore.rules'));
  await copyRules();
  watchFile(rulesFile, copyRules);
}

interface StackOptions {
  /** Ports count up from it where free, and are random without it. */
  firstPort?: number;
  /** The functions' entry point, relative to the repository's root. */
  functionsEntry?: string;
}

/** Starts the emulators and the inbox on loopback, and rebuilds the functions on change. */
export async function startStack(
  registerCleanup: RegisterCleanup,
  { firstPort, functionsEntry = 'dev/functions.ts' }: StackOptions = {}
): Promise<StackDescription> {
  assertPrerequisites();
  console.log('Starting the Firebase emulators…');
  const ports = await allocatePorts(firstPort);
  const projectId = `demo-guinze-${ports.hub}`;
  const stack: StackDescription = {
    projectId,
    functionsUrl: `http://${HOST}:${ports.functions}/${projectId}/${REGION}`,
    firestoreHost: `${HOST}:${ports.firestore}`,
    authHost: `${HOST}:${ports.auth}`,
    hubHost: `${HOST}:${ports.hub}`,
    inboxUrl: `http://${HOST}:${ports.inbox}`,
    passwordSecret: randomBytes(32).toString('hex'),
    signingSecret: randomBytes(32).toString('hex'),
  };

  const directory = getStackDirectory(stack);
  await mkdir(directory, { recursive: true });
  registerCleanup(() => rm(directory, { recursive: true, force: true }));

  const functionsDirectory = path.join(directory, 'functions');
  const bundler = await esbuild.context(
    await prepareFunctionsBuild(functionsEntry, functionsDirectory)
  );
  registerCleanup(() => bundler.dispose());
  await bundler.rebuild();
  await bundler.watch();
  await writeFunctionSettings(functionsDirectory, stack, ports);
  await writeEmulatorConfig(directory, ports);

  registerCleanup(await startInbox(HOST, ports));
  await startEmulatorProcess(directory, projectId, registerCleanup);
  return stack;
}

export function getStackDirectory({ projectId }: StackDescription): string {
  return path.join(BUILD_DIRECTORY, projectId);
}
