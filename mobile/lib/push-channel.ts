import type { LiveEvent, Notice } from '@hr-approval/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

/** `id` is that of the notification in the history; a test notification has none. */
export type Push = Pick<Notice, 'title' | 'formId'> & { id?: string };
type PushHandler = (push: Push) => void;

/** How notifications reach the app. Each `on…` returns the function that stops listening. */
export interface PushChannel {
  /** The token for `PUT /push-token`. */
  register(): Promise<string>;
  onReceive(handler: PushHandler): () => void;
  onOpen(handler: PushHandler): () => void;
}

const deviceKey = 'push-device';

function subscribe(handlers: Set<PushHandler>, handler: PushHandler): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

/** Emits notifications on demand, with no vendor and no server. */
export class LocalPushChannel implements PushChannel {
  private readonly receivers = new Set<PushHandler>();
  private readonly openers = new Set<PushHandler>();

  async register(): Promise<string> {
    const token = (await AsyncStorage.getItem(deviceKey)) ?? randomUUID();
    await AsyncStorage.setItem(deviceKey, token);
    return token;
  }

  onReceive(handler: PushHandler): () => void {
    return subscribe(this.receivers, handler);
  }

  onOpen(handler: PushHandler): () => void {
    return subscribe(this.openers, handler);
  }

  emit(push: Push): void {
    for (const handler of this.receivers) handler(push);
  }

  /** The person tapped the notification. */
  open(push: Push): void {
    for (const handler of this.openers) handler(push);
  }
}

/** Also emits what the server's event stream brings while the app is open. */
export class LivePushChannel extends LocalPushChannel {
  hear(event: LiveEvent): void {
    if (event.type === 'notification') this.emit(event.notification);
  }
}

export const pushChannel = new LivePushChannel();
