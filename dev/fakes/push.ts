import { Platform } from 'react-native';

import type {
  ForegroundPushHandler,
  NotificationData,
  PushGateway,
  PushRegistration,
  Unsubscribe,
} from '@/lib/device';
import { addListener } from '@/lib/device/listeners';
import { NotificationDispatcher } from '@/lib/device/notificationDispatcher';

function generateToken(): string {
  return Array.from({ length: 64 }, () => Math.floor(Math.random() * 16).toString(16)).join('');
}

export class FakePushGateway implements PushGateway {
  /** Null until `register`, and again after `unregister`. */
  token: string | null = null;
  readonly dismissedConversationIds = new Set<string>();
  private readonly dispatcher = new NotificationDispatcher();
  private readonly tokenListeners = new Set<(registration: PushRegistration) => void>();

  async register(): Promise<PushRegistration> {
    this.token ??= generateToken();
    return Platform.OS === 'ios'
      ? { token: this.token, platform: 'ios', environment: 'sandbox' }
      : { token: this.token, platform: 'android', environment: 'production' };
  }

  async unregister(): Promise<void> {
    this.token = null;
  }

  async dismissConversations(conversationIds: readonly string[]): Promise<void> {
    conversationIds.forEach((id) => this.dismissedConversationIds.add(id));
  }

  onTokenChange(listener: (registration: PushRegistration) => void): Unsubscribe {
    return addListener(this.tokenListeners, listener);
  }

  onReceive(handler: ForegroundPushHandler): Unsubscribe {
    return this.dispatcher.onReceive(handler);
  }

  onOpen(listener: (data: NotificationData) => void): Unsubscribe {
    return this.dispatcher.onOpen(listener);
  }

  /** Delivers a push in the foreground. */
  emitReceive(data: NotificationData): { showBanner: boolean } {
    return this.dispatcher.dispatchReceive(data);
  }

  /** Taps a push or a reminder. Call it before rendering the app for a cold start. */
  emitOpen(data: NotificationData): void {
    this.dispatcher.dispatchOpen(data);
  }

  async rotateToken(): Promise<void> {
    this.token = null;
    const registration = await this.register();
    this.tokenListeners.forEach((listener) => listener(registration));
  }
}
