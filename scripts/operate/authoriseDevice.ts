import * as v from 'valibot';
import {
  deviceIdSchema,
  loginSchema,
  workspaceCodeSchema,
} from '../../domain/api/signIn';
import { nameSchema } from '../../domain/schemas';
import { parseInput } from '../../domain/validation';
import { authoriseDevice } from '../../functions/administration/devices/authoriseDevice';
import { findAdministrator } from '../../functions/operator/findAdministrator';
import {
  connectToProject,
  createProjectCommand,
  type ProjectOptions,
} from './project';

const schema = v.object({
  code: workspaceCodeSchema,
  login: loginSchema,
  deviceId: deviceIdSchema,
  label: nameSchema,
});

export const authoriseDeviceCommand = createProjectCommand('authorise-device')
  .description("authorise an administrator's browser or phone")
  .requiredOption('--login <login>', "the administrator's login")
  .requiredOption(
    '--device <id>',
    'the device ID that the sign-in screen shows'
  )
  .option('--label <label>', "the device's name in the console", 'Console')
  .action(async (options: ProjectOptions & { device: string }) => {
    const input = parseInput(schema, {
      ...options,
      code: options.workspace,
      deviceId: options.device,
    });
    const context = await connectToProject(options);
    const { operator, administrator } = await findAdministrator(context, input);
    await authoriseDevice(context, operator, {
      ...input,
      userId: administrator.id,
    });
    console.log(`Authorised device ${input.deviceId} for "${input.login}".`);
  });
