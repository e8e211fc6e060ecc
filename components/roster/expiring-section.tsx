import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "~/components/ui/avatar";
import { RowGroup } from "~/components/ui/card";
import { ListRow } from "~/components/ui/list-row";
import { Section } from "~/components/ui/section";
import { flattenPages } from "~/lib/api/pagination";
import { MANAGER_ROLES } from "~/lib/roles";
import { useCurrentUser } from "~/providers/account";
import { useSiteSelection } from "~/services/sites";
import { useCertificationsQuery, useExpiringQuery } from "~/services/training";

import { CertificationRow } from "./certification-row";
import { openHolder } from "./open-holder";
import { useExpiry } from "./use-expiry";

const MAX_ROW_COUNT = 4;

function CrewSection(): ReactElement | null {
  const { t } = useTranslation();
  const { describeExpiry } = useExpiry();
  const records = flattenPages(useExpiringQuery(useSiteSelection().selectedSite?.id).data);
  if (records.length === 0) return null;
  const seeAll = { label: t("training.seeAll"), onPress: () => router.push("/roster/expiring") };
  return (
    <Section
      title={t("training.expiringTitle")}
      action={records.length > MAX_ROW_COUNT ? seeAll : undefined}
    >
      <RowGroup>
        {records.slice(0, MAX_ROW_COUNT).map((record) => (
          <ListRow
            key={record.id}
            title={record.holderName}
            subtitle={`${record.courseName}\n${describeExpiry(record.expiresOn)}`}
            leading={<Avatar name={record.holderName} />}
            onPress={() => openHolder(record)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function OwnSection(): ReactElement | null {
  const { t } = useTranslation();
  const { getStatus } = useExpiry();
  const records = (useCertificationsQuery().data?.records ?? []).filter(
    ({ isCurrent, expiresOn }) => isCurrent && getStatus(expiresOn) !== "ok",
  );
  if (records.length === 0) return null;
  return (
    <Section title={t("training.toRenew")}>
      <RowGroup>
        {records.map((record) => (
          <CertificationRow
            key={record.id}
            record={record}
            onPress={() => router.push("/certifications")}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Managers see what expires in the next 30 days; holders see their own, expired ones too. */
export function ExpiringSection(): ReactElement | null {
  const { role } = useCurrentUser();
  if (role === "client") return null;
  return MANAGER_ROLES.includes(role) ? <CrewSection /> : <OwnSection />;
}
