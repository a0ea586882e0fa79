import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../App.styles';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

interface RowProps extends StackProps {
  isSpread?: boolean;
  isWrapping?: boolean;
}

export function Stack({
  gap,
  isFlexible = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        gap && { gap: spacing[gap] },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  isSpread = false,
  isWrapping = false,
  style,
  ...stackProps
}: RowProps): ReactElement {
  return (
    <Stack
      {...stackProps}
      style={[
        styles.row,
        { columnGap: spacing[gap] },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
