import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../App.styles';
import { usePalette, type FieldBinding } from '../../hooks';
import { AppText } from './AppText';
import type { Option } from './OptionDialog';
import { Touchable } from './Touchable';

interface SegmentedControlProps<T> extends FieldBinding<T> {
  options: readonly Option<T>[];
}

export function SegmentedControl<T extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: palette.raised }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: palette.raised },
              isSelected && { backgroundColor: palette.selected },
            ]}
          >
            <AppText
              variant="label"
              tone={isSelected ? 'text' : 'muted'}
              isStrong
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
  },
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 3,
  },
});
