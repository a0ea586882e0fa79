import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../App.styles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { Row, Stack } from './Layout';
import { Touchable } from './Touchable';

export interface Option<T = string> {
  value: T;
  label: string;
  description?: string;
}

const CHOICE_ICONS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
} as const;

interface ChoiceRowProps {
  role: keyof typeof CHOICE_ICONS;
  label: string;
  description?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function ChoiceRow({
  role,
  label,
  description,
  isChecked,
  isDisabled = false,
  onPress,
}: ChoiceRowProps): ReactElement {
  const [uncheckedIcon, checkedIcon] = CHOICE_ICONS[role];
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.choice}
    >
      <Row gap="md">
        <AppIcon
          name={isChecked ? checkedIcon : uncheckedIcon}
          tone={isChecked && !isDisabled ? 'accent' : 'muted'}
          size={24}
        />
        <Stack isFlexible>
          <AppText>{label}</AppText>
          {description ? (
            <AppText variant="label" tone="muted">
              {description}
            </AppText>
          ) : null}
        </Stack>
      </Row>
    </Touchable>
  );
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

const styles = StyleSheet.create({
  choice: { paddingVertical: spacing.sm },
});
