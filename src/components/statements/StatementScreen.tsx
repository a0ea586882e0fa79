import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findWholeMonth } from '../../../domain/calendar';
import { useAppServices, useFormatters } from '../../hooks';
import type { StatementRequest } from '../../types/navigation';
import {
  Button,
  ButtonRow,
  ErrorNotice,
  ErrorState,
  QueryView,
  Screen,
  ScreenHeader,
} from '../common';
import { useStatement } from './useStatement';

export function StatementScreen({
  affiliationId,
  period,
}: StatementRequest): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatPeriod } = useFormatters();
  const { PdfView } = useAppServices();
  const { query, share, save } = useStatement({ affiliationId, period });
  const [viewError, setViewError] = useState<unknown>(null);
  const month = findWholeMonth(period);
  const statement = query.data;

  async function downloadAgain(): Promise<void> {
    setViewError((await query.refetch()).error);
  }

  const header = (
    <ScreenHeader
      title={t('statements.detail')}
      subtitle={month ? formatMonth(month) : formatPeriod(period)}
    />
  );
  const footer = statement && (
    <>
      <ErrorNotice error={share.error ?? save.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('common.save')}
          isBusy={save.isPending}
          onPress={() => save.mutate(statement)}
        />
        <Button
          icon="share-variant-outline"
          label={t('statements.share')}
          isBusy={share.isPending}
          needsConnection
          onPress={() => share.mutate(statement)}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen hasOwnScroll header={header} footer={footer}>
      {viewError ? (
        <ErrorState error={viewError} onRetry={downloadAgain} />
      ) : (
        <QueryView query={query}>
          {({ document }) => (
            <PdfView document={document} onError={setViewError} />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
