import { INITIAL_DELIVERY, ITEM_FORMAT_VERSION, type RequestItem } from "./items";

/** `id` is generated on this device and must be in `body`, so that a retry stores nothing twice. */
export function createRequestItem({
  files = [],
  ...request
}: Pick<RequestItem, "id" | "title" | "url" | "body" | "tags"> &
  Partial<Pick<RequestItem, "files">>): RequestItem {
  return {
    ...request,
    ...INITIAL_DELIVERY,
    formatVersion: ITEM_FORMAT_VERSION,
    type: "request",
    status: "queued",
    updatedAt: new Date().toISOString(),
    files,
    attachmentIds: files.map((file) => file.id),
    uploadedIds: [],
  };
}
