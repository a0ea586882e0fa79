import { Argument } from 'commander';
import { signInSchemas } from '../../domain/api/signIn';
import { parseInput } from '../../domain/validation';
import { setFieldModule } from '../../functions/operator/setFieldModule';
import {
  connectToProject,
  createProjectCommand,
  type ProjectOptions,
} from './project';

export const setFieldModuleCommand = createProjectCommand('set-field-module')
  .description('switch the field module on or off')
  .addArgument(new Argument('<state>', 'the new state').choices(['on', 'off']))
  .action(async (state: 'on' | 'off', options: ProjectOptions) => {
    const { code } = parseInput(signInSchemas.resolveWorkspace, {
      code: options.workspace,
    });
    const context = await connectToProject(options);
    await setFieldModule(context, { code, fieldEnabled: state === 'on' });
    console.log(`The field module of "${code}" is ${state}.`);
  });
