import type { NotificationOutput } from "~/lib/api/generated";
import type { PushTarget } from "~/lib/device/push";
import { i18n } from "~/lib/i18n";

/** A reminder without `personName` is about the reader's own certification. */
function describeExpiry({ type, subject, personName: name, dayCount }: NotificationOutput): string {
  const prefix = `notifications.expiry.${name === null ? "own" : "others"}` as const;
  if (type === "certificationExpired") return i18n.t(`${prefix}.past`, { subject, name });
  if (!dayCount) return i18n.t(`${prefix}.today`, { subject, name });
  return i18n.t(`${prefix}.future`, { subject, name, count: dayCount });
}

export function describeNotification(notification: NotificationOutput): string {
  const { type, subject, personName } = notification;
  if (type === "certificationExpiring" || type === "certificationExpired") {
    return describeExpiry(notification);
  }
  const name = personName ?? i18n.t("notifications.someone");
  return i18n.t(`notifications.types.${type}`, { subject, name });
}

export function buildPushTarget({
  id,
  type,
  targetType,
  targetId,
}: NotificationOutput): PushTarget {
  return { type: targetType, id: targetId, notification: { id, type } };
}
