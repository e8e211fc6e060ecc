import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { Avatar } from "~/components/ui/avatar";
import { RecordList } from "~/components/ui/record-list";
import { SearchField } from "~/components/ui/search-field";
import { SegmentedControl } from "~/components/ui/segmented-control";
import type { CompanyOutput } from "~/lib/api/generated";
import { matchesSearch } from "~/lib/format/text";
import { useHasRole } from "~/providers/account";
import { useCompaniesQuery } from "~/services/companies";
import { useSiteNames } from "~/services/sites";

import { CompanyBadge } from "./company-badge";
import { CompanySheet } from "./company-sheet";

const KINDS = ["client", "vendor"] as const;

export function CompaniesScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  const getSiteName = useSiteNames();
  const query = useCompaniesQuery();
  const kind = useLocalSearchParams().kind === "vendor" ? "vendor" : "client";
  const [search, setSearch] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const matches = query.data?.filter(
    (company) => company.kind === kind && matchesSearch(company.name, search),
  );
  const add = { label: t(`companies.${kind}.add`), onPress: () => setIsAdding(true) };
  const describeSites = ({ siteIds }: CompanyOutput): string =>
    siteIds.map(getSiteName).filter(Boolean).join(", ") || t("companies.noSites");
  return (
    <Screen title={t("modules.companies")} layout="list" primaryAction={isAdmin ? add : undefined}>
      <SegmentedControl
        options={KINDS.map((value) => ({ value, label: t(`companies.${value}.tab`) }))}
        value={kind}
        onChange={(value) => router.setParams({ kind: value })}
      />
      <SearchField label={t("companies.search")} value={search} onChange={setSearch} />
      <RecordList
        query={{ ...query, data: matches }}
        isFiltered={search !== ""}
        describeRow={(company) => ({
          title: company.name,
          subtitle: describeSites(company),
          leading: <Avatar name={company.name} />,
          trailing: kind === "client" && company.active ? null : <CompanyBadge company={company} />,
        })}
        columns={[
          { title: t("common.name"), flex: 1.5, render: ({ name }) => name },
          { title: t("account.email"), flex: 1.5, render: (company) => company.contactEmail ?? "" },
          { title: t("modules.sites"), flex: 2, render: describeSites },
          { title: t("common.status"), render: (company) => <CompanyBadge company={company} /> },
        ]}
        onPressItem={({ id }) => router.push(`/companies/${id}`)}
        empty={{
          icon: "domain",
          title: t(`companies.${kind}.emptyTitle`),
          message: t(isAdmin ? `companies.${kind}.emptyMessage` : "companies.askAdmin"),
          action: isAdmin ? { ...add, icon: "plus" } : undefined,
        }}
      />
      {isAdding && <CompanySheet kind={kind} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
