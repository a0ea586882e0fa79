import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT_DIRECTORY } from './paths';

export async function runCommand(
  command: string,
  args: string[],
  environment: Record<string, string> = {}
): Promise<void> {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} exited with code ${exitCode}`
    );
  }
}
