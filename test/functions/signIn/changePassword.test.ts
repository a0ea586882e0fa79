import { changePassword } from '../../../functions/signIn/changePassword';
import { getOutcome } from '../../support/refusals';
import {
  member,
  network,
  requestCode,
  sendCode,
  sendCredentials,
  setUpMember,
} from './support';

setUpMember();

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
