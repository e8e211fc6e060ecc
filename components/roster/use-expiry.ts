import { useTranslation } from "react-i18next";

import type { ComplianceStatus } from "~/lib/api/generated";
import { computeExpiryStatus, countDaysLeft } from "~/lib/expiry";
import { formatDate } from "~/lib/format/dates";
import { useOrganisationDate } from "~/providers/organisation-date";

interface Expiry {
  getStatus: (expiresOn: string | null) => ComplianceStatus;
  describeExpiry: (expiresOn: string | null) => string;
}

/** Reads expiry dates against today in the organisation's time zone. */
export function useExpiry(): Expiry {
  const { t } = useTranslation();
  const today = useOrganisationDate();
  const getStatus: Expiry["getStatus"] = (expiresOn) => computeExpiryStatus(expiresOn, today);

  function describeExpiry(expiresOn: string | null): string {
    if (expiresOn === null) return t("training.noExpiry");
    const status = getStatus(expiresOn);
    const date = formatDate(expiresOn);
    if (status === "ok") return t("training.validUntil", { date });
    if (status === "expired") return t("training.expiredOn", { date });
    const count = countDaysLeft(expiresOn, today);
    return count === 0 ? t("training.expiresToday") : t("training.expiresIn", { count });
  }

  return { getStatus, describeExpiry };
}
