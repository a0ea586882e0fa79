import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  buildAuditTrailQuery,
  type TrailTargetType,
} from '../../../domain/queries/audit';
import type { AuditEntry } from '../../../domain/records';
import { spacing } from '../../App.styles';
import {
  useFormatters,
  usePalette,
  useScreenQuery,
  useServices,
  useSession,
} from '../../hooks';
import { joinParts } from '../../utils/text';
import { AppText } from './AppText';
import { Stack } from './Layout';
import { SectionTitle } from './SectionTitle';
import { QueryView } from './States';

interface TrailStep {
  title: string;
  actorName: string;
  at: Date;
  reason?: AuditEntry['details'][string];
}

interface AuditTrailProps {
  targetType: TrailTargetType;
  targetId: string;
  /** The first step, which the record itself describes. */
  origin: TrailStep;
  /** The trail is read again when this value changes. */
  revision: string;
}

function Step({ title, actorName, at, reason }: TrailStep): ReactElement {
  const palette = usePalette();
  const { formatInstant } = useFormatters();
  return (
    <Stack style={[styles.step, { borderColor: palette.divider }]}>
      <AppText isStrong>{title}</AppText>
      <AppText variant="label" tone="muted">
        {joinParts(actorName, formatInstant(at))}
      </AppText>
      {typeof reason === 'string' && (
        <AppText variant="label">{reason}</AppText>
      )}
    </Stack>
  );
}

export function AuditTrail({
  targetType,
  targetId,
  origin,
  revision,
}: AuditTrailProps): ReactElement {
  const { t } = useTranslation();
  const { backend } = useServices();
  const spec = buildAuditTrailQuery(useSession().actor, targetType, targetId);
  const query = useScreenQuery({
    queryKey: ['auditEntries', 'trail', targetId, revision],
    queryFn: () => backend.listRecords(spec),
  });
  return (
    <Stack gap="md" testID="audit-trail">
      <SectionTitle>{t('common.trail')}</SectionTitle>
      <Step {...origin} />
      <QueryView query={query}>
        {(entries) =>
          entries
            .filter((entry) => entry.action !== 'movement.create')
            .reverse()
            .map((entry) => (
              <Step
                key={entry.id}
                title={t(`auditActions.${entry.action}`)}
                actorName={entry.actorName}
                at={entry.at}
                reason={entry.details.reason}
              />
            ))
        }
      </QueryView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  step: { paddingLeft: spacing.md, borderLeftWidth: 3 },
});
