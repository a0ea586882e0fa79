import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState } from '../../../src/components/common';
import { useSession } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';

/** Explains a refusal that the rules and the callables enforce. */
export function AdministratorGate({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const t = useConsoleText();
  const { actor, signOut } = useSession();
  if (actor.role === 'networkAdmin') {
    return children;
  }
  return (
    <View role="main" style={styles.screen}>
      <EmptyState
        icon="shield-lock-outline"
        title={t('console:shared.administratorsOnly')}
        hint={t('console:shared.administratorsOnlyHint')}
      >
        <Button icon="logout" label={t('profile.signOut')} onPress={signOut} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
