import { withClock } from '../../dev/stack/emulatorContext';
import { getIdentityToolkitUrl } from '../../dev/stack/types';
import { signInSchemas } from '../../domain/api/signIn';
import { MINUTE_MS } from '../../domain/calendar';
import { Refusal } from '../../domain/refusal';
import { parseInput } from '../../domain/validation';
import { changePassword } from '../../functions/signIn/changePassword';
import { resolveWorkspace } from '../../functions/signIn/resolveWorkspace';
import {
  authenticateCaller,
  requireLiveSession,
} from '../../functions/signIn/sessions';
import { signOut } from '../../functions/signIn/signOut';
import { verifyCredentials } from '../../functions/signIn/verifyCredentials';
import { verifySecondFactor } from '../../functions/signIn/verifySecondFactor';
import { createSecondInstance, createTestNetwork } from '../support/network';
import { countParallelOutcomes, getOutcome } from '../support/refusals';
import { getTestStack } from '../support/testStack';

let network;
let member;

beforeAll(async () => {
  network = await createTestNetwork();
});

beforeEach(async () => {
  member = await network.builder.addMember({
    role: 'agent',
    displayName: 'Fanta Keïta',
    posId: network.posId,
  });
});

afterEach(() => jest.restoreAllMocks());

function getContextAfter(minuteCount) {
  return withClock(
    network.context,
    new Date(Date.now() + minuteCount * MINUTE_MS)
  );
}

function sendCredentials(overrides = {}, context = network.context) {
  const payload = {
    workspaceId: network.workspace.id,
    ...member,
    ...overrides,
  };
  return verifyCredentials(
    context,
    parseInput(signInSchemas.verifyCredentials, payload)
  );
}

function sendWrongPasswords(count, overrides = {}) {
  return countParallelOutcomes(count, () =>
    sendCredentials({ password: 'wrong', ...overrides })
  );
}

async function requestCode() {
  const { challengeId } = await sendCredentials();
  return { challengeId, code: network.context.sentCodes.get(member.address) };
}

function sendCode(overrides, context = network.context) {
  return verifySecondFactor(
    context,
    parseInput(signInSchemas.verifySecondFactor, { ...member, ...overrides })
  );
}

function withWrongCode(challenge) {
  return {
    ...challenge,
    code: challenge.code === '000000' ? '000001' : '000000',
  };
}

test('a workspace code is trimmed and matched in any letter case', async () => {
  const input = parseInput(signInSchemas.resolveWorkspace, {
    code: ` ${member.workspace.toUpperCase()} `,
  });
  expect((await resolveWorkspace(network.context, input)).id).toBe(
    network.workspace.id
  );
});

describe('the lock', () => {
  test('of 20 parallel wrong passwords on two instances, 5 are checked', async () => {
    const verifyPassword = jest.spyOn(
      network.context.credentials,
      'verifyPassword'
    );
    const instances = [network.context, createSecondInstance(network.context)];
    const outcomes = await countParallelOutcomes(20, (index) =>
      sendCredentials({ password: 'wrong' }, instances[index % 2])
    );
    expect(outcomes).toEqual({ wrongCredentials: 4, locked: 16 });
    expect(verifyPassword).toHaveBeenCalledTimes(5);
  });

  test('refuses the right password, and gives the time left', async () => {
    await sendWrongPasswords(5);
    const refusal = await sendCredentials({}, getContextAfter(5)).catch(
      (error) => error
    );
    expect(refusal.reason).toBe('locked');
    expect(Math.ceil(refusal.details.secondsLeft / 60)).toBe(10);
  });

  test('ends after 15 minutes', async () => {
    await sendWrongPasswords(5);
    expect(await getOutcome(sendCredentials({}, getContextAfter(15)))).toBe(
      'accepted'
    );
  });

  test('is audited once', async () => {
    await sendWrongPasswords(7);
    expect(
      await network.listRecords('auditEntries', {
        action: 'member.lock',
        targetId: member.userId,
      })
    ).toHaveLength(1);
  });

  test('treats an unknown login like a wrong password, without asking Firebase', async () => {
    const verifyPassword = jest.spyOn(
      network.context.credentials,
      'verifyPassword'
    );
    expect(await sendWrongPasswords(6, { login: 'nobody' })).toEqual({
      wrongCredentials: 4,
      locked: 2,
    });
    expect(verifyPassword).not.toHaveBeenCalled();
  });

  test('counts wrong codes together with wrong passwords', async () => {
    await sendWrongPasswords(4);
    expect(await getOutcome(sendCode(withWrongCode(await requestCode())))).toBe(
      'locked'
    );
  });

  test('forgets failures after a completed sign-in', async () => {
    await sendWrongPasswords(4);
    await sendCode(await requestCode());
    expect(await sendWrongPasswords(4)).toEqual({ wrongCredentials: 4 });
  });

  test('does not count an attempt that Firebase could not check', async () => {
    jest
      .spyOn(network.context.credentials, 'verifyPassword')
      .mockRejectedValueOnce(new Refusal('tryLater', 'Quota exceeded'));
    expect(await getOutcome(sendCredentials())).toBe('tryLater');
    expect(await sendWrongPasswords(4)).toEqual({ wrongCredentials: 4 });
  });

  test('cannot be bypassed by giving the password to Firebase', async () => {
    const [account] = await network.listRecords('accounts', {
      userId: member.userId,
    });
    const response = await fetch(
      `${getIdentityToolkitUrl(getTestStack())}/v1/accounts:signInWithPassword?key=emulator`,
      {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({
          email: account.credentialEmail,
          password: member.password,
        }),
      }
    );
    expect((await response.json()).error.message).toBe('INVALID_PASSWORD');
  });
});

describe('the code', () => {
  test('works once, even when sent twice at once', async () => {
    const challenge = await requestCode();
    expect(await countParallelOutcomes(2, () => sendCode(challenge))).toEqual({
      accepted: 1,
      codeExpired: 1,
    });
  });

  test('expires after 5 minutes', async () => {
    expect(
      await getOutcome(sendCode(await requestCode(), getContextAfter(5)))
    ).toBe('codeExpired');
  });

  test('is not stored', async () => {
    const { challengeId, code } = await requestCode();
    expect(
      Object.values(await network.getRecord('challenges', challengeId))
    ).not.toContain(code);
  });

  test('is sent at most 5 times while unused', async () => {
    for (let sentCount = 0; sentCount < 5; sentCount += 1) {
      await requestCode();
    }
    expect(await getOutcome(sendCredentials())).toBe('tooManyCodes');
  });

  test('cannot be sent when no sender is configured', async () => {
    const context = { ...network.context, codeSenders: {} };
    expect(await getOutcome(sendCredentials({}, context))).toBe(
      'codeChannelNotConfigured'
    );
  });
});

describe('the device', () => {
  test('leaves an audited request when it is unknown', async () => {
    const deviceId = 'AAAA-BBBB-CCCC';
    expect(
      await getOutcome(sendCode({ ...(await requestCode()), deviceId }))
    ).toBe('deviceNotAuthorised');
    expect(
      await network.listRecords('deviceRequests', { deviceId })
    ).toHaveLength(1);
    expect(
      await network.listRecords('auditEntries', { deviceId })
    ).toMatchObject([{ action: 'device.refuse' }]);
  });

  test('is refused with an authorised ID and another secret', async () => {
    await sendCode(await requestCode());
    expect(
      await getOutcome(
        sendCode({ ...(await requestCode()), deviceSecret: 'other' })
      )
    ).toBe('deviceNotAuthorised');
  });
});

describe('the session', () => {
  test('has a token that carries the role and the scope', async () => {
    const { token, sessionId } = await sendCode(await requestCode());
    const { claims } = JSON.parse(
      Buffer.from(token.split('.')[1], 'base64url').toString()
    );
    const { networkId, branchId, posId } = member;
    expect(claims).toEqual({
      role: 'agent',
      networkId,
      branchId,
      posId,
      sessionId,
    });
  });

  test('is audited', async () => {
    expect(
      await network.listRecords('auditEntries', { targetId: member.id })
    ).toMatchObject([{ action: 'session.signIn', deviceId: member.deviceId }]);
  });

  test.each([
    [11 * 60 + 59, 'accepted'],
    [12 * 60, 'sessionEnded'],
  ])('after %d minutes is %s', async (minuteCount, expected) => {
    expect(
      await getOutcome(
        requireLiveSession(getContextAfter(minuteCount), member.id)
      )
    ).toBe(expected);
  });

  test.each([
    ['custom', 'accepted'],
    ['password', 'sessionEnded'],
  ])('with a token from the %s provider is %s', async (provider, expected) => {
    const token = {
      uid: member.userId,
      sessionId: member.id,
      firebase: { sign_in_provider: provider },
    };
    expect(await getOutcome(authenticateCaller(network.context, token))).toBe(
      expected
    );
  });

  test('ends at sign-out', async () => {
    await signOut(network.context, member);
    expect(
      await getOutcome(requireLiveSession(network.context, member.id))
    ).toBe('sessionEnded');
  });

  test('voids open challenges at sign-out', async () => {
    const challenge = await requestCode();
    await signOut(network.context, member);
    expect(await getOutcome(sendCode(challenge))).toBe('codeExpired');
  });
});

describe('changing the password', () => {
  function sendChange(currentPassword = member.password) {
    return changePassword(network.context, member, {
      currentPassword,
      newPassword: `new ${member.password}`,
    });
  }

  test('replaces the old one', async () => {
    await sendChange();
    expect(await getOutcome(sendCredentials())).toBe('wrongCredentials');
    expect(
      await getOutcome(sendCredentials({ password: `new ${member.password}` }))
    ).toBe('accepted');
  });

  test('needs the current one', async () => {
    expect(await getOutcome(sendChange('wrong'))).toBe('wrongCredentials');
  });

  test('is safe to repeat', async () => {
    await sendChange();
    expect(await getOutcome(sendChange())).toBe('accepted');
  });

  test('ends the member’s other sessions', async () => {
    await sendCode(await requestCode());
    await sendChange();
    expect(
      await network.listRecords('sessions', {
        userId: member.userId,
        revoked: false,
      })
    ).toMatchObject([{ id: member.id }]);
  });
});
