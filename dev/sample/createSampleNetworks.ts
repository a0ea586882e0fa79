import type { EmulatorContext } from '../stack/emulatorContext';
import type { TestLogin } from '../stack/types';
import { EMPTY_WORKSPACE, MAIN_WORKSPACE } from './logins';
import { addSampleFieldWork } from './sampleFieldWork';
import { importSampleRows } from './sampleImports';
import { createSampleMembers } from './sampleMembers';
import { addSampleMovements } from './sampleMovements';

function pickLogin(member: TestLogin): TestLogin {
  const {
    workspace,
    login,
    password,
    name,
    address,
    role,
    deviceId,
    deviceSecret,
  } = member;
  return {
    workspace,
    login,
    password,
    name,
    address,
    role,
    deviceId,
    deviceSecret,
  };
}

export async function createSampleNetworks(
  context: EmulatorContext
): Promise<TestLogin[]> {
  const main = await createSampleMembers(context, MAIN_WORKSPACE);
  const empty = await createSampleMembers(context, EMPTY_WORKSPACE);
  await addSampleMovements(context, main);
  await importSampleRows(context, main);
  await addSampleFieldWork(context, main);
  return [...main.members, ...empty.members].map(pickLogin);
}
