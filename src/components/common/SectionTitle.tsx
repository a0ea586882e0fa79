import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../App.styles';
import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="label"
      tone="muted"
      isStrong
      style={styles.section}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
});
