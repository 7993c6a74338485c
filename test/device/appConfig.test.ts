const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
} as const;

function loadConfig(environment: NodeJS.ProcessEnv) {
  jest.replaceProperty(process, 'env', environment);
  jest.resetModules();
  return jest.requireActual('../../app.config').default();
}

afterEach(() => jest.restoreAllMocks());

test.each(['http://api.example.com', '', undefined])('a release refuses the API URL %p', (url) => {
  expect(() => loadConfig({ ...RELEASE_ENVIRONMENT, EXPO_PUBLIC_API_URL: url })).toThrow(
    'EXPO_PUBLIC_API_URL',
  );
});

test('a release takes its build number from the environment', () => {
  expect(loadConfig({ ...RELEASE_ENVIRONMENT, APP_BUILD_NUMBER: '12' })).toMatchObject({
    ios: { buildNumber: '12' },
    android: { versionCode: 12 },
  });
});

test('a development build needs no settings and may use the local network', () => {
  const { ios } = loadConfig({ NODE_ENV: 'development' });

  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});
