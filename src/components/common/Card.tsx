import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, spacing } from '../../App.styles';
import { usePalette } from '../../hooks';

interface CardProps extends ViewProps {
  isLarge?: boolean;
  isSelected?: boolean;
}

export function Card({
  isLarge = false,
  isSelected = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const palette = usePalette();
  const colors = {
    backgroundColor: palette.card,
    borderColor: isSelected ? palette.accent : palette.raised,
  };
  return (
    <View
      {...viewProps}
      style={[styles.card, isLarge && styles.large, colors, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  large: { padding: spacing.xl, borderRadius: radius.card },
});
