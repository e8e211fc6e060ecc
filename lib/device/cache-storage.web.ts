import { createStore, del, get, set } from "idb-keyval";

import type { KeyValueStorage } from "./types";

const store = createStore("crewmark-cache", "entries");

export const cacheStorage: KeyValueStorage = {
  getItem: (key) => get<string>(key, store),
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
};
