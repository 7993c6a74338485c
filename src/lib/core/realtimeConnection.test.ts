import {
  HEARTBEAT_INTERVAL_MS,
  MAX_BACKOFF_MS,
  RealtimeConnection,
  RESPONSE_TIMEOUT_MS,
} from './realtimeConnection';

let sockets: FakeSocket[];

class FakeSocket {
  sentFrames: unknown[] = [];
  isClosed = false;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor() {
    sockets.push(this);
  }

  send(data: string) {
    this.sentFrames.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  receiveFrame(type: string, fields = {}) {
    this.onmessage?.({ data: JSON.stringify({ type, ...fields }) });
  }
}

const getLastSocket = () => sockets.at(-1)!;

async function openConnection(getToken = async () => 'token') {
  const callbacks = { onTokenRejected: jest.fn(), onFrame: jest.fn(), onFailure: jest.fn() };
  const connection = new RealtimeConnection({ url: 'ws://localhost/ws', getToken, ...callbacks });
  await jest.advanceTimersByTimeAsync(0);
  return { connection, ...callbacks };
}

async function measureReconnectDelay() {
  const startTime = Date.now();
  getLastSocket().onclose?.({ code: 1006 });
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - startTime;
}

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the first frame carries the access token', async () => {
  await openConnection();

  getLastSocket().onopen?.();

  expect(getLastSocket().sentFrames).toEqual([{ type: 'auth', token: 'token' }]);
});

test('the next socket presents the last checkpoint that was not null', async () => {
  await openConnection();
  getLastSocket().receiveFrame('ready', { checkpointId: 'first' });
  getLastSocket().receiveFrame('pong', { checkpointId: 'second' });
  getLastSocket().receiveFrame('pong', { checkpointId: null });

  await measureReconnectDelay();
  getLastSocket().onopen?.();

  expect(getLastSocket().sentFrames).toMatchObject([{ checkpointId: 'second' }]);
});

test('a socket that answers heartbeats stays open', async () => {
  await openConnection();
  getLastSocket().receiveFrame('ready');

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
  getLastSocket().receiveFrame('pong');
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(sockets).toMatchObject([
    { isClosed: false, sentFrames: [{ type: 'ping' }, { type: 'ping' }] },
  ]);
});

test('a half-open socket is replaced after an unanswered heartbeat', async () => {
  await openConnection();
  getLastSocket().receiveFrame('ready');

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 1000);

  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('a socket that never becomes ready is replaced', async () => {
  await openConnection();

  await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS + 2000);

  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('the wait for ready grows with the backoff', async () => {
  await openConnection();
  for (let attempt = 0; attempt < 3; attempt++) await measureReconnectDelay();
  const startTime = Date.now();

  await jest.advanceTimersToNextTimerAsync();

  expect(Date.now() - startTime).toBe(RESPONSE_TIMEOUT_MS + 8000);
});

test('a heartbeat renews the access token', async () => {
  const getToken = jest.fn().mockResolvedValue('token');
  await openConnection(getToken);
  getLastSocket().receiveFrame('ready');

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(getToken).toHaveBeenCalledTimes(2);
});

test('the reconnect delay doubles up to its maximum', async () => {
  await openConnection();

  const delays = [];
  for (let attempt = 0; attempt < 7; attempt++) delays.push(await measureReconnectDelay());

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('a successful connection resets the reconnect delay', async () => {
  await openConnection();
  const firstDelay = await measureReconnectDelay();

  getLastSocket().receiveFrame('ready');

  expect(await measureReconnectDelay()).toBe(firstDelay);
});

test('close code 4401 reports the token as rejected', async () => {
  const { onTokenRejected } = await openConnection();

  getLastSocket().onclose?.({ code: 4401 });

  expect(onTokenRejected).toHaveBeenCalledWith('token');
});

test('a failed token refresh is retried', async () => {
  await openConnection(
    jest.fn().mockRejectedValueOnce(new Error('timeout')).mockResolvedValue('token'),
  );

  await jest.advanceTimersByTimeAsync(1000);

  expect(sockets).toHaveLength(1);
});

test('no socket opens after close', async () => {
  const token = Promise.withResolvers<string>();
  const { connection } = await openConnection(() => token.promise);

  connection.close();
  token.resolve('token');
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(sockets).toEqual([]);
});
