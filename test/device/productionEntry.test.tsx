import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { API_URL } from '../support/accounts';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

test('the production entry launches to Welcome on the native services', async () => {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  const registerSpy = jest.spyOn(AppRegistry, 'registerComponent').mockReturnValue('main');
  jest.requireActual('../../index');
  const RootComponent = registerSpy.mock.lastCall![1]();

  await render(<RootComponent />);

  expect(await screen.findByText('Sign In', {}, { timeout: 20_000 })).toBeOnTheScreen();
});
