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
      getAllKeys: async () => [...cache.keys()],
      getItem: async (key) => cache.get(key),
      setItem: async (key, value) => void cache.set(key, value),
      removeItem: async (key) => void cache.delete(key),
    },
    fileStore: {
      importFile: async ({ id }, uri) => void files.set(id, uri),
      getUri: async ({ id }) => files.get(id) ?? null,
      getUploadSource: async ({ id }) => (files.has(id) ? { uri: files.get(id) } : null),
      // A file's content is its URI, unless a test stores a Buffer in `files`.
      getByteCount: async ({ id }) => files.get(id)?.length ?? null,
      readPart: async ({ id }, offset, length) =>
        new Uint8Array(files.get(id).subarray(offset, offset + length)).buffer,
      deleteFile: async ({ id }) => void files.delete(id),
    },
  };
}
