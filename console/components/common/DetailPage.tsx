import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { EmptyState, QueryView } from '../../../src/components/common';
import { useConsoleText } from '../../hooks';
import type { PageName } from '../../types/navigation';
import { Page } from './Page';

interface DetailPageProps<T> {
  page: PageName;
  parent: PageName;
  query: UseQueryResult<T>;
  /** Renders the whole page once the record is there. */
  children(record: T): ReactElement;
}

export function DetailPage<T>({
  page,
  parent,
  query,
  children,
}: DetailPageProps<T>): ReactElement {
  const t = useConsoleText();
  return query.data === undefined ? (
    <Page title={t(`console:${page}.title`)} parent={parent}>
      {query.isEnabled ? (
        <QueryView query={query}>{() => null}</QueryView>
      ) : (
        <EmptyState icon="link-off" title={t('refusals.notFound')} />
      )}
    </Page>
  ) : (
    children(query.data)
  );
}
