import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AFFILIATION_PAGE_SIZE,
  type AffiliationOrder,
} from '../../../../domain/queries/affiliations';
import { spacing } from '../../../App.styles';
import { useSession } from '../../../hooks';
import {
  AppText,
  Card,
  Chip,
  ChipRow,
  Hint,
  QueryView,
  SearchField,
  Stack,
} from '../../common';
import type { Home } from '../hooks/useHome';
import { AnomalyLink } from './AnomalyLink';
import { Figures } from './Figures';

const ORDERS: AffiliationOrder[] = [
  'largestDebt',
  'oldestPayment',
  'lowestStock',
];

/** The totals, search and ordering with which a supervisor plans a collection round. */
export function RoundHeader({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation();
  const isAdministrator = useSession().actor.role === 'networkAdmin';
  const { list, totals, order, search, isSearching } = home;
  if (!isSearching && list.records?.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm" style={styles.header}>
      <Card isLarge testID="scope-totals" style={styles.totals}>
        <AppText isStrong>
          {t(
            isAdministrator ? 'balances.wholeNetwork' : 'balances.wholeBranch'
          )}
        </AppText>
        <QueryView query={totals}>
          {({ lowStockCount, ...figures }) => (
            <>
              <Figures figures={figures} />
              {lowStockCount > 0 && (
                <Hint
                  tone="danger"
                  text={t('balances.lowStockCount', { count: lowStockCount })}
                />
              )}
            </>
          )}
        </QueryView>
        <AnomalyLink />
      </Card>
      <SearchField label={t('balances.search')} {...search} />
      {isSearching && list.records?.length === AFFILIATION_PAGE_SIZE && (
        <Hint text={t('common.refineSearch')} />
      )}
      {!isSearching && (
        <ChipRow>
          {ORDERS.map((value) => (
            <Chip
              key={value}
              label={t(`balances.orders.${value}`)}
              isSelected={value === order.value}
              onPress={() => order.onChange(value)}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
  totals: { marginBottom: spacing.xs },
});
