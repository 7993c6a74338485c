import type { Schema } from '@/lib/api/types';

export type ServerFrame = Schema<'ServerFrame'>;

export const HEARTBEAT_INTERVAL_MS = 20_000;
export const RESPONSE_TIMEOUT_MS = 10_000;
const MIN_BACKOFF_MS = 1_000;
export const MAX_BACKOFF_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface RealtimeConnectionOptions {
  url: string;
  getToken: () => Promise<string>;
  onTokenRejected: (token: string) => void;
  onFrame: (frame: ServerFrame) => void;
  /** Called when an attempt to connect fails, and when an open socket is lost. */
  onFailure: () => void;
}

/** Keeps an authenticated WebSocket open, with heartbeats and reconnection, until `close`. */
export class RealtimeConnection {
  private socket: WebSocket | undefined;
  // The connection waits for one thing at a time: a response, the next heartbeat or a retry.
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isClosed = false;
  // Lets the server replay the events that were missed between two sockets.
  private checkpointId: string | undefined;

  constructor(private readonly options: RealtimeConnectionOptions) {
    this.connect();
  }

  close(): void {
    this.isClosed = true;
    this.disconnect();
  }

  private connect(): void {
    this.options.getToken().then(
      (token) => this.openSocket(token),
      () => this.reconnect(),
    );
  }

  private openSocket(token: string): void {
    if (this.isClosed) return;

    const socket = new WebSocket(this.options.url);
    const authFrame = { type: 'auth', token, checkpointId: this.checkpointId };
    socket.onopen = () => socket.send(JSON.stringify(authFrame));
    socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(data));
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) this.options.onTokenRejected(token);
      this.reconnect();
    };
    this.socket = socket;
    // An overloaded server would otherwise spend its time on attempts that were given up.
    this.setTimer(() => this.reconnect(), RESPONSE_TIMEOUT_MS + this.getBackoffMs());
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'ready' || frame.type === 'pong') {
      this.failureCount = 0;
      this.checkpointId = frame.checkpointId ?? this.checkpointId;
      this.setTimer(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    }
    this.options.onFrame(frame);
  }

  private sendHeartbeat(): void {
    // Renews an expiring token, so that a reconnection needs no request. The next one retries.
    this.options.getToken().catch(() => undefined);
    this.socket?.send(JSON.stringify({ type: 'ping' }));
    this.setTimer(() => this.reconnect(), RESPONSE_TIMEOUT_MS);
  }

  private reconnect(): void {
    if (this.isClosed) return;

    this.disconnect();
    this.options.onFailure();
    const backoffMs = this.getBackoffMs();
    this.failureCount += 1;
    // The jitter spreads out the clients that a server restart disconnected at once.
    this.setTimer(() => this.connect(), backoffMs * Math.random());
  }

  private getBackoffMs(): number {
    return Math.min(MIN_BACKOFF_MS * 2 ** this.failureCount, MAX_BACKOFF_MS);
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      // A half-open socket reports its closure late or never, so nothing waits for it.
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
