import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { createEmulatorBackend } from '../../dev/emulatorBackend';
import { createEmulatorContext } from '../../dev/stack/emulatorContext';
import { OPERATION_GROUPS } from '../../domain/api';
import { createTestNetwork } from '../support/network';
import { getOutcome } from '../support/refusals';
import { getTestStack } from '../support/testStack';

const stack = getTestStack();

let network;
let managerBackend;

beforeAll(async () => {
  network = await createTestNetwork(createEmulatorContext(stack), {
    workspace: { fieldEnabled: false },
  });
  managerBackend = createEmulatorBackend(stack, inMemoryPersistence);
  await managerBackend.signIn(network.manager.customToken);
});

afterAll(() => Promise.all(getApps().map(deleteApp)));

test.each([
  'validateMovement',
  'rejectMovement',
  ...Object.keys(OPERATION_GROUPS),
])('%s refuses a caller with no session', async (functionName) => {
  const response = await fetch(`${stack.functionsUrl}/${functionName}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });
  expect((await response.json()).error.details).toEqual({
    reason: 'sessionEnded',
  });
});

test.each(Object.keys(OPERATION_GROUPS.imports))(
  '%s refuses a manager',
  async (operation) => {
    expect(await getOutcome(managerBackend.callOperation(operation, {}))).toBe(
      'forbidden'
    );
  }
);

test.each(Object.keys(OPERATION_GROUPS.field))(
  '%s is refused with the field module off',
  async (operation) => {
    expect(await getOutcome(managerBackend.callOperation(operation, {}))).toBe(
      'fieldDisabled'
    );
  }
);

test('validateMovement refuses the movement’s creator', async () => {
  const { id } = await network.addMovement({
    type: 'collection',
    amount: '1000',
    by: network.manager,
  });
  expect(
    await getOutcome(
      managerBackend.callOperation('validateMovement', { movementId: id })
    )
  ).toBe('ownMovement');
});

test('rejectMovement names a missing reason', async () => {
  await expect(
    managerBackend.callOperation('rejectMovement', {
      movementId: 'm1',
      reason: ' ',
    })
  ).rejects.toMatchObject({
    details: { field: 'reason', messageKey: 'reasonRequired' },
  });
});
