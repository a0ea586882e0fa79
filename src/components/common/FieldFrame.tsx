import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../App.styles';
import { usePalette } from '../../hooks';
import { AppText } from './AppText';
import { Row, Stack } from './Layout';

export function FieldError({ error }: { error?: string }): ReactElement | null {
  if (error === undefined) {
    return null;
  }
  return (
    <Stack role="alert" aria-live="polite">
      <AppText variant="label" tone="danger">
        {error}
      </AppText>
    </Stack>
  );
}

interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  isFocused?: boolean;
  accessory?: ReactNode;
  children: ReactNode;
}

/** The outline, label and error that every form field has. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused = false,
  accessory,
  children,
}: FieldFrameProps): ReactElement {
  const palette = usePalette();
  const outlineColor = isFocused ? palette.accent : palette.outline;
  const colors = {
    backgroundColor: palette.card,
    borderColor: error === undefined ? outlineColor : palette.danger,
  };
  return (
    <Stack gap="xs">
      <Row style={[styles.frame, colors]}>
        <Stack isFlexible style={styles.body}>
          <AppText variant="caption" tone={isFocused ? 'accent' : 'muted'}>
            {label}
          </AppText>
          {children}
        </Stack>
        {accessory}
      </Row>
      <FieldError error={error} />
      {hint !== undefined && error === undefined && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
  },
  body: { gap: 2, paddingVertical: spacing.sm },
});
