import { SITE } from "./render-app";

export const ITEM_ID = "77777777-7777-4777-8777-777777777777";

export function buildItem(overrides = {}) {
  return {
    id: ITEM_ID,
    siteId: SITE.id,
    name: "Toyota 8FG25",
    serial: "FL-07",
    tagId: "04:A2:1B",
    lastInspectedAt: null,
    inspectionFormId: null,
    inspectionIntervalDays: null,
    inspectionDueOn: null,
    outOfService: false,
    serviceReason: null,
    serviceChangedAt: null,
    active: true,
    ...overrides,
  };
}
