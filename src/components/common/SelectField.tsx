import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Day } from '../../../domain/calendar';
import { useFormatters, useServices, type FieldBinding } from '../../hooks';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { OptionDialog, type Option } from './OptionDialog';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  /** Undefined while nothing is chosen. */
  valueText: string | undefined;
  error?: string;
  icon?: IconName;
  renderPicker(closePicker: () => void): ReactNode;
}

/** A field whose value is chosen in a dialog. */
export function PickerField({
  label,
  valueText,
  error,
  icon = 'menu-down',
  renderPicker,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable onPress={openPicker}>
        <FieldFrame
          label={label}
          error={error}
          accessory={<AppIcon name={icon} tone="text" size={22} />}
        >
          <AppText tone={valueText === undefined ? 'muted' : 'text'}>
            {valueText ?? t('common.choose')}
          </AppText>
        </FieldFrame>
      </Touchable>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </>
  );
}

interface SelectFieldProps<T> extends FieldBinding<T> {
  label: string;
  options: readonly Option<T>[];
  emptyText?: string;
}

export function SelectField<T>({
  label,
  error,
  onChange,
  ...dialogProps
}: SelectFieldProps<T>): ReactElement {
  const { options, value } = dialogProps;
  return (
    <PickerField
      label={label}
      error={error}
      valueText={options.find((option) => option.value === value)?.label}
      renderPicker={(closePicker) => (
        <OptionDialog
          {...dialogProps}
          title={label}
          onSelect={onChange}
          onDismiss={closePicker}
        />
      )}
    />
  );
}

interface DayFieldProps extends FieldBinding<Day> {
  label: string;
  minimum?: Day;
  maximum?: Day;
}

export function DayField({
  error,
  onChange,
  ...pickerProps
}: DayFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const { formatDay } = useFormatters();
  return (
    <PickerField
      label={pickerProps.label}
      error={error}
      icon="calendar-outline"
      valueText={formatDay(pickerProps.value)}
      renderPicker={(closePicker) => (
        <DatePicker
          {...pickerProps}
          onDismiss={closePicker}
          onSelect={(day) => {
            closePicker();
            onChange(day);
          }}
        />
      )}
    />
  );
}
