import type { NotificationOutput } from "~/lib/api/generated";
import { i18n } from "~/lib/i18n";

export function describeNotification({
  type,
  subject,
  personName,
  dayCount,
}: NotificationOutput): string {
  const values = { subject, name: personName ?? i18n.t("notifications.someone") };
  if (type !== "certificationExpiring") return i18n.t(`notifications.types.${type}`, values);
  if (!dayCount) return i18n.t("notifications.expiresToday", values);
  return i18n.t("notifications.expiresIn", { ...values, count: dayCount });
}
