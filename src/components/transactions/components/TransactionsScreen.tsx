import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDay } from '../../../../domain/calendar';
import type { OperatorTransaction } from '../../../../domain/records';
import { useDetailSelection, useFormatters, useSession } from '../../../hooks';
import type { TabScreenProps } from '../../../types/navigation';
import {
  RecordList,
  Screen,
  SectionTitle,
  SplitView,
  Stack,
  TabHeader,
  type EmptyStateProps,
} from '../../common';
import { useTransactionList } from '../hooks/useTransactionList';
import { TransactionDetail } from './TransactionDetail';
import { TransactionFilterBar } from './TransactionFilterBar';
import { TransactionItem } from './TransactionItem';

export function TransactionsScreen({
  route,
}: TabScreenProps<'Transactions'>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { workspace, scopeName } = useSession();
  const transactionList = useTransactionList(route.params);
  const { selectedId, openDetail } = useDetailSelection(
    'transactions',
    transactionList.list
  );
  const isFiltered = Object.values(transactionList.filters).some(Boolean);

  function renderTransaction(
    transaction: OperatorTransaction,
    previous?: OperatorTransaction
  ): ReactElement {
    const day = getDay(transaction.at, workspace.timezone);
    const startsDay =
      !previous || getDay(previous.at, workspace.timezone) !== day;
    return (
      <Stack>
        {startsDay && <SectionTitle>{formatRelativeDay(day)}</SectionTitle>}
        <TransactionItem
          transaction={transaction}
          isSelected={transaction.id === selectedId}
          onOpen={openDetail}
        />
      </Stack>
    );
  }

  const empty: EmptyStateProps = transactionList.search.searchText
    ? {
        icon: 'magnify',
        title: t('common.noMatch'),
        hint: t('transactions.searchHint'),
      }
    : {
        icon: 'swap-vertical',
        title: t('transactions.empty'),
        hint: t(
          isFiltered ? 'transactions.filteredHint' : 'transactions.emptyHint'
        ),
      };
  return (
    <SplitView
      detail={
        selectedId && <TransactionDetail key={selectedId} id={selectedId} />
      }
    >
      <Screen
        hasOwnScroll
        header={
          <TabHeader title={t('transactions.title')} subtitle={scopeName} />
        }
      >
        <RecordList
          list={transactionList.list}
          empty={empty}
          header={<TransactionFilterBar {...transactionList} />}
          renderRecord={renderTransaction}
        />
      </Screen>
    </SplitView>
  );
}
