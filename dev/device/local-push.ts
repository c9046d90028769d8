import type { PushMessage, PushService } from '@bendline/client/src/services/push';

const messageHandlers = new Set<(message: PushMessage) => void>();
let isRegistered = false;

export const localPushService: PushService = {
  async register() {
    isRegistered = true;
  },
  onMessage(handler) {
    messageHandlers.add(handler);
    return () => messageHandlers.delete(handler);
  },
};

export function sendPushMessage(message: PushMessage) {
  if (isRegistered) for (const handler of messageHandlers) handler(message);
}
