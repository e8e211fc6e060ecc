import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { Avatar } from "~/components/ui/avatar";
import { Badge } from "~/components/ui/badge";
import { Button } from "~/components/ui/button";
import { Chip, ChipRow } from "~/components/ui/chip";
import { RecordList } from "~/components/ui/record-list";
import { SearchField } from "~/components/ui/search-field";
import type { ComplianceStatus, EmployeeOutput } from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";
import { useDebouncedValue } from "~/lib/hooks/use-debounced-value";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { useHasRole } from "~/providers/account";
import { useEmployeesQuery, useRosterSummaryQuery } from "~/services/roster";
import { useSiteNames, useSiteSelection } from "~/services/sites";

import { ComplianceBadge } from "./compliance-badge";
import { SiteChip } from "./option-chip";
import { RosterMenu } from "./roster-menu";
import { StatusTiles } from "./status-tiles";
import { TrainingSheet } from "./training-sheet";

export function RosterScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  const isWide = useIsWide();
  const getSiteName = useSiteNames();
  const { status } = useLocalSearchParams<{ status?: ComplianceStatus }>();
  const [siteId, setSiteId] = useState(useSiteSelection().selectedSite?.id);
  const [isFormer, setIsFormer] = useState(false);
  const [searchText, setSearchText] = useState("");
  const [openSheet, setOpenSheet] = useState<"menu" | "class" | null>(null);
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = useEmployeesQuery({ search, siteId, status, active: isFormer ? false : undefined });
  const summary = useRosterSummaryQuery(siteId).data;
  const hasNoStaff = summary && !status && !(summary.ok || summary.expiring || summary.expired);
  const addClass = { label: t("roster.menu.class"), onPress: () => setOpenSheet("class") };
  const openMenu = { label: t("roster.add"), onPress: () => setOpenSheet("menu") };
  const openMatrix = {
    label: t("matrix.title"),
    icon: "view-grid-outline",
    onPress: () => router.push("/roster/matrix"),
  } as const;
  const renderStatus = ({ active, complianceStatus }: EmployeeOutput): ReactElement =>
    active ? <ComplianceBadge status={complianceStatus} /> : <Badge label={t("roster.hasLeft")} />;
  const wideActions = (
    <>
      <Button variant="outline" size="compact" {...openMatrix} />
      {isAdmin && !hasNoStaff && (
        <Button variant="outline" size="compact" icon="school-outline" {...addClass} />
      )}
    </>
  );
  return (
    <Screen
      title={t("modules.roster")}
      layout="list"
      actions={isWide ? wideActions : undefined}
      primaryAction={isAdmin ? openMenu : addClass}
    >
      {!isFormer && !hasNoStaff && (
        <StatusTiles
          summary={summary}
          value={status}
          onChange={(value) => router.setParams({ status: value })}
        />
      )}
      <SearchField label={t("roster.search")} value={searchText} onChange={setSearchText} />
      <ChipRow>
        {!isWide && <Chip {...openMatrix} />}
        <SiteChip value={siteId} onChange={setSiteId} />
        <Chip
          label={t("roster.former")}
          isSelected={isFormer}
          onPress={() => {
            setIsFormer(!isFormer);
            router.setParams({ status: undefined });
          }}
        />
      </ChipRow>
      <RecordList
        query={query}
        isFiltered={Boolean(search || status || isFormer)}
        describeRow={(employee) => ({
          title: employee.name,
          subtitle: employee.jobTitle || getSiteName(employee.siteId),
          leading: <Avatar name={employee.name} />,
          trailing: renderStatus(employee),
        })}
        columns={[
          { title: t("common.name"), flex: 1.4, render: ({ name }) => name },
          { title: t("roster.jobTitle"), flex: 1.2, render: ({ jobTitle }) => jobTitle },
          { title: t("sites.site"), flex: 1.2, render: (employee) => getSiteName(employee.siteId) },
          {
            title: t("roster.earliestExpiry"),
            render: ({ earliestExpiryOn: date }) => (date ? formatDate(date) : "–"),
          },
          { title: t("common.status"), render: renderStatus },
        ]}
        onPressItem={({ id }) => router.push(`/roster/${id}`)}
        empty={{
          icon: "account-hard-hat-outline",
          title: t("roster.emptyTitle"),
          message: t(isAdmin ? "roster.emptyMessage" : "roster.emptySupervisorMessage"),
          action: isAdmin ? { ...openMenu, label: t("roster.addPeople"), icon: "plus" } : undefined,
        }}
      />
      {openSheet === "menu" && <RosterMenu onClose={() => setOpenSheet(null)} />}
      {openSheet === "class" && <TrainingSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
