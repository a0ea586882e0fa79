import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks';
import { SectionTitle, SegmentedControl } from '../common';

export function PreferenceControls(): ReactElement {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  return (
    <>
      <SectionTitle>{t('profile.language')}</SectionTitle>
      <SegmentedControl
        options={[
          { value: 'system', label: t('profile.automatic') },
          { value: 'fr', label: 'Français' },
          { value: 'en', label: 'English' },
        ]}
        value={preferences.language}
        onChange={(language) => updatePreferences({ language })}
      />
      <SectionTitle>{t('profile.theme')}</SectionTitle>
      <SegmentedControl
        options={[
          { value: 'system', label: t('profile.automatic') },
          { value: 'light', label: t('profile.light') },
          { value: 'dark', label: t('profile.dark') },
        ]}
        value={preferences.theme}
        onChange={(theme) => updatePreferences({ theme })}
      />
    </>
  );
}
