import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../App.styles';
import { usePalette } from '../../hooks';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';

export interface DialogProps {
  title: string;
  onDismiss(): void;
  footer?: ReactNode;
  isWide?: boolean;
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({
  title,
  onDismiss,
  footer,
  isWide = false,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const surface = {
    backgroundColor: palette.card,
    marginTop: insets.top + spacing.lg,
    marginBottom: insets.bottom + spacing.lg,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onDismiss()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: palette.backdrop }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onDismiss()}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.dialog, isWide && styles.wide, surface]}>
          <Row style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              tone="muted"
              label={t('common.close')}
              onPress={onDismiss}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? (
            <Stack gap="md" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    paddingBottom: spacing.sm,
    borderRadius: radius.card,
  },
  wide: { maxWidth: 680 },
  header: { padding: spacing.sm, paddingLeft: spacing.xl },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  footer: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
