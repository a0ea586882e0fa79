import { randomUUID } from 'node:crypto';
import { createSecondInstance, createTestNetwork } from '../../support/network';
import {
  administer,
  expectFieldError,
  expectRefusal,
  isSessionRevoked,
  listAuditDetails,
  requestCode,
  signIn,
  submitCode,
} from './support';

let network;

describe('createMember', () => {
  beforeAll(async () => {
    network = await createTestNetwork(undefined, {
      agent: { login: 'mariama' },
    });
  });

  test.each([
    [{ login: ' MARIAMA ' }, 'login', 'alreadyUsed'],
    [{ login: 'fanta keïta' }, 'login', 'loginInvalid'],
    [{ posId: null }, 'posId', 'required'],
    [{ role: 'branchManager' }, 'branchId', 'required'],
    [
      { contact: { channel: 'sms', address: '6200' } },
      'contact.address',
      'phoneNumberInvalid',
    ],
  ])(
    'refuses %j and leaves no record',
    async (overrides, field, messageKey) => {
      const payload = {
        login: 'fanta',
        displayName: 'Fanta Keïta',
        password: randomUUID(),
        contact: { channel: 'sms', address: '+224 621 00 00 11' },
        role: 'agent',
        posId: network.posId,
        workingHours: [],
        ...overrides,
      };
      await expectFieldError(
        administer(network, 'createMember', payload),
        field,
        messageKey
      );
      expect(await network.listRecords('users')).toHaveLength(3);
      expect(await network.listRecords('accounts')).toHaveLength(3);
    }
  );
});

describe('an existing member', () => {
  let agent;
  let userId;
  beforeEach(async () => {
    network = await createTestNetwork();
    ({ agent } = network);
    ({ userId } = agent);
  });

  test('a new name reaches affiliations, devices and search', async () => {
    await administer(network, 'updateMember', {
      userId,
      displayName: 'Mariama Sow',
    });
    const copy = { userName: 'Mariama Sow' };
    expect(await network.listRecords('affiliations', copy)).toHaveLength(1);
    expect(await network.listRecords('authorisedDevices', copy)).toHaveLength(
      1
    );
    const [entry] = await network.listRecords('affiliationSearchEntries');
    expect(entry.searchTerms).toContain('sow');
    expect((await network.getRecord('users', userId)).searchTerms).toContain(
      'sow'
    );
  });

  test('a new contact voids open codes, gets the next, and is audited masked', async () => {
    const challenge = await requestCode(network, agent);
    await administer(network, 'updateMember', {
      userId,
      displayName: agent.name,
      contact: { channel: 'sms', address: '+224 621 55 44 33' },
    });
    await expectRefusal(submitCode(network, challenge, agent), 'codeExpired');
    await signIn(network, { ...agent, address: '621554433' });
    const [details] = await listAuditDetails(network, 'member.update');
    expect(details.contactMasked).toBe('••• •• 44 33');
    expect(JSON.stringify(details)).not.toContain(agent.address);
  });

  test('working hours are stored and audited', async () => {
    const workingHours = [{ weekday: 7, start: '22:00', end: '06:00' }];
    await administer(network, 'setWorkingHours', { userId, workingHours });
    expect(await network.getRecord('users', userId)).toMatchObject({
      workingHours,
    });
    expect(
      await listAuditDetails(network, 'member.setWorkingHours')
    ).toMatchObject([
      { workingHoursBefore: '', workingHours: '7 22:00–06:00' },
    ]);
  });

  test('disabling ends the session and blocks sign-in until enabled', async () => {
    await administer(network, 'setMemberDisabled', { userId, disabled: true });
    expect(await isSessionRevoked(network, agent)).toBe(true);
    await expectRefusal(requestCode(network, agent), 'wrongCredentials');
    await administer(network, 'setMemberDisabled', { userId, disabled: false });
    expect(await signIn(network, agent)).toHaveProperty('token');
  });

  test('unlocking lifts a lock', async () => {
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await expect(
        requestCode(network, { ...agent, password: 'wrong' })
      ).rejects.toThrow();
    }
    expect(
      await administer(network, 'getAccountStatus', { userId })
    ).toMatchObject({ isLocked: true });
    await administer(network, 'unlockMember', { userId });
    expect(await signIn(network, agent)).toHaveProperty('token');
  });

  test('a reset ends the session and yields a temporary password', async () => {
    const password = randomUUID();
    await administer(network, 'resetPassword', { userId, password });
    expect(await isSessionRevoked(network, agent)).toBe(true);
    await expectRefusal(requestCode(network, agent), 'wrongCredentials');
    await expectRefusal(
      signIn(network, { ...agent, password }),
      'passwordChangeRequired'
    );
  });

  test('a repeated reset keeps the password that the member chose since', async () => {
    const payload = { requestId: 'request', userId, password: randomUUID() };
    const newPassword = randomUUID();
    await administer(network, 'resetPassword', payload);
    await signIn(network, { ...agent, ...payload, newPassword });
    await administer(network, 'resetPassword', payload);
    expect(
      await signIn(network, { ...agent, password: newPassword })
    ).toHaveProperty('token');
  });

  test('a new role ends the session and is in the next one', async () => {
    const { manager } = network;
    await administer(network, 'assignMember', {
      userId: manager.userId,
      role: 'networkAdmin',
    });
    expect(await isSessionRevoked(network, manager)).toBe(true);
    expect((await signIn(network, manager)).actor).toMatchObject({
      role: 'networkAdmin',
      branchId: null,
    });
  });

  test('an agent with an open affiliation keeps the role', async () => {
    await expectRefusal(
      administer(network, 'assignMember', { userId, role: 'networkAdmin' }),
      'memberHasAffiliations'
    );
  });

  test('the last administrator is neither disabled nor demoted', async () => {
    const payload = {
      userId: network.administrator.userId,
      disabled: true,
      role: 'agent',
      posId: network.posId,
    };
    await expectRefusal(
      administer(network, 'setMemberDisabled', payload),
      'lastAdministrator'
    );
    await expectRefusal(
      administer(network, 'assignMember', payload),
      'lastAdministrator'
    );
  });

  test('two administrators who demote each other at once leave one', async () => {
    const second = {
      context: createSecondInstance(network.context),
      administrator: await network.builder.addMember({
        role: 'networkAdmin',
        displayName: 'Ibrahima Sylla',
      }),
    };
    const demotion = { role: 'branchManager', branchId: network.branchId };
    await Promise.allSettled([
      administer(network, 'assignMember', {
        ...demotion,
        userId: second.administrator.userId,
      }),
      administer(second, 'assignMember', {
        ...demotion,
        userId: network.administrator.userId,
      }),
    ]);
    expect(
      await network.listRecords('users', { role: 'networkAdmin' })
    ).toHaveLength(1);
  });
});
