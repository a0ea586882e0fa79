import { useState, type ReactElement } from 'react';
import { Button } from '../../../src/components/common';
import { useConsoleText } from '../../hooks';
import { Table, type TableProps } from './Table';

const PAGE_SIZE = 50;

/** A table of rows that are already in memory, drawn a page at a time. */
export function LocalTable<T extends object>({
  rows,
  ...tableProps
}: Omit<TableProps<T>, 'footer'>): ReactElement {
  const t = useConsoleText();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Table<T & { id: string }>
      {...tableProps}
      rows={rows
        .slice(0, visibleCount)
        .map((row, index) => ({ id: String(index), ...row }))}
      footer={
        rows.length > visibleCount && (
          <Button
            variant="link"
            label={t('common.loadMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )
      }
    />
  );
}
