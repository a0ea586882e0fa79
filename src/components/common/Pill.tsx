import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTint, radius, spacing, type Tone } from '../../App.styles';
import { usePalette } from '../../hooks';
import { AppText } from './AppText';

interface PillProps {
  label: string;
  tone: Tone;
}

export function Pill({ label, tone }: PillProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: getTint(palette[tone]) }]}>
      <AppText variant="caption" tone={tone} isStrong>
        {label}
      </AppText>
    </View>
  );
}

const STATUS_TONES = {
  pending: 'warning',
  validated: 'positive',
  rejected: 'muted',
  anomaly: 'danger',
  open: 'warning',
  inProgress: 'accent',
  resolved: 'positive',
  closed: 'muted',
} as const;

interface StatusPillProps {
  status: keyof typeof STATUS_TONES;
}

export function StatusPill({ status }: StatusPillProps): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
});
