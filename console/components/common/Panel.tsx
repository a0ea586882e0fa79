import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../../src/App.styles';
import { AppText, Row, Stack } from '../../../src/components/common';

interface PanelProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A titled part of a page. */
export function Panel({ title, actions, children }: PanelProps): ReactElement {
  return (
    <Stack gap="sm">
      <Row isWrapping style={styles.header}>
        <AppText
          role="heading"
          aria-level={2}
          variant="heading"
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </Row>
      {children}
    </Stack>
  );
}

interface ColumnsProps {
  /** Columns wrap rather than get narrower than this. */
  minWidth?: number;
  gap?: keyof typeof spacing;
  children: ReactNode;
}

/** Lays its children side by side, in equal widths. */
export function Columns({
  minWidth = 160,
  gap = 'md',
  children,
}: ColumnsProps): ReactElement {
  return (
    <Stack gap={gap} style={styles.columns}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.column, { flexBasis: minWidth }]}>
              {child}
            </View>
          )
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + 2,
    alignContent: 'center',
    rowGap: spacing.sm,
  },
  title: { flexGrow: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});
