import { UnexpectedResponseError } from "~/lib/api/errors";
import { createMedia, createSubmission } from "~/lib/api/generated";
import { client } from "~/lib/api/generated/client.gen";
import type { FileStore, LocalFile } from "~/lib/device/types";

import type { OutboxItem } from "./items";

const MEDIA_TIMEOUT_MS = 120_000;

/** Each method resolves only when the server has confirmed the id. */
export interface Transport {
  sendFile(file: LocalFile): Promise<void>;
  sendRecord(item: OutboxItem): Promise<void>;
}

function confirmId(receipt: { id?: string }, expectedId: string): void {
  if (receipt.id !== expectedId) {
    throw new UnexpectedResponseError(`the response does not confirm id=${expectedId}`);
  }
}

/** `auth` must return the token of the items' owner, or reject. */
export function createTransport(fileStore: FileStore, auth: () => Promise<string>): Transport {
  return {
    async sendFile(file) {
      const source = await fileStore.getUploadSource(file);
      // The server then names the field whose file is missing.
      if (!source) return;
      const formData = new FormData();
      formData.append("id", file.id);
      formData.append("kind", file.kind);
      formData.append("file", source as Blob);
      const { data } = await createMedia({
        auth,
        body: { ...file, file: source as Blob },
        // The generated serialiser would turn React Native's file descriptor into JSON.
        bodySerializer: () => formData,
        headers: { "Content-Type": "multipart/form-data" },
        timeout: MEDIA_TIMEOUT_MS,
      });
      confirmId(data, file.id);
    },

    async sendRecord(item) {
      if (item.type === "request") {
        const { data } = await client.post<{ id?: string }, unknown, true>({
          auth,
          security: [{ scheme: "bearer", type: "http" }],
          url: item.url,
          body: item.body,
        });
        return confirmId(data as { id?: string }, item.id);
      }
      const { id, revision, templateId, templateVersion, siteId, answers, startedAt } = item;
      const { data } = await createSubmission({
        auth,
        body: {
          ...{ id, revision, templateId, templateVersion, siteId, answers, startedAt },
          submittedAt: item.submittedAt ?? item.updatedAt,
          sentAt: new Date().toISOString(),
        },
      });
      confirmId(data, id);
    },
  };
}
