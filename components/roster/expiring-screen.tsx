import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { SiteSelector } from "~/components/sites/site-selector";
import { Avatar } from "~/components/ui/avatar";
import { RecordList } from "~/components/ui/record-list";
import { formatDate } from "~/lib/format/dates";
import { useSiteSelection } from "~/services/sites";
import { useExpiringQuery } from "~/services/training";

import { ComplianceBadge } from "./compliance-badge";
import { openHolder } from "./open-holder";
import { useExpiry } from "./use-expiry";

export function ExpiringScreen(): ReactElement {
  const { t } = useTranslation();
  const { getStatus, describeExpiry } = useExpiry();
  const query = useExpiringQuery(useSiteSelection().selectedSite?.id);
  return (
    <Screen title={t("training.expiringTitle")} layout="list">
      <SiteSelector />
      <RecordList
        query={query}
        getGroupTitle={({ expiresOn }) => describeExpiry(expiresOn)}
        describeRow={({ holderName, courseName }) => ({
          title: holderName,
          subtitle: courseName,
          leading: <Avatar name={holderName} />,
        })}
        columns={[
          { title: t("common.name"), render: ({ holderName }) => holderName },
          { title: t("training.certification"), render: ({ courseName }) => courseName },
          { title: t("training.expiresOn"), render: ({ expiresOn }) => formatDate(expiresOn) },
          {
            title: t("common.status"),
            render: ({ expiresOn }) => (
              <ComplianceBadge status={getStatus(expiresOn)} label={describeExpiry(expiresOn)} />
            ),
          },
        ]}
        onPressItem={openHolder}
        empty={{
          icon: "check-circle-outline",
          title: t("training.noneExpiringTitle"),
          message: t("training.noneExpiringMessage"),
        }}
      />
    </Screen>
  );
}
