import { chunk } from '../collections';

// Omits l, o, 0 and 1, which are misread. 32 divides 256, so there is no bias.
const ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';
const CHARACTER_COUNT = 12;
const GROUP_LENGTH = 4;

interface RandomSource {
  getRandomValues(bytes: Uint8Array<ArrayBuffer>): Uint8Array;
}

/** Returns 60 random bits as `abcd-efgh-2345`, to be read out loud. */
export function createTemporaryPassword(randomSource: RandomSource): string {
  const bytes = randomSource.getRandomValues(new Uint8Array(CHARACTER_COUNT));
  const characters = Array.from(bytes, (byte) =>
    ALPHABET.charAt(byte % ALPHABET.length)
  );
  return chunk(characters, GROUP_LENGTH)
    .map((group) => group.join(''))
    .join('-');
}
