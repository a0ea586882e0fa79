import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../../../src/App.styles';
import { Stack } from '../../../src/components/common';
import { ProfileContent } from '../../../src/components/profile';
import { useConsoleText } from '../../hooks';
import { Page } from '../common';

export function ProfilePage(): ReactElement {
  const t = useConsoleText();
  return (
    <Page
      title={t('console:profile.title')}
      description={t('console:profile.description')}
    >
      <Stack gap="md" style={styles.content}>
        <ProfileContent />
      </Stack>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: MAX_CONTENT_WIDTH },
});
