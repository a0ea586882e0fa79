import { useCallback, useEffect, useState } from 'react';
import { readJson, writeJson } from '../services/jsonStore';
import { useServices, useSession } from './contexts';

export interface StoredValue<T> {
  /** What was stored at mount: undefined while loading, null for nothing. */
  initialValue: T | null | undefined;
  /** Null removes the value. */
  storeValue(value: T | null): Promise<void>;
}

export function useStoredValue<T>(key: string): StoredValue<T> {
  const { storage, crashReporter } = useServices();
  const [initialValue, setInitialValue] = useState<T | null>();

  useEffect(() => {
    readJson<T>(storage, key).then(setInitialValue, (error) => {
      crashReporter?.reportError(error);
      setInitialValue(null);
    });
  }, [crashReporter, key, storage]);

  const storeValue = useCallback(
    (value: T | null) =>
      value === null ? storage.removeItem(key) : writeJson(storage, key, value),
    [key, storage]
  );
  return { initialValue, storeValue };
}

/** A value that outlives the session and that only the same member gets back. */
export function useMemberValue<T>(name: string): StoredValue<T> {
  return useStoredValue(`${name}.${useSession().actor.userId}`);
}
