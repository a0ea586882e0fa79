import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, radius } from '../../App.styles';
import { ToastContext } from '../../hooks';

const TOAST_DURATION_MS = 5_000;
// Clears the tab bar and a screen's footer buttons.
const TOAST_BOTTOM_OFFSET = 136;

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; shownAtMs: number }>();
  const showToast = useCallback(
    (message: string) => setToast({ message, shownAtMs: Date.now() }),
    []
  );
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.shownAtMs}
          visible
          duration={TOAST_DURATION_MS}
          onDismiss={() => setToast(undefined)}
          pointerEvents="none"
          wrapperStyle={[
            styles.wrapper,
            { paddingBottom: insets.bottom + TOAST_BOTTOM_OFFSET },
          ]}
          style={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH },
  toast: { borderRadius: radius.control },
});
