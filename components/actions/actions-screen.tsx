import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "~/components/shell/screen";
import { SiteSelector } from "~/components/sites/site-selector";
import { Chip, ChipRow } from "~/components/ui/chip";
import { RecordList } from "~/components/ui/record-list";
import type { ListActionsData } from "~/lib/api/generated";
import { flattenPages } from "~/lib/api/pagination";
import { formatDay } from "~/lib/format/dates";
import { useCurrentUser } from "~/providers/account";
import { useActionsQuery } from "~/services/actions";
import { useSiteSelection } from "~/services/sites";

import { describeActionRow, openActionRow, useActionRows, type ActionRow } from "./action-rows";
import { ActionStateBadge, PriorityBadge } from "./badges";
import { RaiseSheet } from "./raise-sheet";

const FILTERS = ["open", "mine", "overdue", "closed"] as const;
type Filter = (typeof FILTERS)[number];

export function ActionsScreen(): ReactElement {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const { sites, selectedSite } = useSiteSelection();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = FILTERS.find((name) => name === params.filter) ?? "open";
  const [isRaising, setIsRaising] = useState(false);
  // A user's own actions are listed from every site, as Home counts them.
  const hasSiteFilter = sites.length > 1 && filter !== "mine";
  const siteId = hasSiteFilter ? selectedSite?.id : undefined;
  const queries: Record<Filter, ListActionsData["query"]> = {
    open: { status: "open", siteId },
    mine: { status: "open", assigneeId: userId },
    overdue: { status: "open", isOverdue: true, siteId },
    closed: { status: "closed", siteId },
  };
  const query = useActionsQuery(queries[filter]);
  const rows = useActionRows(flattenPages(query.data), (unsent) =>
    filter === "mine"
      ? unsent.assigneeId === userId
      : filter === "open" && (siteId ?? unsent.siteId) === unsent.siteId,
  );
  const addAction = { label: t("actions.add"), onPress: () => setIsRaising(true) };

  function getGroupTitle({ isLocal, state }: ActionRow): string {
    return isLocal ? t("sync.waiting") : state === "closed" ? "" : t("actions.byDueDate");
  }

  return (
    <Screen title={t("modules.actions")} layout="list" primaryAction={addAction}>
      <View className="gap-3 lg:flex-row lg:items-center lg:justify-between">
        <ChipRow>
          {FILTERS.map((name) => (
            <Chip
              key={name}
              label={t(`actions.filters.${name}`)}
              isSelected={name === filter}
              onPress={() => router.setParams({ filter: name })}
            />
          ))}
        </ChipRow>
        {hasSiteFilter && (
          <View>
            <SiteSelector />
          </View>
        )}
      </View>
      <RecordList
        query={{ ...query, data: query.data || rows.length > 0 ? rows : undefined }}
        describeRow={describeActionRow}
        getGroupTitle={getGroupTitle}
        onPressItem={openActionRow}
        columns={[
          { title: t("actions.title"), flex: 3, render: (row) => row.description },
          { title: t("sites.site"), flex: 1.3, render: (row) => row.siteName },
          { title: t("actions.assignee"), flex: 1.2, render: (row) => row.assigneeName },
          { title: t("actions.dueOn"), render: (row) => formatDay(row.dueOn) },
          {
            title: t("actions.priority"),
            render: (row) => <PriorityBadge priority={row.priority} />,
          },
          { title: t("common.status"), render: (row) => <ActionStateBadge state={row.state} /> },
        ]}
        empty={{
          icon: "checkbox-marked-circle-outline",
          title: t(`actions.emptyTitles.${filter}`),
          message: t("actions.emptyMessage"),
          action: { ...addAction, icon: "plus" },
        }}
      />
      {isRaising && (
        <RaiseSheet
          initialValues={{ siteId: selectedSite?.id }}
          onClose={() => setIsRaising(false)}
        />
      )}
    </Screen>
  );
}
