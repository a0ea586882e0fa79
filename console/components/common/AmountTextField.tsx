import type { ReactElement } from 'react';
import { CURRENCY } from '../../../domain/money';
import { TextField, type TextFieldProps } from '../../../src/components/common';
import { useLanguage } from '../../../src/hooks';
import { editAmountText } from '../../../src/utils/amountText';

export function AmountTextField(props: TextFieldProps): ReactElement {
  const { label, value, onChange } = props;
  const language = useLanguage();
  return (
    <TextField
      {...props}
      label={`${label} (${CURRENCY})`}
      selectTextOnFocus
      onChange={(text) => onChange(editAmountText(value, text, language))}
    />
  );
}
