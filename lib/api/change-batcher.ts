import type { TargetType } from "./generated";

const BATCH_INTERVAL_MS = 500;

/** The OpenAPI tags whose queries a change of each type can affect. */
export const AFFECTED_TAGS: Record<TargetType, string[]> = {
  action: ["actions"],
  archive: ["reports"],
  company: ["companies", "roster", "record_links"],
  document: ["documents"],
  employee: ["roster", "record_links"],
  equipment: ["equipment", "record_links", "device_events"],
  form: ["forms", "schedules"],
  news: ["news"],
  notification: ["notifications"],
  schedule: ["schedules"],
  site: ["sites"],
  submission: ["submissions", "schedules", "equipment", "actions"],
  user: ["users", "invites"],
};

/** Refetches at once after a first change, and at most once per interval during a burst. */
export function createChangeBatcher(
  refetchTags: (tags: string[]) => void,
): (type: TargetType) => void {
  const pendingTags = new Set<string>();
  let isWaiting = false;

  function flushTags(): void {
    isWaiting = pendingTags.size > 0;
    if (!isWaiting) return;
    refetchTags([...pendingTags]);
    pendingTags.clear();
    setTimeout(flushTags, BATCH_INTERVAL_MS);
  }

  return (type) => {
    AFFECTED_TAGS[type].forEach((tag) => pendingTags.add(tag));
    if (!isWaiting) flushTags();
  };
}
