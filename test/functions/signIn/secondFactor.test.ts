import { countParallelOutcomes, getOutcome } from '../../support/refusals';
import {
  getContextAfter,
  network,
  requestCode,
  sendCode,
  sendCredentials,
  setUpMember,
} from './support';

setUpMember();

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
