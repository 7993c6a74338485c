import type { StoreApi } from 'zustand';

declare global {
  var createdStores: Set<StoreApi<unknown>>;
}

// Module state outlives a rendered app, so test/support/app.tsx resets each store between launches.
globalThis.createdStores = new Set();

jest.mock('zustand/vanilla', () => ({
  createStore: (initializer: unknown) => {
    const store = jest.requireActual('zustand/vanilla').createStore(initializer);
    globalThis.createdStores.add(store);
    return store;
  },
}));
