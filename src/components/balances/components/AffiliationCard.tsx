import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listOpenSims } from '../../../../domain/ledger/balances';
import type { Affiliation } from '../../../../domain/records';
import { isSupervisor } from '../../../../domain/scope';
import { spacing } from '../../../App.styles';
import { useSession, useStackNavigation } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import {
  AppIcon,
  AppText,
  Button,
  Card,
  Row,
  Stack,
  Touchable,
} from '../../common';
import { AffiliationHints } from './AffiliationHints';
import { Figures } from './Figures';

interface AffiliationCardProps {
  affiliation: Affiliation;
  isSelected: boolean;
  onPress(): void;
}

export function AffiliationCard({
  affiliation,
  isSelected,
  onPress,
}: AffiliationCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const supervises = isSupervisor(useSession().actor);
  const { id, userId, userName, posName, operatorName, closed } = affiliation;
  return (
    <Card
      isLarge
      isSelected={isSelected}
      testID="affiliation-card"
      style={styles.card}
    >
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <Row gap="xs">
          <Stack isFlexible>
            <AppText isStrong>{supervises ? userName : operatorName}</AppText>
            {supervises && (
              <AppText variant="label" tone="muted">
                {joinParts(posName, operatorName)}
              </AppText>
            )}
          </Stack>
          <AppText variant="label" tone="muted">
            {closed
              ? t('balances.closed')
              : t('balances.simCount', {
                  count: listOpenSims(affiliation).length,
                })}
          </AppText>
          <AppIcon name="chevron-right" />
        </Row>
        <Figures figures={affiliation} />
        <AffiliationHints affiliation={affiliation} />
      </Touchable>
      {supervises && !closed && (
        <Button
          variant="secondary"
          icon="hand-coin-outline"
          label={t('balances.collect')}
          onPress={() =>
            navigation.navigate('MovementForm', {
              type: 'collection',
              agentId: userId,
              affiliationId: id,
            })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  summary: { gap: spacing.md },
});
