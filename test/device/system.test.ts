import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createSystemServices } from '@/lib/device/native/system';

jest.mock('expo-application', () => ({
  nativeApplicationVersion: '1.2.0',
  nativeBuildVersion: '7',
}));
jest.mock('expo-device', () => ({ modelName: 'Model 9', osVersion: '18.1' }));

// jest-expo mocks NetInfo's native side only, so its reachability polling is the real one.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

const system = createSystemServices();

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected=%s is reported as %s', (isConnected, expectedState) => {
  const listener = jest.fn();
  system.network.subscribe(listener);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });

  expect(listener).toHaveBeenLastCalledWith(expectedState);
});

test('monitoring the network contacts no third party', async () => {
  const fetchMock = jest.fn();
  globalThis.fetch = fetchMock;

  createSystemServices().network.subscribe(() => {});
  await flushPromises();

  expect(fetchMock).not.toHaveBeenCalled();
});

test('the details describe the installed binary and the phone', () => {
  expect(system.details).toEqual({
    appVersion: '1.2.0',
    buildNumber: '7',
    osName: Platform.OS === 'ios' ? 'iOS' : 'Android',
    osVersion: '18.1',
    deviceModel: 'Model 9',
  });
});
