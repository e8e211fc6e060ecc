import { formatDateTime } from "~/lib/format/dates";
import { formatNumber } from "~/lib/format/numbers";
import { joinDetails } from "~/lib/format/text";
import { i18n } from "~/lib/i18n";
import type { ItemProgress } from "~/lib/sync/delivery";
import { listAttachments, type OutboxItem } from "~/lib/sync/items";

const MEBIBYTE = 1024 * 1024;
const MEDIA_KINDS = ["video", "photo", "document"] as const;

export function computeFraction(progress: ItemProgress | null | undefined): number {
  return progress?.totalBytes ? progress.sentBytes / progress.totalBytes : 0;
}

export function describeUnsentCount(items: OutboxItem[]): string {
  const hasOnlyForms = items.every(({ type }) => type === "submission");
  return i18n.t(hasOnlyForms ? "sync.waitingCount" : "sync.waitingItemCount", {
    count: items.length,
  });
}

/** "3 photos · Today, 07:56". */
export function describeContents(item: OutboxItem): string {
  const files = listAttachments(item);
  const fileCounts = MEDIA_KINDS.map((kind) => {
    const count = files.filter((file) => file.kind === kind).length;
    return count > 0 && i18n.t(`sync.fileCounts.${kind}`, { count });
  });
  return joinDetails(...fileCounts, formatDateTime(item.updatedAt));
}

/** "Video · 21 of 36 MB". */
export function describeProgress({ kind, sentBytes, totalBytes }: ItemProgress): string {
  const formatMegabytes = (byteCount: number): string =>
    formatNumber(byteCount / MEBIBYTE, totalBytes < 10 * MEBIBYTE ? 1 : 0);
  const sizes = {
    sent: formatMegabytes(sentBytes),
    total: formatMegabytes(Math.max(totalBytes, MEBIBYTE / 10)),
  };
  return joinDetails(i18n.t(`sync.fileKinds.${kind}`), i18n.t("sync.megabytes", sizes));
}
