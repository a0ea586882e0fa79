// The service operator's command line. See docs/going-live.md.
import { Command } from 'commander';
import { runMain } from './lib/runMain';
import { authoriseDeviceCommand } from './operate/authoriseDevice';
import { createWorkspaceCommand } from './operate/createWorkspace';
import { explainError } from './operate/explainError';
import { recoverAdministratorCommand } from './operate/recoverAdministrator';
import { setFieldModuleCommand } from './operate/setFieldModule';
import { verifyCommand } from './operate/verify';

const ENVIRONMENT_HELP = `
Commands use Google's Application Default Credentials. Those that set a password
also read PASSWORD_SECRET, which must equal the deployed secret.`;

const program = new Command('operate')
  .description('Manage the workspaces of a Guinzé deployment.')
  .addHelpText('afterAll', ENVIRONMENT_HELP)
  .addCommand(createWorkspaceCommand)
  .addCommand(authoriseDeviceCommand)
  .addCommand(recoverAdministratorCommand)
  .addCommand(setFieldModuleCommand)
  .addCommand(verifyCommand);

runMain(() =>
  program.parseAsync().catch((error: unknown) => {
    throw explainError(error);
  })
);
