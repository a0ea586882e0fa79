import { setUpNetwork } from '../../support/networkFixture';
import { administer, expectRefusal, isSessionRevoked, signIn } from './support';

const network = setUpNetwork();
let newPhone;
beforeEach(async () => {
  newPhone = {
    ...network.agent,
    deviceId: 'AAAA-BBBB-CCCC',
    deviceSecret: 'first',
    label: 'Itel A70',
  };
  await expectRefusal(signIn(network, newPhone), 'deviceNotAuthorised');
});

test('authorising a request admits the device that made it, and no other with its ID', async () => {
  await administer(network, 'authoriseDevice', newPhone);
  expect(await network.listRecords('deviceRequests')).toEqual([]);
  await expectRefusal(
    signIn(network, { ...newPhone, deviceSecret: 'second' }),
    'deviceNotAuthorised'
  );
  expect(await signIn(network, newPhone)).toHaveProperty('token');
});

test('a dismissed request binds no secret', async () => {
  await administer(network, 'dismissDeviceRequest', newPhone);
  expect(await network.listRecords('deviceRequests')).toEqual([]);
  await administer(network, 'authoriseDevice', newPhone);
  expect(
    await signIn(network, { ...newPhone, deviceSecret: 'second' })
  ).toHaveProperty('token');
});

test('revoking ends the sessions of that device alone', async () => {
  await administer(network, 'authoriseDevice', newPhone);
  const { sessionId } = await signIn(network, newPhone);
  await administer(network, 'revokeDevice', {
    ...newPhone,
    deviceId: 'aaaa bbbb cccc',
  });
  expect(await isSessionRevoked(network, { id: sessionId })).toBe(true);
  expect(await isSessionRevoked(network, network.agent)).toBe(false);
  await expectRefusal(signIn(network, newPhone), 'deviceNotAuthorised');
});
