import { useEffect } from 'react';
import { useAppServices } from './contexts';

/** Shows what the push service delivers, for as long as a member is signed in. */
export function usePushMessages(): void {
  const { push, notifier, crashReporter } = useAppServices();
  useEffect(() => {
    if (push === undefined) {
      return undefined;
    }
    const reportError = (error: unknown): void =>
      crashReporter?.reportError(error);
    notifier
      .requestPermission()
      .then((isGranted) => (isGranted ? push.register() : undefined))
      .catch(reportError);
    return push.onMessage((message) =>
      notifier.showNotification(message).catch(reportError)
    );
  }, [crashReporter, notifier, push]);
}
