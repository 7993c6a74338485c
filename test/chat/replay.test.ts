import { configure, waitFor } from '@testing-library/react-native';

import { API_URL, directAnonymousApi, type TestAccount } from '../support/accounts';
import { createTestConversation } from '../support/chat';
import { TestNetwork } from '../support/network';
import { renderChatHooks } from './chatHooks';

const RECONNECTION_COUNT = 100;
const sendFrame = WebSocket.prototype.send;

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
afterEach(() => jest.restoreAllMocks());

async function simulateMassReconnection({ email, password }: TestAccount, checkpointId: string) {
  const tokens = await directAnonymousApi.post('/auth/login', { body: { email, password } });
  const authFrame = JSON.stringify({ type: 'auth', token: tokens.accessToken, checkpointId });
  const closings = Array.from({ length: RECONNECTION_COUNT }, () => {
    const socket = new WebSocket(`${API_URL.replace('http', 'ws')}/ws`);
    socket.onopen = () => sendFrame.call(socket, authFrame);
    socket.onmessage = ({ data }) => JSON.parse(data).type === 'ready' && socket.close();
    return new Promise((resolve) => (socket.onclose = resolve));
  });
  await Promise.all(closings);
}

test('in a mass reconnection, a missed message shows without a refetch', async () => {
  const network = new TestNetwork();
  const chat = await createTestConversation();
  const sendSpy = jest.spyOn(WebSocket.prototype, 'send');
  const { result } = await renderChatHooks(chat);
  await waitFor(() => expect(result.current).toMatchObject({ isConnected: true, messages: [] }));
  await waitFor(() => expect(network.pendingRequestCount).toBe(0));
  network.holdRequests(/^GET/);

  // The app's next auth frame is held until the server is busy.
  sendSpy.mockImplementation(() => undefined);
  sendSpy.mock.contexts.at(-1).close();
  await waitFor(() => expect(sendSpy).toHaveBeenCalledTimes(2));
  const authFrame = sendSpy.mock.lastCall![0] as string;
  await chat.sendMessage(chat.recruiter, 'Missed');
  await simulateMassReconnection(chat.recruiter, JSON.parse(authFrame).checkpointId);
  sendFrame.call(sendSpy.mock.contexts.at(-1), authFrame);

  await waitFor(() => expect(result.current.messages).toMatchObject([{ text: 'Missed' }]));
});
