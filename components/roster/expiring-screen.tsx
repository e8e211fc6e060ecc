import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { SiteSelector } from "~/components/sites/site-selector";
import { Avatar } from "~/components/ui/avatar";
import { RecordList } from "~/components/ui/record-list";
import { countDaysLeft } from "~/lib/expiry";
import { formatDate, formatDay } from "~/lib/format/dates";
import { useOrganisationDate } from "~/providers/organisation-date";
import { useSiteSelection } from "~/services/sites";
import { useExpiringQuery } from "~/services/training";

import { CertificationBadge } from "./compliance-badge";
import { openHolder } from "./open-holder";
import { useExpiry } from "./use-expiry";

export function ExpiringScreen(): ReactElement {
  const { t } = useTranslation();
  const { getStatus, describeExpiry } = useExpiry();
  const today = useOrganisationDate();
  const query = useExpiringQuery(useSiteSelection().selectedSite?.id);

  function describeTimeLeft(expiresOn: string): string {
    const count = countDaysLeft(expiresOn, today);
    return count > 1 ? t("training.dayCount", { count }) : formatDay(expiresOn);
  }

  return (
    <Screen title={t("training.expiringTitle")} layout="list">
      <SiteSelector />
      <RecordList
        query={query}
        describeRow={({ holderName, courseName, expiresOn }) => ({
          title: holderName,
          subtitle: `${courseName}\n${formatDate(expiresOn)}`,
          leading: <Avatar name={holderName} />,
          trailing: <CertificationBadge status="expiring" label={describeTimeLeft(expiresOn)} />,
        })}
        columns={[
          { title: t("common.name"), render: ({ holderName }) => holderName },
          { title: t("training.certification"), render: ({ courseName }) => courseName },
          { title: t("training.expiresOn"), render: ({ expiresOn }) => formatDate(expiresOn) },
          {
            title: t("common.status"),
            render: ({ expiresOn }) => (
              <CertificationBadge status={getStatus(expiresOn)} label={describeExpiry(expiresOn)} />
            ),
          },
        ]}
        onPressItem={openHolder}
        empty={{
          icon: "check-circle-outline",
          title: t("training.noneExpiringTitle"),
          message: t("training.noneExpiringMessage"),
          action: { label: t("matrix.openRoster"), onPress: () => router.dismissTo("/roster") },
        }}
      />
    </Screen>
  );
}
