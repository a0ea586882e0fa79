import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import {
  fontSize,
  radius,
  spacing,
  type AppTheme,
} from '../../../src/App.styles';
import { Button, Dialog } from '../../../src/components/common';
import type { DatePickerProps } from '../../../src/types/services';

export function BrowserDatePicker({
  label,
  value,
  minimum,
  maximum,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { dark, palette } = useTheme<AppTheme>();
  const [day, setDay] = useState(value);
  const inputStyle = {
    padding: spacing.md,
    border: `1px solid ${palette.outline}`,
    borderRadius: radius.input,
    background: palette.card,
    color: palette.text,
    colorScheme: dark ? 'dark' : 'light',
    font: `${fontSize.body}px system-ui, sans-serif`,
  };
  return (
    <Dialog
      title={label}
      onDismiss={onDismiss}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={day === ''}
          onPress={() => onSelect(day)}
        />
      }
    >
      <input
        type="date"
        aria-label={label}
        defaultValue={value}
        min={minimum}
        max={maximum}
        onChange={({ target }) =>
          setDay(target.validity.valid ? target.value : '')
        }
        style={inputStyle}
      />
    </Dialog>
  );
}
