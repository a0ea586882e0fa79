import { runWithCleanup } from '../dev/stack/cleanup';
import { runCommand } from '../scripts/lib/runCommand';
import { startTestStack } from './support/startTestStack';

runWithCleanup(async (registerCleanup) => {
  await Promise.all(
    ['lint', 'typecheck'].map((script) => runCommand('npm', ['run', script]))
  );
  await startTestStack(registerCleanup);
  // Vite's build leaves NODE_ENV set to production in this process.
  const environment = { NODE_ENV: 'test' };
  await runCommand('jest', [], environment);
  await runCommand('playwright', ['test'], environment);
});
