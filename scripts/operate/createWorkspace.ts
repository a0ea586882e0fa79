// Loads every zone, for the schema's check of --timezone.
import 'moment-timezone';
import * as v from 'valibot';
import { buildContact } from '../../domain/administration/contact';
import { identityEntries } from '../../domain/administration/memberSchemas';
import { newWorkspaceSchema } from '../../domain/administration/workspaceSchemas';
import { parseInput } from '../../domain/validation';
import { setUpWorkspace } from '../../functions/operator/setUpWorkspace';
import { createPasswordRequest, printPassword } from './passwords';
import {
  connectToProject,
  createProjectCommand,
  type ProjectOptions,
} from './project';

interface Options extends ProjectOptions {
  name: string;
  timezone: string;
  fieldModule: boolean;
  administrator: string;
  login: string;
  contact: string;
}

export const createWorkspaceCommand = createProjectCommand('create-workspace')
  .description('create a workspace and its first administrator')
  .requiredOption('--name <name>', "the network's name")
  .requiredOption('--administrator <name>', "the administrator's full name")
  .requiredOption('--login <login>', "the administrator's login")
  .requiredOption(
    '--contact <address>',
    'the phone number or e-mail address that receives their codes'
  )
  .option('--timezone <zone>', 'an IANA time zone', 'Africa/Conakry')
  .option('--field-module', 'enable the field module', false)
  .action(async (options: Options) => {
    const workspace = parseInput(newWorkspaceSchema, {
      ...options,
      code: options.workspace,
      fieldEnabled: options.fieldModule,
    });
    const identity = parseInput(v.object(identityEntries), {
      login: options.login,
      displayName: options.administrator,
      contact: buildContact(options.contact),
    });
    const request = createPasswordRequest();
    const context = await connectToProject(options);
    await setUpWorkspace(context, workspace, { ...identity, ...request });
    console.log(
      `Created workspace "${workspace.code}" with administrator "${identity.login}".`
    );
    printPassword(request);
  });
