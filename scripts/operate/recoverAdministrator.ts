import * as v from 'valibot';
import { buildContact } from '../../domain/administration/contact';
import { identityEntries } from '../../domain/administration/memberSchemas';
import { loginSchema, workspaceCodeSchema } from '../../domain/api/signIn';
import { parseInput } from '../../domain/validation';
import { recoverAdministrator } from '../../functions/operator/recoverAdministrator';
import { createPasswordRequest, printPassword } from './passwords';
import {
  connectToProject,
  createProjectCommand,
  type ProjectOptions,
} from './project';

const schema = v.object({
  code: workspaceCodeSchema,
  login: loginSchema,
  contact: v.nullable(identityEntries.contact),
});

export const recoverAdministratorCommand = createProjectCommand(
  'recover-administrator'
)
  .description('unlock and enable an administrator, and reset their password')
  .requiredOption('--login <login>', "the administrator's login")
  .option('--contact <address>', 'a new phone number or e-mail address')
  .action(
    async ({ contact, ...options }: ProjectOptions & { contact?: string }) => {
      const input = parseInput(schema, {
        ...options,
        code: options.workspace,
        contact: contact === undefined ? null : buildContact(contact),
      });
      const request = createPasswordRequest();
      const context = await connectToProject(options);
      await recoverAdministrator(context, { ...input, ...request });
      console.log(`Recovered "${input.login}" and ended their sessions.`);
      printPassword(request);
    }
  );
