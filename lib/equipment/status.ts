import type { EquipmentOutput } from "~/lib/api/generated";

/** In order of urgency. */
export const EQUIPMENT_STATUSES = ["outOfService", "overdue", "inService", "retired"] as const;
export type EquipmentStatus = (typeof EQUIPMENT_STATUSES)[number];

/** `today` is `YYYY-MM-DD` in the organisation's time zone. */
export function isOverdue({ inspectionDueOn }: EquipmentOutput, today: string): boolean {
  return inspectionDueOn !== null && inspectionDueOn < today;
}

export function getEquipmentStatus(item: EquipmentOutput, today: string): EquipmentStatus {
  if (!item.active) return "retired";
  if (item.outOfService) return "outOfService";
  return isOverdue(item, today) ? "overdue" : "inService";
}
