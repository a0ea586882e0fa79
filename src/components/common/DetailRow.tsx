import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Layout';

interface DetailRowProps {
  label: string;
  /** The row is omitted when there is no value. */
  value: string | null | undefined;
}

export function DetailRow({
  label,
  value,
}: DetailRowProps): ReactElement | null {
  if (!value) {
    return null;
  }
  return (
    <Row gap="lg" isSpread isWrapping>
      <AppText variant="label" tone="muted" style={styles.text}>
        {label}
      </AppText>
      <AppText style={[styles.text, styles.value]}>{value}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  value: { marginLeft: 'auto' },
});
