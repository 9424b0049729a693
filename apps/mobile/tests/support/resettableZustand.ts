import { create as createStore } from 'zustand/react';

const stores = [];

/** zustand's own `create`, remembering each store so that a test can empty memory as a restart does. */
export function create(initializer) {
  const store = createStore(initializer);
  stores.push(store);
  return store;
}

export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
