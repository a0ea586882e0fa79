import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../App.styles';
import { useStackNavigation } from '../../../hooks';
import { AppIcon, Hint, Row, Stack, Touchable } from '../../common';
import { useAnomalyCount } from '../hooks/useAnomalyCount';

/** Tells a supervisor how many anomalies are open, and leads to them. */
export function AnomalyLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useAnomalyCount();
  if (count === 0) {
    return null;
  }
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'Transactions',
          params: { status: 'anomaly' },
        })
      }
      style={styles.link}
    >
      <Row>
        <Stack isFlexible>
          <Hint tone="danger" text={t('balances.anomalyCount', { count })} />
        </Stack>
        <AppIcon name="chevron-right" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.md },
});
