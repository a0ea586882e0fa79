import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { spacing, type AppTheme } from '../../App.styles';
import { useIsOnline } from '../../hooks';
import { AppIcon, AppText, Row } from '../common';

/** Keeps every screen clear of the status bar, the offline banner and the keyboard. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { dark, palette } = useTheme<AppTheme>();
  const isOnline = useIsOnline();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { backgroundColor: palette.page }]}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.frame}>
        {!isOnline && (
          <Row
            role="alert"
            style={[styles.banner, { backgroundColor: palette.warning }]}
          >
            <AppIcon name="cloud-off-outline" tone="onFill" />
            <AppText variant="label" tone="onFill" isStrong style={styles.text}>
              {t('common.offline')}
            </AppText>
          </Row>
        )}
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  banner: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
