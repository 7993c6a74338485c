import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { createElement } from 'react';

import { registerApp } from '@/registerApp';

import { DevMenu } from './menu/DevMenu';
import { createDevServices } from './services';

const API_PORT = 8000;

/** The API runs on the machine that serves the bundle. Only a phone has `hostUri`. */
function getMetroHostname(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  return hostUri ? new URL(`http://${hostUri}`).hostname : window.location.hostname;
}

const services = createDevServices();

registerApp(
  services,
  {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${getMetroHostname()}:${API_PORT}`,
    privacyPolicyUrl: 'https://example.com/privacy',
    supportEmail: 'support@example.com',
  },
  createElement(DevMenu, { services }),
);
