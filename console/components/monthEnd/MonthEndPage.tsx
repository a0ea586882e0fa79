import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { addMonths } from '../../../domain/calendar';
import { FIGURES, type Figure } from '../../../domain/records';
import { spacing } from '../../../src/App.styles';
import {
  AppText,
  Button,
  Chip,
  EmptyState,
  ErrorNotice,
  MonthChip,
  QueryView,
  Row,
  Stack,
} from '../../../src/components/common';
import { useFormatters, useToday } from '../../../src/hooks';
import { joinParts } from '../../../src/utils/text';
import { useConsoleText } from '../../hooks';
import { downloadSpreadsheet } from '../../services/downloadSpreadsheet';
import { AMOUNT_COLUMN, LocalTable, Page, Panel, type Column } from '../common';
import { buildMonthEndSheets } from './buildMonthEndSheets';
import {
  listAlertColumns,
  listFigureColumns,
  listSections,
  type ReportLine,
  type ReportSection,
} from './monthEndTable';
import { useMonthEnd } from './useMonthEnd';

const LISTED_MONTH_COUNT = 60;

function SectionTable({
  title,
  nameTitles,
  lines,
  figure,
}: ReportSection & { figure: Figure }): ReactElement {
  const t = useConsoleText();
  const { formatAmount } = useFormatters();
  const nameColumn: Column<ReportLine> = {
    title: nameTitles[0] ?? '',
    weight: 1.6,
    renderCell: ({ names: [name, ...details] }) => (
      <Stack style={styles.names}>
        <AppText variant="label" isStrong>
          {name}
        </AppText>
        {details.length > 0 && (
          <AppText variant="caption" tone="muted">
            {joinParts(...details)}
          </AppText>
        )}
      </Stack>
    ),
  };
  const amountColumns = [
    ...listFigureColumns(figure, t),
    ...listAlertColumns(t),
  ].map((column): Column<ReportLine> => ({
    title: column.title,
    ...AMOUNT_COLUMN,
    ...(column.isCount && { weight: 0.8 }),
    renderCell: (line) => formatAmount(column.sumLine(line)),
  }));
  return (
    <Panel title={title}>
      <LocalTable
        label={title}
        columns={[nameColumn, ...amountColumns]}
        rows={lines}
      />
    </Panel>
  );
}

export function MonthEndPage(): ReactElement {
  const t = useConsoleText();
  const { currentMonth } = useToday();
  const [month, setMonth] = useState(addMonths(currentMonth, -1));
  const [figure, setFigure] = useState<Figure>('cashDebt');
  const query = useMonthEnd(month);
  const exportReport = useMutation({
    mutationFn: () =>
      downloadSpreadsheet(
        t('console:monthEnd.fileName', { month }),
        buildMonthEndSheets(query.data ?? [], t)
      ),
  });

  const actions = (
    <>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('console:shared.refresh')}
        isBusy={query.isRefetching}
        onPress={query.refetch}
      />
      <Button
        icon="download"
        label={t('console:monthEnd.export')}
        isDisabled={!query.data?.length}
        onPress={exportReport.mutate}
      />
    </>
  );
  return (
    <Page
      title={t('console:monthEnd.title')}
      description={t('console:monthEnd.description')}
      actions={actions}
    >
      <ErrorNotice error={exportReport.error ?? (query.data && query.error)} />
      <Row isWrapping>
        <MonthChip
          firstMonth={addMonths(currentMonth, -LISTED_MONTH_COUNT)}
          value={month}
          onChange={setMonth}
        />
        {FIGURES.map((name) => (
          <Chip
            key={name}
            label={t(`figures.${name}`)}
            isSelected={name === figure}
            onPress={() => setFigure(name)}
          />
        ))}
      </Row>
      <QueryView query={query}>
        {(rows) =>
          rows.length === 0 ? (
            <EmptyState
              icon="calendar-blank-outline"
              title={t('console:monthEnd.empty')}
            />
          ) : (
            listSections(rows, t).map((section) => (
              <SectionTable key={section.title} {...section} figure={figure} />
            ))
          )
        }
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  names: { paddingVertical: spacing.sm },
});
