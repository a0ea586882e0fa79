import {
  authenticateCaller,
  requireLiveSession,
} from '../../../functions/signIn/sessions';
import { signOut } from '../../../functions/signIn/signOut';
import { getOutcome } from '../../support/refusals';
import {
  getContextAfter,
  member,
  network,
  requestCode,
  sendCode,
  setUpMember,
} from './support';

setUpMember();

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
