import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../src/App.styles';
import { AppText, Card, Row } from '../../../src/components/common';
import { usePalette } from '../../../src/hooks';

const MIN_WIDTH_PER_WEIGHT = 84;

/** Keeps a signed 12-digit amount on one line. */
export const AMOUNT_COLUMN = { weight: 1.4, isRightAligned: true };

export interface Column<T> {
  title: string;
  /** Its share of the width. Defaults to 1. */
  weight?: number;
  /** For amounts and buttons. */
  isRightAligned?: boolean;
  /** A string is shown as text, and null as a dash. */
  renderCell(row: T): ReactNode;
}

export interface TableProps<T> {
  label: string;
  columns: Column<T>[];
  rows: readonly T[];
  /** Shown under the rows, inside the frame. */
  footer?: ReactNode;
}

interface CellProps {
  role: 'cell' | 'columnheader';
  column: Pick<Column<unknown>, 'weight' | 'isRightAligned'>;
  children: ReactNode;
}

function Cell({ role, column, children }: CellProps): ReactElement {
  const { weight = 1, isRightAligned } = column;
  const isHeader = role === 'columnheader';
  return (
    <View
      role={role}
      style={[
        styles.cell,
        isRightAligned && styles.rightCell,
        { flex: weight },
      ]}
    >
      {typeof children === 'string' || children === null ? (
        <AppText
          variant="label"
          tone={isHeader || children === null ? 'muted' : 'text'}
          isStrong={isHeader}
          style={[styles.text, isRightAligned && styles.rightText]}
        >
          {children ?? '—'}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

export function Table<T extends { id: string }>({
  label,
  columns,
  rows,
  footer,
}: TableProps<T>): ReactElement {
  const divider = { borderColor: usePalette().divider };
  const minWidth = columns.reduce<number>(
    (width, { weight = 1 }) =>
      width + weight * MIN_WIDTH_PER_WEIGHT + spacing.lg,
    spacing.lg
  );
  return (
    <Card style={styles.frame}>
      <ScrollView
        horizontal
        contentContainerStyle={[styles.table, { minWidth }]}
      >
        <View role="table" aria-label={label} style={styles.table}>
          <Row role="row" gap="lg" style={styles.row}>
            {columns.map((column) => (
              <Cell key={column.title} role="columnheader" column={column}>
                {column.title}
              </Cell>
            ))}
          </Row>
          {rows.map((row) => (
            <Row
              key={row.id}
              role="row"
              gap="lg"
              style={[styles.row, styles.bodyRow, divider]}
            >
              {columns.map((column) => (
                <Cell key={column.title} role="cell" column={column}>
                  {column.renderCell(row)}
                </Cell>
              ))}
            </Row>
          ))}
        </View>
      </ScrollView>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0, padding: 0 },
  table: { flex: 1 },
  row: { minHeight: 44, paddingHorizontal: spacing.lg },
  bodyRow: { minHeight: 52, borderTopWidth: 1 },
  cell: { alignItems: 'flex-start' },
  rightCell: { alignItems: 'flex-end' },
  text: { maxWidth: '100%', paddingVertical: spacing.sm },
  rightText: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
