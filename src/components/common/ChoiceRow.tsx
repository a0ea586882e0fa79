import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../App.styles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Row, Stack } from './Layout';
import { Touchable } from './Touchable';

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

const styles = StyleSheet.create({
  choice: { paddingVertical: spacing.sm },
});
