import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { Badge } from "~/components/ui/badge";
import { IconTile } from "~/components/ui/icon-tile";
import { RecordList } from "~/components/ui/record-list";
import { SearchField } from "~/components/ui/search-field";
import type { SiteOutput } from "~/lib/api/generated";
import { matchesSearch } from "~/lib/format/text";
import { useCompanyNames } from "~/services/companies";
import { useSitesQuery } from "~/services/sites";

import { formatSiteCoordinates } from "./coordinates";
import { SiteSheet } from "./site-sheet";

export function SitesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSitesQuery();
  const getCompanyName = useCompanyNames();
  const [search, setSearch] = useState("");
  const [editor, setEditor] = useState<{ site?: SiteOutput } | null>(null);
  const addSite = { label: t("sites.add"), icon: "plus", onPress: () => setEditor({}) } as const;
  const describeClient = ({ clientId }: SiteOutput): string =>
    clientId ? getCompanyName(clientId) : t("sites.noClient");
  const renderStatus = ({ active }: SiteOutput): ReactElement => (
    <Badge
      tone={active ? "success" : "neutral"}
      label={t(active ? "sites.active" : "sites.closed")}
    />
  );
  return (
    <Screen title={t("modules.sites")} layout="list" primaryAction={addSite}>
      <SearchField label={t("sites.search")} value={search} onChange={setSearch} />
      <RecordList
        query={{ ...query, data: query.data?.filter(({ name }) => matchesSearch(name, search)) }}
        isFiltered={search !== ""}
        describeRow={(site) => ({
          title: site.name,
          subtitle: describeClient(site),
          leading: <IconTile icon="map-marker-outline" />,
          trailing: site.active ? null : renderStatus(site),
        })}
        columns={[
          { title: t("sites.name"), flex: 2, render: (site) => site.name },
          { title: t("roles.client"), flex: 2, render: describeClient },
          { title: t("sites.coordinates"), flex: 2, render: formatSiteCoordinates },
          { title: t("common.status"), render: renderStatus },
        ]}
        onPressItem={(site) => setEditor({ site })}
        empty={{
          icon: "map-marker-outline",
          title: t("sites.emptyTitle"),
          message: t("sites.emptyMessage"),
          action: addSite,
        }}
      />
      {editor && <SiteSheet site={editor.site} onClose={() => setEditor(null)} />}
    </Screen>
  );
}
