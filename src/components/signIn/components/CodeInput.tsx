import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH } from '../../../../domain/signInPolicy';
import { radius } from '../../../App.styles';
import { usePalette, type FieldBinding } from '../../../hooks';
import { AppText, FieldError, Row, Stack } from '../../common';

/** One input laid over six boxes, so that paste and SMS autofill work. */
export function CodeInput({
  value,
  error,
  onChange,
}: FieldBinding<string>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Stack gap="xs">
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_unused, index) => {
            const colors = {
              backgroundColor: palette.card,
              borderColor:
                index === value.length ? palette.accent : palette.outline,
            };
            return (
              <View
                key={index}
                style={[
                  styles.box,
                  index === value.length && styles.active,
                  colors,
                ]}
              >
                <AppText variant="title" maxFontSizeMultiplier={1.3}>
                  {value[index] ?? ''}
                </AppText>
              </View>
            );
          })}
        </Row>
        <TextInput
          aria-label={t('signIn.code')}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={(text) =>
            onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
          }
          style={[
            StyleSheet.absoluteFill,
            styles.input,
            { color: palette.card },
          ]}
        />
      </View>
      <FieldError error={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
  },
  active: { borderWidth: 2 },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02 },
});
