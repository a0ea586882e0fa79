import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { statementPeriodSchema } from '../../../domain/api/reports';
import { getMonthPeriod, type Period } from '../../../domain/calendar';
import {
  buildActiveMonthsQuery,
  buildCustomStatementsQuery,
} from '../../../domain/queries/reports';
import {
  useFormatters,
  usePagedRecords,
  useSession,
  useToday,
} from '../../hooks';
import {
  DialogButton,
  ListItem,
  LoadMoreButton,
  PeriodDialog,
  Pill,
  RecordList,
  SectionTitle,
  Stack,
} from '../common';

interface PeriodListProps {
  affiliationId: string;
  header: ReactNode;
  selectedPeriod: Period | undefined;
  onOpen(period: Period): void;
}

export function PeriodList({
  affiliationId,
  header,
  selectedPeriod,
  onOpen,
}: PeriodListProps): ReactElement {
  const { t } = useTranslation();
  const {
    formatMonth,
    formatPeriod,
    formatSignedAmount,
    formatRelativeInstant,
  } = useFormatters();
  const { actor } = useSession();
  const { currentMonth } = useToday();
  const months = usePagedRecords(buildActiveMonthsQuery(actor, affiliationId));
  const customStatements = usePagedRecords(
    buildCustomStatementsQuery(actor, affiliationId)
  );

  const getRowProps = (period: Period) => ({
    isSelected:
      period.start === selectedPeriod?.start &&
      period.end === selectedPeriod.end,
    onPress: () => onOpen(period),
  });

  const listHeader = (
    <Stack gap="xs">
      {header}
      <DialogButton
        icon="calendar-range"
        label={t('periods.custom')}
        variant="secondary"
        renderDialog={(closeDialog) => (
          <PeriodDialog
            schema={statementPeriodSchema}
            onSelect={onOpen}
            onDismiss={closeDialog}
          />
        )}
      />
      {customStatements.records?.map(
        ({ id, periodStart: start, periodEnd: end, generatedAt }) => (
          <ListItem
            key={id}
            testID="statement"
            icon="calendar-range"
            iconTone="accent"
            title={formatPeriod({ start, end })}
            subtitle={t('statements.lastOpened', {
              time: formatRelativeInstant(generatedAt),
            })}
            {...getRowProps({ start, end })}
          />
        )
      )}
      <LoadMoreButton list={customStatements} />
      <SectionTitle>{t('statements.byMonth')}</SectionTitle>
    </Stack>
  );
  return (
    <RecordList
      list={{
        ...months,
        error: months.error ?? customStatements.error,
        refresh: () =>
          Promise.all([months.refresh(), customStatements.refresh()]),
      }}
      empty={{ icon: 'file-document-outline', title: t('statements.empty') }}
      header={listHeader}
      renderRecord={({ month, cashDebt }) => (
        <ListItem
          testID="statement"
          icon="file-document-outline"
          iconTone="accent"
          title={formatMonth(month)}
          subtitle={t('statements.debtChange', {
            amount: formatSignedAmount(BigInt(cashDebt)),
          })}
          badge={
            month === currentMonth && (
              <Pill label={t('statements.inProgress')} tone="accent" />
            )
          }
          {...getRowProps(getMonthPeriod(month))}
        />
      )}
    />
  );
}
