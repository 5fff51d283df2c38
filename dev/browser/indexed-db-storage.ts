import { createStore, del, get, keys, set } from 'idb-keyval';

import type { ItemStorage } from '../fakes/item-storage';

export function createIndexedDbStorage<Value>(databaseName: string): ItemStorage<Value> {
  const store = createStore(databaseName, 'items');
  return {
    getItem: async (key) => (await get<Value>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
  };
}
