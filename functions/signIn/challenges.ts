import { randomInt, randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { addMilliseconds, countSecondsUntil } from '../../domain/calendar';
import type { Language } from '../../domain/language';
import { buildOpenChallengesQuery } from '../../domain/queries/members';
import type { Account, Challenge } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  MAX_UNUSED_CODE_COUNT,
  UNUSED_CODE_WINDOW_MS,
} from '../../domain/signInPolicy';
import type { ServerContext } from '../context';
import { areDigestsEqual, computeHmac } from '../services/hashing';
import { buildCodeMessage } from './codeMessage';

function hashCode(
  context: ServerContext,
  challengeId: string,
  code: string
): string {
  return computeHmac(context.getSigningSecret(), 'code', challengeId, code);
}

export function isCorrectCode(
  context: ServerContext,
  challenge: Challenge,
  code: string
): boolean {
  const codeHash = hashCode(context, challenge.id, code);
  return areDigestsEqual(codeHash, challenge.codeHash);
}

export function requireOpenChallenge(
  context: ServerContext,
  challenge: Challenge | undefined
): Challenge {
  if (
    challenge === undefined ||
    addMilliseconds(challenge.sentAt, CODE_LIFETIME_MS) <= context.getNow()
  ) {
    throw new Refusal('codeExpired', 'challengeId is unknown, used or expired');
  }
  return challenge;
}

function storeChallenge(
  context: ServerContext,
  account: Account,
  code: string
): Promise<string> {
  const { database } = context;
  return database.runTransaction(account.id, async (transaction) => {
    const now = context.getNow();
    const [accountSnapshot, unusedChallenges] = await Promise.all([
      transaction.get(database.getReference('accounts', account.id)),
      database.listRecords(
        buildOpenChallengesQuery(account.userId, now),
        transaction
      ),
    ]);
    if (accountSnapshot.data()?.credentialUid !== account.credentialUid) {
      throw new Refusal('tryLater', 'The password was reset during sign-in');
    }
    const [oldest] = unusedChallenges;
    if (oldest && unusedChallenges.length >= MAX_UNUSED_CODE_COUNT) {
      throw new Refusal(
        'tooManyCodes',
        `Account has ${MAX_UNUSED_CODE_COUNT} unused codes`,
        { secondsLeft: countSecondsUntil(oldest.expiresAt, now) }
      );
    }
    const id = randomUUID();
    transaction.create(database.getReference('challenges', id), {
      id,
      accountId: account.id,
      userId: account.userId,
      codeHash: hashCode(context, id, code),
      sentAt: now,
      expiresAt: addMilliseconds(now, UNUSED_CODE_WINDOW_MS),
    });
    return id;
  });
}

/** Sends a new one-time code and returns its challenge id. */
export async function issueChallenge(
  context: ServerContext,
  account: Account,
  language: Language
): Promise<string> {
  const { channel, address } = account.contact;
  const sendCode = context.codeSenders[channel];
  if (sendCode === undefined) {
    throw new Refusal(
      'codeChannelNotConfigured',
      `CODE_DELIVERY has no sender for channel "${channel}"`
    );
  }
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const challengeId = await storeChallenge(context, account, code);
  try {
    await sendCode(address, buildCodeMessage(code, language));
  } catch (error) {
    // A relay's error can quote the message or its recipient.
    const cause = String(error)
      .replaceAll(address, '[address]')
      .replaceAll(code, '[code]');
    logger.error(`Code delivery by ${channel} failed: ${cause}`);
    await context.database.getReference('challenges', challengeId).delete();
    throw new Refusal('codeNotDelivered', `Code delivery by ${channel} failed`);
  }
  return challengeId;
}
