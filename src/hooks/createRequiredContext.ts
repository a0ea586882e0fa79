import { createContext, useContext, type Context } from 'react';

/** Returns a context and a hook that throws when its provider is missing. */
export function createRequiredContext<T>(
  name: string
): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  function useRequiredContext(): T {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`${name} has no provider above this component`);
    }
    return value;
  }
  return [context, useRequiredContext];
}
