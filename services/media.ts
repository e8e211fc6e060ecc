import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";

import type { MediaKind } from "~/lib/api/generated";
import type { LocalFile } from "~/lib/device/types";
import { getActiveNumberLocale } from "~/lib/i18n";
import { useSessionStore } from "~/lib/store/session";
import { useDeviceServices } from "~/providers/device";

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** An authenticated source for the API path of an image or video; null until there is a token. */
export function useApiSource(path: string): MediaSource | null {
  const { apiUrl } = useDeviceServices();
  const token = useSessionStore((state) => state.token);
  const locale = getActiveNumberLocale();
  return useMemo(() => {
    const headers = { Authorization: `Bearer ${token}`, "Accept-Language": locale };
    return token ? { uri: apiUrl + path, headers } : null;
  }, [apiUrl, locale, path, token]);
}

/** The file on this device if there is one, and otherwise the server's copy at `remotePath`. */
export function useMediaSource(
  file: LocalFile,
  remotePath = `/media/${file.id}`,
): MediaSource | null {
  const { fileStore } = useDeviceServices();
  const remoteSource = useApiSource(remotePath);
  const { data: localSource, isPending } = useQuery({
    queryKey: ["localFile", file],
    queryFn: () => fileStore.getUri(file).then((uri) => (uri ? { uri } : null)),
    gcTime: 0,
    meta: { isTransient: true },
  });
  return isPending ? null : (localSource ?? remoteSource);
}

/** Returns a function that moves a temporary file into durable storage under a new id. */
export function useImportFile(): (kind: MediaKind, sourceUri: string) => Promise<LocalFile> {
  const { fileStore } = useDeviceServices();
  return async (kind, sourceUri) => {
    const file = { id: randomUUID(), kind };
    await fileStore.importFile(file, sourceUri);
    return file;
  };
}
