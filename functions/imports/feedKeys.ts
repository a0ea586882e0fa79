import { randomBytes } from 'node:crypto';
import type { Result } from '../../domain/api';
import type { Actor } from '../../domain/records';
import { pickScope } from '../../domain/scope';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { areDigestsEqual, hashText } from '../services/hashing';

const KEY_PATTERN = /^gz_([0-9a-f]{1,64})_[0-9a-f]{64}$/;

export async function getFeedKey(
  { database }: ServerContext,
  { networkId }: Actor
): Promise<Result<'getFeedKey'>> {
  const feedKey = await database.getRecord('feedKeys', networkId);
  return feedKey
    ? { keySuffix: feedKey.keySuffix, issuedAt: feedKey.issuedAt.toISOString() }
    : null;
}

/** Replaces the network's key. Only its hash is stored. */
export async function issueFeedKey(
  context: ServerContext,
  actor: Actor
): Promise<Result<'issueFeedKey'>> {
  const id = actor.networkId;
  const key = `gz_${id}_${randomBytes(32).toString('hex')}`;
  await context.database.runTransaction(id, async (transaction) => {
    transaction.set(context.database.getReference('feedKeys', id), {
      id,
      keyHash: hashText(key),
      keySuffix: key.slice(-4),
      issuedAt: context.getNow(),
    });
    const target = { ...pickScope(actor), id };
    writeAuditEntry(context, transaction, {
      actor,
      action: 'feedKey.issue',
      target,
    });
  });
  return { key };
}

export function revokeFeedKey(
  context: ServerContext,
  actor: Actor
): Promise<void> {
  const id = actor.networkId;
  const reference = context.database.getReference('feedKeys', id);
  return context.database.runTransaction(id, async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      transaction.delete(reference);
      const target = { ...pickScope(actor), id };
      writeAuditEntry(context, transaction, {
        actor,
        action: 'feedKey.revoke',
        target,
      });
    }
  });
}

/** Returns the network that `key` belongs to, or null. */
export async function findFeedNetwork(
  { database }: ServerContext,
  key: string
): Promise<string | null> {
  const networkId = KEY_PATTERN.exec(key)?.[1];
  const feedKey =
    networkId && (await database.getRecord('feedKeys', networkId));
  return feedKey && areDigestsEqual(feedKey.keyHash, hashText(key))
    ? feedKey.id
    : null;
}
