import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';
import { fontSize } from '../../App.styles';
import { usePalette, type FieldBinding } from '../../hooks';
import { IconButton } from './Button';
import { FieldFrame } from './FieldFrame';
import { useIsFieldDisabled } from './FieldSet';

export interface TextFieldProps
  extends FieldBinding<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  label: string;
  hint?: string;
  isPassword?: boolean;
  ref?: RefObject<TextInput | null>;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  isPassword = false,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = isPassword && (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      tone="muted"
      label={t(isRevealed ? 'common.hideText' : 'common.showText')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
    >
      <FieldFrame
        {...{ label, hint, error, isFocused }}
        accessory={revealButton}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          readOnly={useIsFieldDisabled()}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={isPassword ? false : undefined}
          placeholderTextColor={palette.muted}
          {...inputProps}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: palette.text },
          ]}
        />
      </FieldFrame>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    minHeight: 22,
    padding: 0,
    fontSize: fontSize.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 44, maxHeight: 160, textAlignVertical: 'top' },
});
