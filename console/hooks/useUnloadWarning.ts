import { useEffect } from 'react';

/** Makes the browser ask before the tab is closed or reloaded. */
export function useUnloadWarning(isActive: boolean): void {
  useEffect(() => {
    const subscription = new AbortController();
    if (isActive) {
      window.addEventListener(
        'beforeunload',
        (event) => event.preventDefault(),
        subscription
      );
    }
    return () => subscription.abort();
  }, [isActive]);
}
