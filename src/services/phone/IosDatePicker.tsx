import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';
import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  type AppTheme,
} from '../../App.styles';
import type { DatePickerProps } from '../../types/services';
import { fromPickerDate, getPickerBounds, toPickerDate } from './pickerDates';

export function IosDatePicker(props: DatePickerProps): ReactElement {
  const { label, value, minimum, maximum, onSelect, onDismiss } = props;
  const { t, i18n } = useTranslation();
  const { dark, palette } = useTheme<AppTheme>();
  const [date, setDate] = useState(() => toPickerDate(value));
  return (
    <Modal
      transparent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onDismiss()}
    >
      <View style={[styles.backdrop, { backgroundColor: palette.backdrop }]}>
        <View style={[styles.dialog, { backgroundColor: palette.card }]}>
          <Text role="heading" variant="titleMedium" style={styles.title}>
            {label}
          </Text>
          <DateTimePicker
            mode="date"
            display="inline"
            locale={i18n.language}
            themeVariant={dark ? 'dark' : 'light'}
            accentColor={palette.accent}
            value={date}
            {...getPickerBounds(minimum, maximum)}
            onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          />
          <View style={styles.actions}>
            <Button contentStyle={styles.button} onPress={() => onDismiss()}>
              {t('common.cancel')}
            </Button>
            <Button
              contentStyle={styles.button}
              onPress={() => onSelect(fromPickerDate(date))}
            >
              {t('common.done')}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // No horizontal padding: the calendar alone fills a 320-point screen.
  dialog: { borderRadius: radius.card, paddingVertical: spacing.sm },
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm,
  },
  button: { minHeight: MIN_TOUCH_SIZE },
});
