import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { QueryView } from './States';

interface DetailScreenProps<T> {
  /** Shown while the record is loading or has failed to load. */
  title: string;
  query: UseQueryResult<T>;
  /** Renders the whole screen once the record is there. */
  children(record: T): ReactElement;
}

export function DetailScreen<T>({
  title,
  query,
  children,
}: DetailScreenProps<T>): ReactElement {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
