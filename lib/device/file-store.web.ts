import { createStore, del, get, set } from "idb-keyval";

import type { FileStore } from "./types";

const store = createStore("crewmark-media", "files");
const objectUrls = new Map<string, string>();

export const fileStore: FileStore = {
  async importFile({ id }, sourceUri) {
    const response = await fetch(sourceUri);
    await set(id, await response.blob(), store);
  },
  async getUri({ id }) {
    const blob = await get<Blob>(id, store);
    if (blob && !objectUrls.has(id)) objectUrls.set(id, URL.createObjectURL(blob));
    return objectUrls.get(id) ?? null;
  },
  async getUploadSource({ id }) {
    return (await get<Blob>(id, store)) ?? null;
  },
  async getByteCount({ id }) {
    return (await get<Blob>(id, store))?.size ?? null;
  },
  async readPart({ id }, offset, length) {
    const blob = await get<Blob>(id, store);
    if (!blob) throw new Error(`no stored file has id=${id}`);
    return blob.slice(offset, offset + length).arrayBuffer();
  },
  async deleteFile({ id }) {
    await del(id, store);
    URL.revokeObjectURL(objectUrls.get(id) ?? "");
    objectUrls.delete(id);
  },
};
