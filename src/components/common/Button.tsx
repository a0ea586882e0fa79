import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, spacing, type Palette, type Tone } from '../../App.styles';
import { useIsOnline, usePalette } from '../../hooks';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', tone: 'onFill' },
  secondary: { fill: 'raised', tone: 'text' },
  danger: { fill: 'danger', tone: 'onFill' },
  link: { fill: null, tone: 'accent' },
} satisfies Record<string, { fill: keyof Palette | null; tone: Tone }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Disables the button while the app is offline. */
  needsConnection?: boolean;
  opensDialog?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  needsConnection = false,
  opensDialog = false,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (needsConnection && !isOnline);
  const { fill } = VARIANTS[variant];
  const tone = isUnavailable ? 'muted' : VARIANTS[variant].tone;
  return (
    <Touchable
      disabled={isUnavailable || isBusy}
      aria-busy={isBusy}
      aria-haspopup={opensDialog ? 'dialog' : undefined}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: palette[isUnavailable ? 'raised' : fill] },
        variant === 'secondary' && [
          styles.outlined,
          { borderColor: palette.divider },
        ],
        variant === 'link' && styles.link,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !isBusy && <AppIcon name={icon} tone={tone} />}
      <AppText isStrong isCentered tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'text',
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.icon}>
      <AppIcon name={icon} tone={tone} size={24} />
    </Touchable>
  );
}

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({
  children,
}: {
  children: ReactNode[];
}): ReactElement {
  return (
    <View style={styles.row}>
      {children.map(
        (button, index) =>
          button && (
            <View key={index} style={styles.rowItem}>
              {button}
            </View>
          )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  outlined: { borderWidth: 1 },
  link: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  rowItem: { flexGrow: 1, minWidth: '44%', maxWidth: '100%' },
});
