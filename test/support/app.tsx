import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions } from '@react-navigation/native';
import { timeoutManager } from '@tanstack/react-query';
import { act, cleanup, configure, render, waitFor } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/App';
import { QUERY_CACHE_STORAGE_KEY, removePersistedQueryCache } from '@/lib/core/queryPersistence';
import { addListener } from '@/lib/device/listeners';
import { writeStoredSession } from '@/lib/features/auth/sessionStorage';
import { navigationRef } from '@/navigation/navigationRef';
import { useConnectionStore } from '@/stores/connectionStore';
import { useDeviceSettingsStore } from '@/stores/deviceSettingsStore';

import { createFakeServices, type FakeServices } from '../../dev/fakes';
import { createSession, type TestAccount } from './accounts';
import { TestNetwork } from './network';

type RouteParams = ReactNavigation.RootParamList;

interface LaunchOptions {
  /** Starts with a remembered session of this user, instead of on Welcome. */
  account?: TestAccount;
  services?: FakeServices;
  wrapper?: ComponentType<PropsWithChildren>;
}

const appStateListeners = new Set<(state: AppStateStatus) => void>();

// React Native loads these on first use. On a cold transform cache that takes seconds, which would
// otherwise count against the timeouts of a file's first test.
const LAZY_MODULES = [
  'ActivityIndicator',
  'Animated',
  'FlatList',
  'Image',
  'Modal',
  'Pressable',
  'RefreshControl',
  'ScrollView',
  'StatusBar',
  'Switch',
  'Text',
  'TextInput',
];
for (const name of LAZY_MODULES) void jest.requireActual('react-native')[name];

configure({ asyncUtilTimeout: 20_000 });

// The cache's garbage collection timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) =>
    (setTimeout(callback, delay) as unknown as NodeJS.Timeout).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay) as unknown as NodeJS.Timeout,
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  // Responses and socket frames arrive at any time, so no act() scope can enclose their updates.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => ({
    remove: addListener(appStateListeners, listener),
  }));
});

/** Installs the whole app on a new simulated phone, and resolves once the splash screen hides. */
export async function launchApp(options: LaunchOptions = {}): Promise<TestApp> {
  const { account, services = createFakeServices(), wrapper } = options;
  await terminateApp();
  await AsyncStorage.clear();
  await resetStores();

  if (account) {
    await writeStoredSession(services.secureStorage, await createSession(account));
    useDeviceSettingsStore.setState({ lastUserId: account.id });
  }

  runningApp = new TestApp(services, wrapper);
  await runningApp.start();
  return runningApp;
}

let runningApp: TestApp | undefined;

async function terminateApp(): Promise<void> {
  await cleanup();
  runningApp?.network.abandonRequests();
}

afterEach(terminateApp);

export class TestApp {
  readonly network = new TestNetwork();

  constructor(
    readonly services: FakeServices,
    private readonly wrapper: LaunchOptions['wrapper'],
  ) {}

  async start(): Promise<void> {
    this.services.system.isSplashScreenVisible = true;
    await render(<App services={this.services} />, { wrapper: this.wrapper });
    await waitFor(() => expect(this.services.system.isSplashScreenVisible).toBe(false));
  }

  /** Ends the app's process. Storage and the fake services keep their state. */
  async close(): Promise<void> {
    await terminateApp();
    await resetStores();
  }

  async relaunch(): Promise<void> {
    await this.close();
    await this.start();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.network.isConnected = isOnline;
    await act(() => this.services.network.setConnected(isOnline));
  }

  async setAppState(state: AppStateStatus): Promise<void> {
    AppState.currentState = state;
    await act(() => appStateListeners.forEach((listener) => listener(state)));
  }

  async navigate<Name extends keyof RouteParams>(name: Name, params?: RouteParams[Name]) {
    await act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
  }

  async goBack(): Promise<void> {
    await act(() => navigationRef.goBack());
  }

  getCurrentRoute() {
    return navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  }

  async waitForRoute(name: string): Promise<void> {
    await waitFor(() => expect(this.getCurrentRoute()?.name).toBe(name));
  }

  /** Resolves once the socket is subscribed and the refetch that follows has finished. */
  async waitForSync(): Promise<void> {
    await waitFor(() => expect(useConnectionStore.getState().status).toBe('connected'));
    await this.waitForRequests();
  }

  /** Resolves once every response is rendered, also those of requests that depend on another. */
  async waitForRequests(): Promise<void> {
    do {
      await waitFor(() => expect(this.network.pendingRequestCount).toBe(0), { interval: 10 });
      // React Query notifies its observers from a timer.
      await act(() => new Promise((resolve) => setTimeout(resolve)));
    } while (this.network.pendingRequestCount > 0);
  }

  /** The query cache is written at most once a second. */
  async waitForPersistedText(text: string): Promise<void> {
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY)).toContain(text),
    );
  }
}

/** Returns every store to its state at launch: initial, then hydrated from storage. */
async function resetStores(): Promise<void> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const store of createdStores) await store.setState(store.getInitialState(), true);
  // This cancels a throttled write, which would not have outlived the process.
  await removePersistedQueryCache();

  // Both steps have changed the stored entries.
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries as [string, string][]);
  for (const store of createdStores) {
    await (store as Partial<Pick<typeof useDeviceSettingsStore, 'persist'>>).persist?.rehydrate();
  }
}
