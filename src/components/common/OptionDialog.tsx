import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { ChoiceRow } from './ChoiceRow';
import { Dialog } from './Dialog';

export interface Option<T = string> {
  value: T;
  label: string;
  description?: string;
}

interface OptionListProps<T> {
  options: readonly Option<T>[];
  value: T | null;
  onSelect(value: T): void;
}

export function OptionList<T>({
  options,
  value,
  onSelect,
}: OptionListProps<T>): ReactElement {
  return (
    <View role="radiogroup">
      {options.map((option) => (
        <ChoiceRow
          key={String(option.value)}
          role="radio"
          label={option.label}
          description={option.description}
          isChecked={option.value === value}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
}

interface OptionDialogProps<T> extends OptionListProps<T> {
  title: string;
  emptyText?: string;
  onDismiss(): void;
}

export function OptionDialog<T>({
  title,
  emptyText,
  onDismiss,
  onSelect,
  ...listProps
}: OptionDialogProps<T>): ReactElement {
  function selectOption(value: T): void {
    onDismiss();
    onSelect(value);
  }

  return (
    <Dialog title={title} onDismiss={onDismiss}>
      {listProps.options.length === 0 ? (
        <AppText tone="muted">{emptyText}</AppText>
      ) : (
        <OptionList {...listProps} onSelect={selectOption} />
      )}
    </Dialog>
  );
}
