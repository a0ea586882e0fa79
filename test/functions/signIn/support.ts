import { withClock } from '../../../dev/stack/emulatorContext';
import { signInSchemas } from '../../../domain/api/signIn';
import { MINUTE_MS } from '../../../domain/calendar';
import { parseInput } from '../../../domain/validation';
import { verifyCredentials } from '../../../functions/signIn/verifyCredentials';
import { verifySecondFactor } from '../../../functions/signIn/verifySecondFactor';
import { createTestNetwork } from '../../support/network';
import { countParallelOutcomes } from '../../support/refusals';

export const network = {};
export const member = {};

/** Creates one network for the file, and a new member before each test. */
export function setUpMember() {
  beforeAll(async () => {
    Object.assign(network, await createTestNetwork());
  });
  beforeEach(async () => {
    Object.assign(
      member,
      await network.builder.addMember({
        role: 'agent',
        displayName: 'Fanta Keïta',
        posId: network.posId,
      })
    );
  });
  afterEach(() => jest.restoreAllMocks());
}

export function getContextAfter(minuteCount) {
  return withClock(
    network.context,
    new Date(Date.now() + minuteCount * MINUTE_MS)
  );
}

export function sendCredentials(overrides = {}, context = network.context) {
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

export function sendWrongPasswords(count, overrides = {}) {
  return countParallelOutcomes(count, () =>
    sendCredentials({ password: 'wrong', ...overrides })
  );
}

export async function requestCode() {
  const { challengeId } = await sendCredentials();
  return { challengeId, code: network.context.sentCodes.get(member.address) };
}

export function sendCode(overrides, context = network.context) {
  return verifySecondFactor(
    context,
    parseInput(signInSchemas.verifySecondFactor, { ...member, ...overrides })
  );
}

export function withWrongCode(challenge) {
  return {
    ...challenge,
    code: challenge.code === '000000' ? '000001' : '000000',
  };
}
