import { createInterface } from 'node:readline/promises';
import { Command } from 'commander';
import type { ServerContext } from '../../functions/context';

export interface ProjectOptions {
  project: string;
  workspace: string;
  yes?: boolean;
}

export function createProjectCommand(name: string): Command {
  return new Command(name)
    .requiredOption('--project <id>', 'the Firebase project to change')
    .requiredOption(
      '--workspace <code>',
      'the code that members type to sign in'
    )
    .option('--yes', 'do not ask for confirmation at a terminal');
}

async function confirmChange(): Promise<void> {
  const terminal = createInterface(process.stdin, process.stdout);
  const answer = await terminal.question('Continue? [y/N] ');
  terminal.close();
  if (!/^y(es)?$/i.test(answer.trim())) {
    throw new Error('Cancelled. Nothing was changed.');
  }
}

/** Names the project, asks for confirmation at a terminal, then connects. */
export async function connectToProject({
  project,
  yes,
}: ProjectOptions): Promise<ServerContext> {
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  const location = emulatorHost ? ` on the emulator at ${emulatorHost}` : '';
  console.log(`About to change Firebase project "${project}"${location}.`);
  if (process.stdin.isTTY && !yes) {
    await confirmChange();
  }
  // The Admin SDK reads this when runtimeContext is first imported.
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: project });
  return (await import('../../functions/runtimeContext')).runtimeContext;
}
