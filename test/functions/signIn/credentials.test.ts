import { setTimeout } from 'node:timers/promises';
import { getIdentityToolkitUrl } from '../../../dev/stack/types';
import { signInSchemas } from '../../../domain/api/signIn';
import { Refusal } from '../../../domain/refusal';
import { parseInput } from '../../../domain/validation';
import { resolveWorkspace } from '../../../functions/signIn/resolveWorkspace';
import { createSecondInstance } from '../../support/network';
import { countParallelOutcomes, getOutcome } from '../../support/refusals';
import { getTestStack } from '../../support/testStack';
import {
  getContextAfter,
  member,
  network,
  requestCode,
  sendCode,
  sendCredentials,
  sendWrongPasswords,
  setUpMember,
  withWrongCode,
} from './support';

setUpMember();

test('a workspace code is trimmed and matched in any letter case', async () => {
  const input = parseInput(signInSchemas.resolveWorkspace, {
    code: ` ${member.workspace.toUpperCase()} `,
  });
  expect((await resolveWorkspace(network.context, input)).id).toBe(
    network.workspace.id
  );
});

test.each([
  ['a wrong password', { password: 'wrong' }],
  ['an unknown login', { login: 'unknown' }],
])(
  '%s is refused only after the same minimum delay',
  async (_name, overrides) => {
    const events = [];
    async function sleep(durationMs) {
      await setTimeout(durationMs);
      events.push(`slept ${durationMs} ms`);
    }
    events.push(
      await getOutcome(
        sendCredentials(overrides, { ...network.context, sleep })
      )
    );
    expect(events).toEqual(['slept 1000 ms', 'wrongCredentials']);
  }
);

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
