import { isAxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from "axios";

import { useSessionStore } from "~/lib/store/session";

const MAX_ENTRY_COUNT = 300;

interface Entry {
  etag: string;
  data: unknown;
}

const entries = new Map<string, Entry>();
// Pins the entry that a request revalidates, which may be evicted before the response arrives.
const revalidated = new WeakMap<InternalAxiosRequestConfig, Entry>();

useSessionStore.subscribe(({ user }) => !user && entries.clear());

function storeEntry(url: string, entry: Entry): void {
  entries.delete(url);
  entries.set(url, entry);
  const [oldestUrl = ""] = entries.keys();
  if (entries.size > MAX_ENTRY_COUNT) entries.delete(oldestUrl);
}

/** Sends If-None-Match with a repeated GET, and turns a 304 into the body held in memory. */
export function enableConditionalRequests({ interceptors }: AxiosInstance): void {
  interceptors.request.use((config) => {
    const entry = config.method === "get" && entries.get(config.url ?? "");
    if (entry) {
      config.headers["If-None-Match"] = entry.etag;
      revalidated.set(config, entry);
    }
    return config;
  });
  interceptors.response.use(
    (response) => {
      const { config, headers, data } = response;
      if (headers.etag && config.url) storeEntry(config.url, { etag: headers.etag, data });
      return response;
    },
    (error: unknown) => {
      const response = isAxiosError(error) ? error.response : undefined;
      const entry = response?.status === 304 && revalidated.get(response.config);
      if (!entry) throw error;
      return { ...response, status: 200, data: entry.data };
    },
  );
}
