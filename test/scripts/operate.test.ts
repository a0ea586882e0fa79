import { createEmulatorContext } from '../../dev/stack/emulatorContext';
import {
  expectRefusal,
  isSessionRevoked,
  requestCode,
  signIn,
} from '../functions/administration/support';
import { createTestNetwork } from '../support/network';
import { getTestStack } from '../support/testStack';
import { runOperate } from './operateProcess';

let network;
let workspace;
beforeAll(async () => {
  network = await createTestNetwork(createEmulatorContext(getTestStack()));
  workspace = network.workspace.code;
});

test('--help lists the commands', async () => {
  const { stdout } = await runOperate(['--help']);
  expect(stdout).toMatch(
    /create-workspace.*authorise-device.*recover-administrator.*set-field-module/s
  );
});

test('set-field-module names the project, then switches the module', async () => {
  const { stdout } = await runOperate(['set-field-module', 'off'], {
    workspace,
  });
  expect(stdout).toContain(`project "${getTestStack().projectId}"`);
  expect(
    await network.getRecord('workspaces', network.workspace.id)
  ).toMatchObject({ fieldEnabled: false });
});

test('recover-administrator lets a locked administrator in at a new number', async () => {
  const { administrator } = network;
  const guess = { ...administrator, password: 'wrong' };
  await Promise.allSettled(
    Array.from({ length: 5 }, () => requestCode(network, guess))
  );
  await expectRefusal(requestCode(network, administrator), 'locked');

  const { password } = await runOperate(['recover-administrator'], {
    workspace,
    login: administrator.login,
    contact: '622 11 22 33',
  });

  expect(await isSessionRevoked(network, administrator)).toBe(true);
  await expectRefusal(
    signIn(network, { ...administrator, password, address: '622112233' }),
    'passwordChangeRequired'
  );
});

test('a member who is no administrator is refused', async () => {
  expect(
    await runOperate(['recover-administrator'], {
      workspace,
      login: network.agent.login,
    })
  ).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('has no administrator'),
  });
});

test('a bad value names its option, before anything is changed', async () => {
  expect(
    await runOperate(['recover-administrator'], {
      workspace,
      login: 'hawa',
      contact: '6221',
    })
  ).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining('--contact: A phone number has 9 digits'),
  });
});

test('a missing PASSWORD_SECRET is reported before anything is changed', async () => {
  expect(
    await runOperate(
      ['recover-administrator'],
      { workspace, login: 'hawa' },
      { PASSWORD_SECRET: '' }
    )
  ).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining('PASSWORD_SECRET is not set'),
  });
});

test('verify names a difference and exits with 1', async () => {
  const { id } = network.affiliation;
  await network.context.database
    .getReference('affiliations', id)
    .update({ savings: '7' });
  expect(await runOperate(['verify'], { workspace })).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining(
      `affiliations/${id} savings is 7, but its lines add up to 50000.`
    ),
  });
});
