import { signInSchemas } from '../../domain/api/signIn';
import { parseInput } from '../../domain/validation';
import { resolveWorkspace } from '../../functions/signIn/resolveWorkspace';
import { verifyNetwork } from '../../functions/verification/verifyNetwork';
import {
  connectToProject,
  createProjectCommand,
  type ProjectOptions,
} from './project';

export const verifyCommand = createProjectCommand('verify')
  .description(
    'recompute every figure from its lines, and store the result for the console; exits 1 on a difference'
  )
  .action(async (options: ProjectOptions) => {
    const input = parseInput(signInSchemas.resolveWorkspace, {
      code: options.workspace,
    });
    const context = await connectToProject(options);
    const workspace = await resolveWorkspace(context, input);
    const { affiliationCount, differences } = await verifyNetwork(
      context,
      workspace.id
    );
    for (const {
      agentName,
      operatorName,
      location,
      stored,
      computed,
    } of differences) {
      console.log(
        `${agentName}, ${operatorName}: ${location} is ${stored}, but its lines add up to ${computed}.`
      );
    }
    console.log(
      `Affiliations checked: ${affiliationCount}. Differences: ${differences.length}.`
    );
    process.exitCode = differences.length === 0 ? 0 : 1;
  });
