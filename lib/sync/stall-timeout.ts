import { AxiosError, CanceledError, type AxiosProgressEvent } from "axios";

const STALL_TIMEOUT_MS = 45_000;

export interface RequestControls {
  signal: AbortSignal;
  timeout: 0;
  onUploadProgress: (event: AxiosProgressEvent) => void;
}

/**
 * Aborts a request that makes no progress for STALL_TIMEOUT_MS, or when `signal` aborts.
 * A limit on the total time would never let a part through a slow connection.
 */
export function runWithStallTimeout<Result>(
  sendRequest: (controls: RequestControls) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  if (signal?.aborted) return Promise.reject(new CanceledError());
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isSettled = false;

    function releaseResources(): void {
      isSettled = true;
      clearTimeout(timer);
      signal?.removeEventListener("abort", cancelRequest);
    }

    function abortRequest(error: Error): void {
      releaseResources();
      reject(error);
      controller.abort();
    }

    function cancelRequest(): void {
      abortRequest(new CanceledError());
    }

    function restartTimer(): void {
      clearTimeout(timer);
      if (isSettled) return;
      timer = setTimeout(() => {
        abortRequest(
          new AxiosError(`no progress for ${STALL_TIMEOUT_MS} ms`, AxiosError.ETIMEDOUT),
        );
      }, STALL_TIMEOUT_MS);
    }

    signal?.addEventListener("abort", cancelRequest);
    restartTimer();
    sendRequest({ signal: controller.signal, timeout: 0, onUploadProgress: restartTimer })
      .finally(releaseResources)
      .then(resolve, reject);
  });
}
