import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, spacing } from '../../App.styles';
import { usePalette } from '../../hooks';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Layout';
import { getToggleProps, Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  /** Shows that a press opens a list of options. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  hasMenu = false,
}: ChipProps): ReactElement {
  const palette = usePalette();
  const isToggle = isSelected !== undefined && !hasMenu;
  const tone = isSelected ? 'accent' : 'text';
  const borderColor = isSelected ? palette.accent : palette.outline;
  return (
    <Touchable
      {...(isToggle && getToggleProps(isSelected))}
      onPress={() => onPress()}
    >
      <Row gap="xs" style={[styles.chip, { borderColor }]}>
        {icon && <AppIcon name={icon} tone={tone} size={16} />}
        {isSelected && !hasMenu && (
          <AppIcon name="check" tone={tone} size={16} />
        )}
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
        {hasMenu && <AppIcon name="menu-down" tone={tone} size={16} />}
      </Row>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
