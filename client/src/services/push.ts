import type { Unsubscribe } from './subscription';

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushService {
  register(): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}
