import type { ReactElement } from 'react';
import { resolveLanguage } from '../../../domain/language';
import { createConsoleTranslator } from '../../locales';

interface MissingSettingsProps {
  names: string[];
}

/** Plain HTML, because the theme's providers need a configured backend. */
export function MissingSettings({ names }: MissingSettingsProps): ReactElement {
  const language = resolveLanguage(navigator.language);
  const t = createConsoleTranslator(language).getFixedT(language, 'console');
  return (
    <main className="missing-settings" lang={language}>
      <h1>{t('shared.missingSettings')}</h1>
      <p>{t('shared.missingSettingsHint')}</p>
      <ul>
        {names.map((name) => (
          <li key={name}>
            <code>{name}</code>
          </li>
        ))}
      </ul>
    </main>
  );
}
