import { startStack } from '../../dev/stack/startStack';
import { startPreviewServer } from '../../dev/stack/webServer';

/** Starts a stack on free ports, and describes it to this process and its children. */
export async function startTestStack(
  registerCleanup,
  { functionsEntry, ...options } = {}
) {
  const stack = await startStack(registerCleanup, { functionsEntry });
  const webUrl = await startPreviewServer(stack, registerCleanup, options);
  const testStack = { ...stack, webUrl };
  process.env.GUINZE_TEST_STACK = JSON.stringify(testStack);
  return testStack;
}
