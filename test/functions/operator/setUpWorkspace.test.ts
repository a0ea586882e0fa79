import { randomUUID } from 'node:crypto';
import { createWorkspace } from '../../../functions/operator/createWorkspace';
import { findAdministrator } from '../../../functions/operator/findAdministrator';
import { setUpWorkspace } from '../../../functions/operator/setUpWorkspace';
import { createIsolatedContext } from '../../support/network';
import { expectFieldError } from '../administration/support';

const WORKSPACE = {
  code: 'fouta',
  name: 'Réseau Fouta',
  timezone: 'Africa/Conakry',
  fieldEnabled: false,
};

let context;
beforeEach(() => {
  context = createIsolatedContext();
});

function setUp(login) {
  return setUpWorkspace(context, WORKSPACE, {
    requestId: randomUUID(),
    login,
    displayName: 'Hawa Bangoura',
    contact: { channel: 'sms', address: '620000001' },
    password: randomUUID(),
  });
}

test.each([
  ['code', 'ab', 'workspaceCodeLength'],
  ['code', 'réseau 1', 'workspaceCodeInvalid'],
  ['code', 'Guinze', 'workspaceCodeReserved'],
  ['timezone', 'Conakry', 'timezoneUnknown'],
])('%s "%s" is refused', async (field, value, messageKey) => {
  await expectFieldError(
    createWorkspace(context, { ...WORKSPACE, [field]: value }),
    field,
    messageKey
  );
});

test('a workspace that has an administrator gains no other', async () => {
  await setUp('first');
  await expectFieldError(setUp('second'), 'code', 'alreadyUsed');
});

test('a run that stopped before the administrator can be repeated', async () => {
  await createWorkspace(context, WORKSPACE);
  await setUp('first');
  expect(
    await findAdministrator(context, { code: 'fouta', login: 'first' })
  ).toMatchObject({ administrator: { role: 'networkAdmin' } });
});
