import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonth, getMonthPeriod } from '../../../../domain/calendar';
import { buildLinePageQuery } from '../../../../domain/queries/ledger';
import {
  FIGURES,
  type Affiliation,
  type Figure,
  type LineKind,
} from '../../../../domain/records';
import {
  useInvalidation,
  useLiveRecord,
  usePagedRecords,
  useStackNavigation,
  useToday,
} from '../../../hooks';
import { joinParts } from '../../../utils/text';
import {
  DetailScreen,
  IconButton,
  MonthChip,
  RecordList,
  Row,
  Screen,
  ScreenHeader,
  SectionTitle,
  SegmentedControl,
  Stack,
} from '../../common';
import { BreakdownCard } from './BreakdownCard';
import { LineItem } from './LineItem';
import { SimList } from './SimList';

function BalanceView({
  affiliation,
}: {
  affiliation: Affiliation;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { currentMonth } = useToday();
  const invalidateCollections = useInvalidation();
  const [month, setMonth] = useState(currentMonth);
  const [figure, setFigure] = useState<Figure>('cashDebt');
  const [kind, setKind] = useState<LineKind | null>(null);
  const lines = usePagedRecords(
    buildLinePageQuery({ affiliation, month, figure, kind }),
    { revision: affiliation.version }
  );

  function selectFigure(selectedFigure: Figure): void {
    setFigure(selectedFigure);
    setKind(null);
  }

  const summary = (
    <Stack gap="md">
      <SimList affiliation={affiliation} />
      <SegmentedControl
        options={FIGURES.map((value) => ({
          value,
          label: t(`figures.${value}`),
        }))}
        value={figure}
        onChange={selectFigure}
      />
      <BreakdownCard
        {...{ affiliation, month, figure, kind }}
        onSelectKind={setKind}
      >
        <Row>
          <MonthChip
            firstMonth={getMonth(affiliation.openedAt, affiliation.timezone)}
            value={month}
            onChange={setMonth}
          />
        </Row>
      </BreakdownCard>
      <SectionTitle>
        {joinParts(t('balances.lines'), kind && t(`kinds.${kind}`))}
      </SectionTitle>
    </Stack>
  );
  const header = (
    <ScreenHeader
      title={affiliation.operatorName}
      subtitle={joinParts(affiliation.userName, affiliation.posName)}
      action={
        <IconButton
          icon="file-document-outline"
          tone="accent"
          label={t('balances.openStatement')}
          onPress={() =>
            navigation.navigate('Statement', {
              affiliationId: affiliation.id,
              period: getMonthPeriod(month),
            })
          }
        />
      }
    />
  );
  return (
    <Screen hasOwnScroll header={header}>
      <RecordList
        list={{
          ...lines,
          refresh: () => invalidateCollections(['balanceLines']),
        }}
        empty={{ icon: 'text-box-outline', title: t('balances.noLines') }}
        header={summary}
        renderRecord={(line) => <LineItem line={line} />}
      />
    </Screen>
  );
}

export function BalanceDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen
      title={t('balances.detail')}
      query={useLiveRecord('affiliations', id)}
    >
      {(affiliation) => <BalanceView affiliation={affiliation} />}
    </DetailScreen>
  );
}
