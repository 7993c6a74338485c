import { addListener, type Unsubscribe } from './listeners';
import type { ForegroundPushHandler, NotificationData } from './notifications';

/** Implements the listener rules of `PushGateway.onReceive` and `PushGateway.onOpen`. */
export class NotificationDispatcher {
  private readonly receiveHandlers = new Set<ForegroundPushHandler>();
  private readonly openListeners = new Set<(data: NotificationData) => void>();
  private bufferedTap: NotificationData | null = null;

  onReceive(handler: ForegroundPushHandler): Unsubscribe {
    return addListener(this.receiveHandlers, handler);
  }

  onOpen(listener: (data: NotificationData) => void): Unsubscribe {
    const unsubscribe = addListener(this.openListeners, listener);
    if (this.bufferedTap) this.dispatchOpen(this.bufferedTap);
    return unsubscribe;
  }

  dispatchReceive(data: NotificationData): { showBanner: boolean } {
    const decisions = [...this.receiveHandlers].map((handler) => handler(data));
    return { showBanner: decisions.every((decision) => decision.showBanner) };
  }

  dispatchOpen(data: NotificationData): void {
    this.bufferedTap = this.openListeners.size === 0 ? data : null;
    this.openListeners.forEach((listener) => listener(data));
  }
}
