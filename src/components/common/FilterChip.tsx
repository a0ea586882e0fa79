import { useState, type ReactElement } from 'react';
import type { FieldBinding } from '../../hooks';
import { Chip } from './Chip';
import { OptionDialog, type Option } from './OptionDialog';

interface FilterChipProps<T> extends FieldBinding<T> {
  /** Names the filter, and is the chip's text while its value is null. */
  label: string;
  options: readonly Option<T>[];
  emptyText?: string;
}

export function FilterChip<T>({
  label,
  options,
  emptyText,
  value,
  onChange,
}: FilterChipProps<T>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected =
    value === null
      ? undefined
      : options.find((option) => option.value === value);
  return (
    <>
      <Chip
        hasMenu
        label={selected?.label ?? label}
        isSelected={selected !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={label}
          options={options}
          emptyText={emptyText}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
