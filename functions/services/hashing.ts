import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

const ID_LENGTH = 24;

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Hashes a natural key into a document id, which also avoids hot spots. */
export function deriveId(...keyParts: (string | null)[]): string {
  return hashText(JSON.stringify(keyParts)).slice(0, ID_LENGTH);
}

export function computeHmac(secret: string, ...messageParts: string[]): string {
  if (secret === '') {
    throw new Error('HMAC secret is empty: bind it to this function');
  }
  return createHmac('sha256', secret)
    .update(JSON.stringify(messageParts))
    .digest('hex');
}

export function areDigestsEqual(left: string, right: string): boolean {
  return timingSafeEqual(
    Buffer.from(hashText(left)),
    Buffer.from(hashText(right))
  );
}
