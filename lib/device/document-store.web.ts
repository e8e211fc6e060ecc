import { createStore, del, delMany, get, keys, set } from "idb-keyval";

import { UnexpectedResponseError } from "~/lib/api/errors";

import {
  detectDocumentMime,
  HEADER_BYTE_COUNT,
  type DocumentStore,
  type OpenedFile,
  type RemoteFile,
} from "./document-files";

type CopyKey = [userId: string, mediaId: string];

const store = createStore("crewmark-documents", "files");

async function readMime(blob: Blob): Promise<OpenedFile["mime"]> {
  return detectDocumentMime(new Uint8Array(await blob.slice(0, HEADER_BYTE_COUNT).arrayBuffer()));
}

/** A blob URL has the app's origin, so its type comes from the content and is never HTML. */
async function openBlob(blob: Blob): Promise<OpenedFile> {
  const mime = await readMime(blob);
  const uri = URL.createObjectURL(new Blob([blob], { type: mime ?? "application/octet-stream" }));
  return { uri, mime, close: () => URL.revokeObjectURL(uri) };
}

async function downloadBlob({ url, onProgress, ...init }: RemoteFile): Promise<Blob> {
  try {
    const response = await fetch(url, init);
    const totalBytes = Number(response.headers.get("Content-Length") ?? Infinity);
    let receivedBytes = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        receivedBytes += chunk.length;
        onProgress(receivedBytes / totalBytes);
        controller.enqueue(chunk);
      },
    });
    const blob = await new Response(response.body?.pipeThrough(counter)).blob();
    if (response.ok && (await readMime(blob))) return blob;
    throw new Error(`the response with status=${response.status} is not a PDF or an image`);
  } catch (cause) {
    throw new UnexpectedResponseError(`the download of url=${url} failed`, { cause });
  }
}

export const documentStore: DocumentStore = {
  async listCopies(userId) {
    const copyKeys = await keys<CopyKey>(store);
    return copyKeys.filter(([ownerId]) => ownerId === userId).map(([, mediaId]) => mediaId);
  },
  async saveCopy(userId, mediaId, remote) {
    const blob = await downloadBlob(remote);
    if (!remote.signal.aborted) await set([userId, mediaId], blob, store);
  },
  deleteCopy: (userId, mediaId) => del([userId, mediaId], store),
  async deleteOtherUsersCopies(userId) {
    const otherKeys = (await keys<CopyKey>(store)).filter(([ownerId]) => ownerId !== userId);
    await delMany(otherKeys, store);
  },
  async openCopy(userId, mediaId) {
    const blob = await get<Blob>([userId, mediaId], store);
    return blob ? openBlob(blob) : null;
  },
  openLocalFile: async (uri) => openBlob(await (await fetch(uri)).blob()),
  openRemoteFile: async (_userId, remote) => openBlob(await downloadBlob(remote)),
};
