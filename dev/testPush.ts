import type { PushMessage, PushService } from '../src/types/services';

const MESSAGE_DELAY_MS = 2_000;

/** Emits one test message shortly after each registration. */
export function createTestPush(): PushService {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    async register() {
      const message = { title: 'Guinzé', body: 'Notification de test' };
      setTimeout(
        () => handlers.forEach((handler) => handler(message)),
        MESSAGE_DELAY_MS
      );
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
