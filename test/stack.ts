// Keeps a stack running, so that `npx jest` and `npx playwright test` start at once.
import { rm, writeFile } from 'node:fs/promises';
import { runWithCleanup, waitForSignal } from '../dev/stack/cleanup';
import { startTestStack } from './support/startTestStack';
import { STANDING_STACK_FILE } from './support/testStack';

runWithCleanup(async (registerCleanup) => {
  const stack = await startTestStack(registerCleanup, { isWatching: true });
  await writeFile(STANDING_STACK_FILE, JSON.stringify(stack));
  registerCleanup(() => rm(STANDING_STACK_FILE, { force: true }));
  console.log('The test stack is ready. Ctrl-C stops it.');
  await waitForSignal();
});
