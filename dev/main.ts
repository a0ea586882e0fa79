import getPort from 'get-port';
import { createSampleNetworks } from './sample/createSampleNetworks';
import { runWithCleanup, waitForSignal } from './stack/cleanup';
import {
  createEmulatorContext,
  runWithoutTriggers,
} from './stack/emulatorContext';
import { HOST, startStack } from './stack/startStack';
import { startDevelopmentServer } from './stack/webServer';

const DEFAULT_PORT = 4700;

async function resolvePort(): Promise<number> {
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 1024 || port > 65_000) {
    throw new Error(
      `PORT must be an integer from 1024 to 65000, got "${process.env.PORT}".`
    );
  }
  if ((await getPort({ host: HOST, port })) !== port) {
    throw new Error(
      `Port ${port} is in use. Stop what uses it, or set PORT to another.`
    );
  }
  return port;
}

runWithCleanup(async (registerCleanup) => {
  const port = await resolvePort();
  const stack = await startStack(registerCleanup, { firstPort: port + 1 });
  console.log('Creating the sample network…');
  const logins = await runWithoutTriggers(stack, () =>
    createSampleNetworks(createEmulatorContext(stack))
  );
  await startDevelopmentServer(stack, logins, port, registerCleanup);
  console.log(`Guinzé is ready at http://${HOST}:${port}`);
  await waitForSignal();
});
