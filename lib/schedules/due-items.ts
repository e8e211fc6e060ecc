import type { DuePeriod, DueSchedule } from "~/lib/api/generated";
import type { SubmissionItem } from "~/lib/sync/items";

export interface DueItem {
  id: string;
  schedule: DueSchedule;
  /** The sites at which filling in the form completes the item. */
  siteIds: string[];
  dueAt: string;
  isOverdue: boolean;
}

function isWithinPeriod(time: number, { startsAt, endsAt }: DuePeriod): boolean {
  return time >= Date.parse(startsAt) && time < Date.parse(endsAt);
}

/** Works from cached periods and the submissions on this device, so it needs no connection. */
export function listDueItems(
  schedules: DueSchedule[],
  unsent: SubmissionItem[],
  now: number,
): DueItem[] {
  const items = schedules.flatMap((schedule) => {
    const period = schedule.periods.find((candidate) => isWithinPeriod(now, candidate));
    if (!period) return [];
    const unsentSiteIds = unsent
      .filter(({ templateId, revision }) => templateId === schedule.formId && revision === 1)
      .filter(({ submittedAt }) => submittedAt && isWithinPeriod(Date.parse(submittedAt), period))
      .map(({ siteId }) => siteId);
    const doneSiteIds = new Set([...period.doneSiteIds, ...unsentSiteIds]);
    const isPerSite = schedule.completion === "onePerSite";
    return (isPerSite ? schedule.siteIds.map((siteId) => [siteId]) : [schedule.siteIds])
      .filter((siteIds) => !siteIds.some((siteId) => doneSiteIds.has(siteId)))
      .map((siteIds) => ({
        id: `${schedule.id}:${siteIds[0]}`,
        schedule,
        siteIds,
        dueAt: period.dueAt,
        isOverdue: now > Date.parse(period.dueAt),
      }));
  });
  return items.sort((left, right) => Date.parse(left.dueAt) - Date.parse(right.dueAt));
}
