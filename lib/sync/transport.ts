import { isAxiosError } from "axios";

import { parseFailure, UnexpectedResponseError } from "~/lib/api/errors";
import {
  createMedia,
  createSubmission,
  startUpload,
  uploadMediaPart,
  type SubmissionInput,
} from "~/lib/api/generated";
import { client } from "~/lib/api/generated/client.gen";
import type { FileStore, LocalFile } from "~/lib/device/types";

import type { OutboxItem, SubmissionItem } from "./items";
import { TokenUnavailableError } from "./retry-policy";
import { runWithStallTimeout, type RequestControls } from "./stall-timeout";

/** Fixed by the server's storage layout. */
const PART_BYTES = 1024 * 1024;

export interface FileOptions {
  signal?: AbortSignal;
  /** `receivedBytes` is the server's count; `addedBytes` is 0 when it was only read. */
  onProgress?: (progress: { receivedBytes: number; addedBytes: number }) => void;
}

/** Each method resolves only when the server has confirmed the id. */
export interface Transport {
  /** 0 for a file that is not on this device. */
  measureFile(file: LocalFile): Promise<number>;
  sendFile(file: LocalFile, options?: FileOptions): Promise<void>;
  sendRecord(item: OutboxItem, signal?: AbortSignal): Promise<void>;
}

function buildSubmissionBody(item: SubmissionItem): SubmissionInput {
  const { id, revision, templateId, templateVersion, siteId, answers, actions, startedAt } = item;
  return {
    ...{ id, revision, templateId, templateVersion, siteId, answers, actions, startedAt },
    submittedAt: item.submittedAt ?? item.updatedAt,
    sentAt: new Date().toISOString(),
  };
}

/** `getToken` must return the token of the items' owner, or reject. */
export function createTransport(fileStore: FileStore, getToken: () => Promise<string>): Transport {
  function resolveToken(): Promise<string> {
    return getToken().catch((error: unknown) => {
      throw isAxiosError(error) ? error : new TokenUnavailableError(String(error));
    });
  }

  async function requestReceipt<Receipt extends { id?: string }>(
    expectedId: string,
    signal: AbortSignal | undefined,
    sendRequest: (
      options: RequestControls & { auth: typeof resolveToken },
    ) => Promise<{ data: Receipt }>,
  ): Promise<Receipt> {
    const { data } = await runWithStallTimeout(
      (controls) => sendRequest({ ...controls, auth: resolveToken }),
      signal,
    );
    if (data.id !== expectedId) {
      throw new UnexpectedResponseError(`the response does not confirm id=${expectedId}`);
    }
    return data;
  }

  async function sendWholeFile(file: LocalFile, signal?: AbortSignal): Promise<void> {
    const source = (await fileStore.getUploadSource(file)) as Blob;
    const formData = new FormData();
    formData.append("id", file.id);
    formData.append("kind", file.kind);
    formData.append("file", source);
    await requestReceipt(file.id, signal, (options) =>
      createMedia({
        ...options,
        body: { ...file, file: source },
        // The generated serialiser would turn React Native's file descriptor into JSON.
        bodySerializer: () => formData,
        headers: { "Content-Type": "multipart/form-data" },
      }),
    );
  }

  async function sendParts(
    file: LocalFile,
    byteCount: number,
    { signal, onProgress }: FileOptions,
  ): Promise<void> {
    const { id, kind } = file;
    let status = await requestReceipt(id, signal, (options) =>
      startUpload({ ...options, body: { id, kind, bytes: byteCount } }),
    );
    onProgress?.({ receivedBytes: status.receivedBytes, addedBytes: 0 });
    while (!status.uploaded) {
      const offset = status.receivedBytes;
      const part = await fileStore.readPart(file, offset, Math.min(PART_BYTES, byteCount - offset));
      status = await requestReceipt(id, signal, (options) =>
        // React Native cannot build a Blob from bytes, and axios sends either type unchanged.
        uploadMediaPart({
          ...options,
          path: { id },
          query: { offset },
          body: part as unknown as Blob,
        }),
      ).catch((error: unknown) => {
        // Not a refusal: the server has deleted an expired upload, and the next attempt restarts it.
        const isExpired = [404, 409].includes(parseFailure(error).status ?? 0);
        throw isExpired ? new Error(`the upload with id=${id} ended at offset=${offset}`) : error;
      });
      const addedBytes = status.receivedBytes - offset;
      if (!(addedBytes > 0))
        throw new Error(`the upload with id=${id} is stuck at offset=${offset}`);
      onProgress?.({ receivedBytes: status.receivedBytes, addedBytes });
    }
  }

  return {
    measureFile: async (file) => (await fileStore.getByteCount(file)) ?? 0,

    async sendFile(file, options = {}) {
      const byteCount = await fileStore.getByteCount(file);
      // The server then names the field whose file is missing.
      if (byteCount === null) return;
      if (byteCount > PART_BYTES) return sendParts(file, byteCount, options);
      await sendWholeFile(file, options.signal);
      options.onProgress?.({ receivedBytes: byteCount, addedBytes: byteCount });
    },

    async sendRecord(item, signal) {
      await requestReceipt<{ id?: string }>(item.id, signal, (options) =>
        item.type === "submission"
          ? createSubmission({ ...options, body: buildSubmissionBody(item) })
          : client.post<{ 200: { id?: string } }, unknown, true>({
              ...options,
              security: [{ scheme: "bearer", type: "http" }],
              url: item.url,
              body: item.body,
            }),
      );
    },
  };
}
