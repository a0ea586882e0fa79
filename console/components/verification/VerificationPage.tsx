import type { ReactElement } from 'react';
import { buildVerificationQuery } from '../../../domain/queries/reports';
import type { LedgerDifference, Verification } from '../../../domain/records';
import { EmptyState, Notice, QueryView } from '../../../src/components/common';
import { useFormatters, useRecords, useSession } from '../../../src/hooks';
import { joinParts } from '../../../src/utils/text';
import { useConsoleText } from '../../hooks';
import { Columns, LocalTable, Page, Statistic, type Column } from '../common';

function VerificationResult({
  checkedAt,
  affiliationCount,
  differenceCount,
  differences,
}: Verification): ReactElement {
  const t = useConsoleText();
  const { formatAmount, formatCount, formatInstant, formatMonth } =
    useFormatters();
  const columns: Column<LedgerDifference>[] = [
    {
      title: t('roles.agent'),
      weight: 2,
      renderCell: (row) => joinParts(row.agentName, row.operatorName),
    },
    {
      title: t('console:verification.figure'),
      weight: 2,
      renderCell: ({ figure, month, kind, simId }) =>
        joinParts(
          t(`figures.${figure}`),
          simId && t('common.sim'),
          month && formatMonth(month),
          kind && t(`kinds.${kind}`)
        ),
    },
    {
      title: t('console:verification.stored'),
      isRightAligned: true,
      renderCell: (row) => formatAmount(row.stored),
    },
    {
      title: t('console:verification.computed'),
      isRightAligned: true,
      renderCell: (row) => formatAmount(row.computed),
    },
  ];
  return (
    <>
      <Columns minWidth={240}>
        <Statistic
          label={t('console:verification.checkedAt')}
          value={formatInstant(checkedAt)}
        />
        <Statistic
          label={t('console:verification.affiliationCount')}
          value={formatCount(affiliationCount)}
        />
        <Statistic
          label={t('console:verification.differenceCount')}
          value={formatCount(differenceCount)}
        />
      </Columns>
      {differenceCount === 0 ? (
        <Notice tone="positive" text={t('console:verification.sound')} />
      ) : (
        <>
          <Notice tone="danger" text={t('console:verification.unsound')} />
          <LocalTable
            label={t('console:verification.differenceCount')}
            columns={columns}
            rows={differences}
          />
        </>
      )}
    </>
  );
}

export function VerificationPage(): ReactElement {
  const t = useConsoleText();
  const query = useRecords(
    'verifications',
    buildVerificationQuery(useSession().actor)
  );
  return (
    <Page
      title={t('console:verification.title')}
      description={t('console:verification.description')}
    >
      <QueryView query={query}>
        {([verification]) =>
          verification ? (
            <VerificationResult {...verification} />
          ) : (
            <EmptyState
              icon="scale-balance"
              title={t('console:verification.never')}
              hint={t('console:verification.neverHint')}
            />
          )
        }
      </QueryView>
    </Page>
  );
}
