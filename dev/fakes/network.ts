import type { NetworkMonitor, Unsubscribe } from '@/lib/device';
import { addListener } from '@/lib/device/listeners';

export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.isConnected);
    return addListener(this.listeners, listener);
  }

  /** Changes the reported state only. Requests that the app still makes reach the server. */
  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
