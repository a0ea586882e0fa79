import { parsePhoneNumber } from '../phoneNumber';

const MIN_AFFIX_LENGTH = 3;
// These two keep the index entries of 100 rows below the 10 MiB of a commit.
const MAX_AFFIX_LENGTH = 20;
const MAX_PART_COUNT = 6;
const DIGIT_RUN = /\+?\d(?:[\s.()/-]{0,2}\d){6,}/g;

export function toReferenceTerm(text: string): string {
  return text.trim().toLowerCase();
}

/** Lists a reference's prefixes, suffixes and dot-separated parts. */
export function buildReferenceTerms(reference: string): string[] {
  const text = toReferenceTerm(reference);
  const terms = [text, ...text.split('.', MAX_PART_COUNT)];
  const maxLength = Math.min(text.length, MAX_AFFIX_LENGTH);
  for (let length = MIN_AFFIX_LENGTH; length <= maxLength; length += 1) {
    terms.push(text.slice(0, length), text.slice(-length));
  }
  return [...new Set(terms)];
}

/** Masks every phone-like number in a counterpart: `620 •• •• 17`. */
export function maskCounterpart(counterpart: string): string {
  return counterpart.replace(DIGIT_RUN, (run) => {
    const digits = parsePhoneNumber(run) ?? run.replace(/\D/g, '');
    return `${digits.slice(0, 3)} •• •• ${digits.slice(-2)}`;
  });
}
