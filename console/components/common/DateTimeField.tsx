import { useState, type ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { isValidDay } from '../../../domain/calendar';
import { fontSize, type AppTheme } from '../../../src/App.styles';
import { FieldFrame } from '../../../src/components/common';
import { useFormatters, type FieldBinding } from '../../../src/hooks';
import { joinParts } from '../../../src/utils/text';

interface DateTimeFieldProps extends FieldBinding<string> {
  type: 'date' | 'time' | 'datetime-local';
  label: string;
  hint?: string;
}

/** The browser's own input. Its value is `''` while it is incomplete. */
export function DateTimeField({
  type,
  value,
  onChange,
  ...frameProps
}: DateTimeFieldProps): ReactElement {
  const { dark, palette } = useTheme<AppTheme>();
  const [isFocused, setIsFocused] = useState(false);
  const { formatDay } = useFormatters();
  // The input orders day and month by the browser's locale, so spell the day out.
  const day = value.slice(0, 10);
  const dayText = isValidDay(day) && formatDay(day);
  const inputStyle = {
    height: 22,
    padding: 0,
    border: 0,
    outline: 0,
    background: 'none',
    color: palette.text,
    colorScheme: dark ? 'dark' : 'light',
    font: `${fontSize.body}px -apple-system, 'Segoe UI', Roboto, Arial, sans-serif`,
  };
  return (
    <FieldFrame
      {...frameProps}
      hint={joinParts(dayText, frameProps.hint) || undefined}
      isFocused={isFocused}
    >
      <input
        type={type}
        aria-label={frameProps.label}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={inputStyle}
      />
    </FieldFrame>
  );
}
