import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../src/App.styles';
import { AppText } from '../../../src/components/common';
import { usePageLink } from '../../hooks';
import type { PageName } from '../../types/navigation';

interface PageLinkProps {
  page: PageName;
  id?: string;
  label: string;
}

export function PageLink({ page, id, label }: PageLinkProps): ReactElement {
  return (
    <AppText
      {...usePageLink(page, id)}
      variant="label"
      tone="accent"
      isStrong
      style={styles.link}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { maxWidth: '100%', paddingVertical: spacing.xs },
});
