import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideWindow, usePalette } from '../../hooks';

interface SplitViewProps {
  /** Shown beside the list on a tablet. */
  detail: ReactNode;
  children: ReactNode;
}

export function SplitView({ detail, children }: SplitViewProps): ReactElement {
  const palette = usePalette();
  const isSplitView = useIsWideWindow();
  return (
    <View style={styles.split}>
      <View style={[styles.list, isSplitView && styles.narrowList]}>
        {children}
      </View>
      {isSplitView && (
        <View style={[styles.detail, { borderColor: palette.divider }]}>
          {detail}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  narrowList: { maxWidth: 440 },
  detail: {
    flex: 1,
    justifyContent: 'center',
    borderLeftWidth: StyleSheet.hairlineWidth,
  },
});
