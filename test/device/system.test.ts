import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter, NativeModules, Platform, Share } from 'react-native';

import { createSystemServices } from '@/lib/device/native/system';

jest.mock('expo-application', () => ({
  nativeApplicationVersion: '1.2.0',
  nativeBuildVersion: '7',
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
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

test('a link that no app handles rejects', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No activity found'));

  await expect(system.links.openUrl('webcal://example.com')).rejects.toThrow('No activity found');
});

test('copied text reaches the clipboard', async () => {
  await system.copyText('Build 7');

  expect(setStringAsync).toHaveBeenCalledWith('Build 7');
});

test('shared text reaches the share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await system.shareText('Build 7');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Build 7' });
});
