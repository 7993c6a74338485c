import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { NetworkMonitor } from '@/lib/device';

export function monitorNetwork(network: NetworkMonitor): void {
  onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
