import Storage from "expo-sqlite/kv-store";

import type { KeyValueStorage } from "./types";

export const cacheStorage: KeyValueStorage = Storage;
