import type { KeyValueStore } from '../../src/types/services';

export function createWebStore(
  storage: Storage,
  namespace: string
): KeyValueStore {
  return {
    getItem: async (key) => storage.getItem(`${namespace}.${key}`),
    setItem: async (key, value) =>
      storage.setItem(`${namespace}.${key}`, value),
    removeItem: async (key) => storage.removeItem(`${namespace}.${key}`),
  };
}
