import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing } from '../../App.styles';
import { Stack } from './Layout';

interface ScreenProps {
  header?: ReactNode;
  /** Stays visible under the content, above the keyboard. */
  footer?: ReactNode;
  /** Set it when the content scrolls by itself. */
  hasOwnScroll?: boolean;
  children: ReactNode;
}

/** True for a tab's screen, and for a detail shown beside it on a tablet. */
export function useIsInTab(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

export function Screen({
  header,
  footer,
  hasOwnScroll = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsInTab() ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingBottom }]}>
      {header}
      {hasOwnScroll ? (
        <Stack isFlexible>{children}</Stack>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <Stack gap="sm" style={styles.footer}>
          {footer}
        </Stack>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
