import type { ReactElement } from 'react';
import type { FieldBinding } from '../../hooks';
import { OptionDialog, type Option } from './OptionDialog';
import { PickerField } from './PickerField';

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
