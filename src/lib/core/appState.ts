import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function monitorAppState(): void {
  focusManager.setEventListener((setFocused) => {
    // iOS reports `inactive` under a system prompt, while the app is still visible.
    setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
