import { useMutation } from "@tanstack/react-query";
import { fetch } from "expo/fetch";

import { HttpError, UnexpectedResponseError } from "~/lib/api/errors";
import { saveFile } from "~/lib/device/save-file";
import { getActiveNumberLocale } from "~/lib/i18n";
import { useSessionStore } from "~/lib/store/session";
import { useCurrentUser } from "~/providers/account";
import { useDeviceServices } from "~/providers/device";

const UNSAFE_FILE_NAME_PATTERN = /[\\/:*?"<>|%#]/g;

export interface Download {
  /** An API path with its query string. */
  path: string;
  /** With a body, the request is a POST. */
  body?: unknown;
  fileName: string;
  onProgress?: (receivedBytes: number, headers: Pick<Headers, "get">) => void;
}

function throwInterrupted(cause: unknown): never {
  throw new UnexpectedResponseError("the download was interrupted", { cause });
}

/**
 * Streams a file from the API, then shares it on a phone or downloads it in a browser.
 * Uses expo/fetch, because axios would hold the whole response in a phone's memory.
 */
export function useDownload() {
  const { apiUrl, session } = useDeviceServices();
  const userId = useCurrentUser().id;

  async function downloadFile({ path, body, fileName, onProgress }: Download): Promise<void> {
    const token = await session.getToken(userId);
    const response = await fetch(apiUrl + path, {
      method: body ? "POST" : "GET",
      credentials: "omit",
      headers: {
        Authorization: `Bearer ${token}`,
        "Accept-Language": getActiveNumberLocale(),
        "Content-Type": "application/json",
      },
      body: body ? JSON.stringify(body) : undefined,
    }).catch(throwInterrupted);
    if (response.status === 401) await session.expireToken(token);
    if (!response.ok) throw new HttpError(response.status, await response.json().catch(() => null));
    const mimeType = response.headers.get("Content-Type")?.split(";")[0] ?? "";
    if (!response.body || mimeType === "text/html") throwInterrupted(mimeType);
    const reader = response.body.getReader();

    async function* readChunks(): AsyncGenerator<Uint8Array<ArrayBuffer>> {
      for (let receivedBytes = 0; ;) {
        const { done, value } = await reader.read().catch(throwInterrupted);
        // The file must not be offered to whoever uses the device next.
        if (useSessionStore.getState().user?.id !== userId) throwInterrupted(await reader.cancel());
        if (done) return;
        receivedBytes += value.length;
        onProgress?.(receivedBytes, response.headers);
        yield value;
      }
    }
    await saveFile(fileName.replace(UNSAFE_FILE_NAME_PATTERN, "-"), mimeType, readChunks());
  }

  return useMutation({ mutationFn: downloadFile });
}
