import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getTint, radius, spacing } from '../../App.styles';
import { useErrorText, usePalette } from '../../hooks';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Row, Stack } from './Layout';

const ICON_SIZE = 19;
const TONE_ICONS = {
  muted: 'information-outline',
  accent: 'information-outline',
  positive: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

interface HintProps {
  text: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
}

interface NoticeProps extends HintProps {
  /** An action or more detail, shown under the text. */
  children?: ReactNode;
}

/** One line of status, with an icon so that colour is not its only signal. */
export function Hint({ text, tone = 'muted', icon }: HintProps): ReactElement {
  return (
    <Row style={styles.hint}>
      <AppIcon name={icon ?? TONE_ICONS[tone]} tone={tone} size={ICON_SIZE} />
      <AppText variant="label" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

export function Notice({ children, ...hintProps }: NoticeProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = getTint(palette[hintProps.tone ?? 'muted']);
  return (
    <Stack
      role={hintProps.tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor }]}
    >
      <Hint {...hintProps} />
      {children ? <Stack style={styles.details}>{children}</Stack> : null}
    </Stack>
  );
}

/** Renders nothing when there is no error. */
export function ErrorNotice({
  error,
}: {
  error: unknown;
}): ReactElement | null {
  const getErrorText = useErrorText();
  return error ? <Notice tone="danger" text={getErrorText(error)} /> : null;
}

const styles = StyleSheet.create({
  hint: { alignItems: 'flex-start' },
  text: { flex: 1 },
  details: { marginLeft: ICON_SIZE + spacing.sm },
  notice: { padding: spacing.md, borderRadius: radius.control },
});
