import { createStore, del, get, keys, set } from "idb-keyval";

import type { KeyValueStorage } from "./types";

const store = createStore("crewmark-cache", "entries");

export const cacheStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(store),
  getItem: (key) => get<string>(key, store),
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
};
