import {
  addMilliseconds,
  countSecondsUntil,
  DAY_MS,
} from '../../domain/calendar';
import type { SignInAttempts } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import {
  LOCK_DURATION_MS,
  MAX_SIGN_IN_ATTEMPT_COUNT,
} from '../../domain/signInPolicy';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { requireRecord } from '../services/database';
import { buildActor } from './sessions';

// Bounds the documents that guesses at unknown logins leave behind.
const ATTEMPT_RETENTION_MS = 30 * DAY_MS;

interface Attempt {
  accountId: string;
  /** Empty until the second factor, which is the first step to name a device. */
  deviceId: string;
  failureReason: 'wrongCredentials' | 'wrongCode';
  checkSecret(): Promise<boolean>;
}

function createLockRefusal(lockedUntil: Date, now: Date): Refusal {
  const secondsLeft = countSecondsUntil(lockedUntil, now);
  return new Refusal('locked', `Account is locked for ${secondsLeft} s`, {
    secondsLeft,
  });
}

function reserveAttempt(
  context: ServerContext,
  accountId: string
): Promise<SignInAttempts> {
  const reference = context.database.getReference('signInAttempts', accountId);
  return context.database.runTransaction(accountId, async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    const now = context.getNow();
    if (stored?.lockedUntil && stored.lockedUntil > now) {
      throw createLockRefusal(stored.lockedUntil, now);
    }
    // An expired lock starts a new count.
    const earlierCount = stored?.lockedUntil === null ? stored.attemptCount : 0;
    const attemptCount = earlierCount + 1;
    const isLast = attemptCount >= MAX_SIGN_IN_ATTEMPT_COUNT;
    const attempts = {
      id: accountId,
      attemptCount,
      lockedUntil: isLast ? addMilliseconds(now, LOCK_DURATION_MS) : null,
      expiresAt: addMilliseconds(now, ATTEMPT_RETENTION_MS),
    };
    transaction.set(reference, attempts);
    return attempts;
  });
}

function releaseAttempt(
  { database }: ServerContext,
  accountId: string
): Promise<void> {
  const reference = database.getReference('signInAttempts', accountId);
  return database.runTransaction(accountId, async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (stored !== undefined && stored.attemptCount > 0) {
      transaction.update(reference, {
        attemptCount: stored.attemptCount - 1,
        lockedUntil: null,
      });
    }
  });
}

function auditLock(
  context: ServerContext,
  { accountId, deviceId }: Attempt
): Promise<void> {
  const { database } = context;
  return database.runTransaction(accountId, async (transaction) => {
    const account = await database.getRecord('accounts', accountId);
    if (account === undefined) {
      return;
    }
    const user = requireRecord(
      await transaction.get(database.getReference('users', account.userId))
    );
    writeAuditEntry(context, transaction, {
      actor: buildActor(user, deviceId),
      action: 'member.lock',
      target: user,
    });
  });
}

/**
 * Counts the attempt before checking it, so parallel guesses cannot exceed the
 * limit. The attempt is released if it was right or could not be checked.
 */
export async function runCountedAttempt(
  context: ServerContext,
  attempt: Attempt
): Promise<void> {
  const { accountId, failureReason } = attempt;
  const { attemptCount, lockedUntil } = await reserveAttempt(
    context,
    accountId
  );
  let isCorrect: boolean;
  try {
    isCorrect = await attempt.checkSecret();
  } catch (error) {
    await releaseAttempt(context, accountId);
    throw error;
  }
  if (isCorrect) {
    await releaseAttempt(context, accountId);
    return;
  }
  if (lockedUntil !== null) {
    await auditLock(context, attempt);
    throw createLockRefusal(lockedUntil, context.getNow());
  }
  const attemptsLeft = MAX_SIGN_IN_ATTEMPT_COUNT - attemptCount;
  throw new Refusal(
    failureReason,
    `Verification failed; attemptsLeft is ${attemptsLeft}`,
    { attemptsLeft }
  );
}
