import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../App.styles';
import { useStackNavigation } from '../../hooks';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface RecordLinkProps {
  route: 'MovementDetail' | 'TransactionDetail';
  /** The link is omitted when there is no id. */
  id: string | null | undefined;
  label: string;
}

export function RecordLink({
  route,
  id,
  label,
}: RecordLinkProps): ReactElement | null {
  const navigation = useStackNavigation();
  if (!id) {
    return null;
  }
  return (
    <Touchable onPress={() => navigation.push(route, { id })}>
      <Card style={styles.card}>
        <Row>
          <AppIcon name="link-variant" tone="accent" />
          <AppText tone="accent" style={styles.label}>
            {label}
          </AppText>
          <AppIcon name="chevron-right" />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  label: { flex: 1 },
});
