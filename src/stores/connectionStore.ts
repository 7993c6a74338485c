import { create } from 'zustand';

/**
 * The state of the realtime socket. It is `pending` until the first attempt after launch, or after
 * a period offline or in the background, succeeds or fails.
 */
type ConnectionStatus = 'pending' | 'connected' | 'reconnecting';

interface ConnectionState {
  status: ConnectionStatus;
  /** Whether the API answered the latest HTTP request. */
  isServerReachable: boolean;
  /** The wait before fetching a change that concerns every user. It grows with the open apps. */
  broadcastDelayMs: number;
}

export const useConnectionStore = create<ConnectionState>()(() => ({
  status: 'pending',
  isServerReachable: true,
  broadcastDelayMs: 0,
}));
