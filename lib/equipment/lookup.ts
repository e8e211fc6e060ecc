import type { EquipmentOutput } from "~/lib/api/generated";

const LABEL_URL_PATTERN = /\/equipment\/([0-9a-f-]{36})\/?$/i;

/** Tags match ignoring case and separators, as on the server. */
export function normaliseTag(tag: string): string {
  return tag.replace(/[^\p{L}\p{N}]/gu, "").toUpperCase();
}

/** `code` is a label's URL, a tag or an identifier. Only an identifier can match several items. */
export function findItemsByCode(items: EquipmentOutput[], code: string): EquipmentOutput[] {
  const id = LABEL_URL_PATTERN.exec(code.trim())?.[1]?.toLowerCase();
  if (id) return items.filter((item) => item.id === id);
  const key = normaliseTag(code);
  if (!key) return [];
  const tagged = items.find((item) => normaliseTag(item.tagId ?? "") === key);
  return tagged ? [tagged] : items.filter((item) => normaliseTag(item.serial) === key);
}
