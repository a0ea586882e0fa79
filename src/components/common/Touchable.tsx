import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../App.styles';
import { useIsFieldDisabled } from './FieldSet';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Makes screen readers announce whether a filter is on. */
export function getToggleProps(
  isOn: boolean
): Pick<PressableProps, 'role' | 'aria-checked'> {
  return { 'role': 'checkbox', 'aria-checked': isOn };
}

/** A thumb-sized target that dims while it is pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  const isFieldDisabled = useIsFieldDisabled();
  return (
    <Pressable
      role="button"
      {...props}
      disabled={props.disabled || isFieldDisabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
