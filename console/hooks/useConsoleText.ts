import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

const NAMESPACES = ['translation', 'console'] as const;

export type ConsoleText = TFunction<typeof NAMESPACES>;

/** Translates the app's keys, and the console's under the `console:` prefix. */
export function useConsoleText(): ConsoleText {
  return useTranslation(NAMESPACES).t;
}
