import type { ParseKeys } from "i18next";

import type { AuditEntryOutput, AuditResource, AuditVerb } from "~/lib/api/generated";
import { joinDetails } from "~/lib/format/text";
import { i18n } from "~/lib/i18n";

/** The events that do not read as a verb and its object. */
const EVENT_KEYS: Partial<Record<`${AuditResource}.${AuditVerb}`, ParseKeys>> = {
  "employee.imported": "audit.events.employeesImported",
  "training.imported": "audit.events.trainingImported",
  "equipment.imported": "audit.events.equipmentImported",
  "equipment.deactivated": "audit.events.equipmentTakenOut",
  "equipment.restored": "audit.events.equipmentReturned",
  "invite.created": "audit.events.inviteSent",
  "invite.updated": "audit.events.inviteResent",
  "user.created": "audit.events.inviteAccepted",
};

export function describeEvent({ resource, verb }: AuditEntryOutput): string {
  const key = EVENT_KEYS[`${resource}.${verb}`];
  if (key) return i18n.t(key);
  return i18n.t(`audit.verbs.${verb}`, { object: i18n.t(`audit.objects.${resource}`) });
}

/** The subject of a sign-in is its IP address, and that of an import is its row count. */
export function describeSubject({ resource, subject, role, verb }: AuditEntryOutput): string {
  if (verb === "imported") return i18n.t("audit.rowCount", { count: Number(subject) });
  if (resource === "session") return subject && i18n.t("audit.address", { address: subject });
  return joinDetails(subject, role && i18n.t(`roles.${role}`));
}
