const MAX_TERM_LENGTH = 16;
// Letters of Guinea's national languages that Unicode does not decompose.
const LETTER_FOLDS: Record<string, string> = {
  ɓ: 'b',
  ɗ: 'd',
  ƴ: 'y',
  ɲ: 'n',
  ŋ: 'n',
  ɛ: 'e',
  ɔ: 'o',
};

/** Lowercases, drops accents and reduces punctuation to single spaces. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[ɓɗƴɲŋɛɔ]/g, (letter) => LETTER_FOLDS[letter] ?? letter)
    .replace(/[\s.,:;_()/-]+/g, ' ')
    .trim();
}

export function toSearchTerm(text: string): string {
  return foldText(text).slice(0, MAX_TERM_LENGTH).trim();
}

/** Lists every prefix that starts at a word, for `array-contains` queries. */
export function buildSearchTerms(names: readonly string[]): string[] {
  const terms = new Set<string>();
  for (const name of names) {
    const words = foldText(name).split(' ');
    words.forEach((_word, wordIndex) => {
      const phrase = toSearchTerm(words.slice(wordIndex).join(' '));
      for (let length = 1; length <= phrase.length; length += 1) {
        terms.add(phrase.slice(0, length).trim());
      }
    });
  }
  return [...terms];
}
