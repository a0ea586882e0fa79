export const LANGUAGES = ['fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Maps a BCP 47 tag to a supported language; French is the default. */
export function resolveLanguage(languageTag: string): Language {
  return /^en\b/i.test(languageTag) ? 'en' : 'fr';
}
