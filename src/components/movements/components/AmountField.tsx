import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput } from 'react-native';
import { formatAmount } from '../../../../domain/money';
import { MIN_TOUCH_SIZE, spacing } from '../../../App.styles';
import { useLanguage, usePalette, type FieldBinding } from '../../../hooks';
import { editAmountText } from '../../../utils/amountText';
import {
  AppText,
  Card,
  Chip,
  CurrencyLabel,
  FieldError,
  Row,
  Stack,
  useFittedFigure,
  useIsFieldDisabled,
} from '../../common';

const USUAL_AMOUNTS = ['500000', '1000000', '5000000'];

export function AmountField({
  value,
  error,
  onChange,
}: FieldBinding<string>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const isDisabled = useIsFieldDisabled();
  const inputRef = useRef<TextInput>(null);
  const { size, textWidth, onLayout } = useFittedFigure(value || '0');
  return (
    <Card
      isLarge
      style={[
        styles.card,
        error !== undefined && { borderColor: palette.danger },
      ]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
      >
        <AppText variant="label" tone="muted" isCentered>
          {t('common.amount')}
        </AppText>
        <Row gap="xs" onLayout={onLayout} style={styles.centered}>
          <TextInput
            ref={inputRef}
            aria-label={t('common.amount')}
            autoFocus={value === ''}
            readOnly={isDisabled}
            inputMode="numeric"
            allowFontScaling={false}
            placeholder="0"
            placeholderTextColor={palette.muted}
            value={value}
            onChangeText={(text) =>
              onChange(editAmountText(value, text, language))
            }
            style={[
              styles.input,
              {
                color: palette.text,
                fontSize: size,
                width: textWidth + spacing.xs,
              },
            ]}
          />
          <CurrencyLabel />
        </Row>
      </Pressable>
      <Stack style={styles.error}>
        <FieldError error={error} />
      </Stack>
      {!isDisabled && (
        <Row gap="xs" isWrapping style={styles.centered}>
          {USUAL_AMOUNTS.map((amount) => {
            const text = formatAmount(amount, language);
            return (
              <Chip key={amount} label={text} onPress={() => onChange(text)} />
            );
          })}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  centered: { justifyContent: 'center' },
  error: { alignItems: 'center', paddingHorizontal: spacing.md },
  input: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontWeight: '700',
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
