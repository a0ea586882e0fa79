import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, type Tone } from '../../App.styles';
import { usePalette } from '../../hooks';
import { IconDisc, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Row, Stack } from './Layout';
import { Touchable } from './Touchable';

interface ListItemProps {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  subtitle: string;
  /** Shown opposite the title. */
  value?: string;
  /** Shown opposite the last line. */
  badge?: ReactNode;
  /** A problem with the record, shown last. */
  alert?: string | null | false;
  isSelected?: boolean;
  onPress?(): void;
  testID?: string;
}

export function ListItem({
  icon,
  iconTone,
  title,
  subtitle,
  value,
  badge,
  alert,
  isSelected = false,
  onPress,
  testID,
}: ListItemProps): ReactElement {
  const palette = usePalette();
  const style = [
    styles.item,
    { borderColor: palette.divider },
    isSelected && [
      styles.selected,
      { backgroundColor: palette.card, borderColor: palette.accent },
    ],
  ];
  const content = (
    <Row gap="md">
      <IconDisc name={icon} tone={iconTone} />
      <Stack isFlexible>
        <Row isSpread isWrapping>
          <AppText isStrong style={styles.title}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText isStrong style={styles.value}>
              {value}
            </AppText>
          )}
        </Row>
        <Row isSpread>
          <AppText variant="caption" tone="muted" style={styles.subtitle}>
            {subtitle}
          </AppText>
          {!alert && badge}
        </Row>
        {alert ? (
          <Row isSpread>
            <AppText variant="caption" tone="danger" style={styles.subtitle}>
              {alert}
            </AppText>
            {badge}
          </Row>
        ) : null}
      </Stack>
    </Row>
  );
  return onPress === undefined ? (
    <View testID={testID} style={style}>
      {content}
    </View>
  ) : (
    <Touchable testID={testID} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  selected: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm - 1,
    borderRadius: radius.control,
    borderWidth: 1,
    borderBottomWidth: 1,
  },
  title: { flexShrink: 1 },
  value: { marginLeft: 'auto' },
  subtitle: { flex: 1, paddingVertical: 2 },
});
