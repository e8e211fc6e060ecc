import { API_URL } from "./fake-api";

/** In-memory `DeviceServices`, which outlive a simulated restart of the app. */
export function createFakeDevice() {
  const secrets = new Map();
  const files = new Map();
  const cache = new Map();
  return {
    apiUrl: API_URL,
    files,
    cache,
    tokenStorage: {
      readToken: async () => secrets.get("token") ?? null,
      writeToken: async (token) => void secrets.set("token", token),
      deleteToken: async () => void secrets.delete("token"),
    },
    cacheStorage: {
      getItem: async (key) => cache.get(key),
      setItem: async (key, value) => void cache.set(key, value),
      removeItem: async (key) => void cache.delete(key),
    },
    fileStore: {
      importFile: async ({ id }, uri) => void files.set(id, uri),
      getUri: async ({ id }) => files.get(id) ?? null,
      getUploadSource: async ({ id }) => (files.has(id) ? { uri: files.get(id) } : null),
      deleteFile: async ({ id }) => void files.delete(id),
    },
  };
}
