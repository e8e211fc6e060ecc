import { useCallback, useEffect, useState } from "react";

import { getMediaInfo } from "~/lib/api/generated";
import type { OpenedFile, RemoteFile } from "~/lib/device/document-files";
import { documentStore } from "~/lib/device/document-store";
import { useCurrentUser } from "~/providers/account";
import { useDeviceServices } from "~/providers/device";

const IDLE_TIMEOUT_MS = 30_000;

interface DownloadRequest {
  mediaId: string;
  signal: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Returns a function that runs `download` on a media file, and aborts it when it stalls. */
export function useMediaDownload(): <Result>(
  request: DownloadRequest,
  download: (remote: RemoteFile) => Promise<Result>,
) => Promise<Result> {
  const { apiUrl, session } = useDeviceServices();
  const userId = useCurrentUser().id;
  return useCallback(
    async ({ mediaId, signal, onProgress }, download) => {
      // This request reports a 401 or 404, which a native download does not expose.
      await getMediaInfo({ path: { id: mediaId }, signal });
      const token = await session.getToken(userId);
      const controller = new AbortController();
      const abortDownload = (): void => controller.abort();
      let idleTimer = setTimeout(abortDownload, signal.aborted ? 0 : IDLE_TIMEOUT_MS);
      signal.addEventListener("abort", abortDownload);
      try {
        return await download({
          url: `${apiUrl}/media/${mediaId}`,
          headers: { Authorization: `Bearer ${token}` },
          signal: controller.signal,
          onProgress(fraction) {
            clearTimeout(idleTimer);
            idleTimer = setTimeout(abortDownload, IDLE_TIMEOUT_MS);
            onProgress?.(fraction);
          },
        });
      } finally {
        clearTimeout(idleTimer);
        signal.removeEventListener("abort", abortDownload);
      }
    },
    [apiUrl, session, userId],
  );
}

interface OpenedFileState {
  file?: OpenedFile;
  error?: unknown;
  downloadedFraction?: number;
}

/** Opens an unsent file, an offline copy or the server's file, in that order of preference. */
export function useOpenedFile(mediaId: string): OpenedFileState {
  const { fileStore } = useDeviceServices();
  const userId = useCurrentUser().id;
  const downloadMedia = useMediaDownload();
  const [state, setState] = useState<OpenedFileState>({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    function updateState(next: OpenedFileState): void {
      if (!signal.aborted) setState(next);
    }

    async function openFile(): Promise<OpenedFile> {
      const unsentUri = await fileStore.getUri({ id: mediaId, kind: "document" });
      if (unsentUri) return documentStore.openLocalFile(unsentUri);
      const copy = await documentStore.openCopy(userId, mediaId);
      if (copy) return copy;
      const onProgress = (downloadedFraction: number): void =>
        setState((previous) => ({ ...previous, downloadedFraction }));
      return downloadMedia({ mediaId, signal, onProgress }, (remote) =>
        documentStore.openRemoteFile(userId, remote),
      );
    }

    const opening = openFile();
    opening.then(
      (file) => updateState({ file }),
      (error: unknown) => updateState({ error }),
    );
    return () => {
      controller.abort();
      opening.then((file) => file.close()).catch(() => undefined);
    };
  }, [downloadMedia, fileStore, mediaId, userId]);

  return state;
}
