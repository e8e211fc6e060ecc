import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/badge";
import type { EmptyStateProps } from "~/components/ui/empty-state";
import { IconButton } from "~/components/ui/icon-button";
import { IconTile } from "~/components/ui/icon-tile";
import { RecordList } from "~/components/ui/record-list";
import { SearchField } from "~/components/ui/search-field";
import { Text } from "~/components/ui/text";
import { flattenPages } from "~/lib/api/pagination";
import { formatDateTime, formatDay, formatTime } from "~/lib/format/dates";
import { formatScore } from "~/lib/format/numbers";
import { joinDetails } from "~/lib/format/text";
import { useDebouncedValue } from "~/lib/hooks/use-debounced-value";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { useCurrentUser } from "~/providers/account";
import { useLocalSubmissions } from "~/services/outbox";
import { useSiteNames, useSitesQuery } from "~/services/sites";
import { useSubmissionsQuery } from "~/services/submissions";

import { FilterChips, StatusChips } from "./filter-chips";
import { buildListQuery, countActiveFilters, useListFilters } from "./list-filters";
import { StatusBadge, StatusTile } from "./status";
import {
  convertItemToRow,
  convertSummaryToRow,
  matchesFilters,
  type SubmissionRow,
} from "./submission-rows";
import { buildQueueHref } from "./use-review-queue";

function FailedBadge({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge tone="danger" icon="flag-outline" label={t("submissions.failedCount", { count })} />
  );
}

function ResultCell({ row }: { row: SubmissionRow }): ReactElement {
  const { t } = useTranslation();
  const score = row.score === null ? "–" : formatScore(row.score);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text variant="caption" className="shrink">
        {row.progress ? t("submissions.progress", { ...row.progress }) : score}
      </Text>
      {row.flagCount > 0 && <FailedBadge count={row.flagCount} />}
    </View>
  );
}

interface SubmissionListProps {
  /** Limits the list to what the user can review or sign off, oldest first. */
  isQueue?: boolean;
  empty: EmptyStateProps;
}

/** The work on this device, followed by the submissions that the user may read. */
export function SubmissionList({ isQueue = false, empty }: SubmissionListProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const getSiteName = useSiteNames();
  const hasSeveralSites = (useSitesQuery().data?.length ?? 0) > 1;
  const filters = useListFilters();
  const filterCount = countActiveFilters(filters);
  const hasFixedFilters = useIsWide() || isQueue;
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);
  const [typedSearch, setTypedSearch] = useState("");
  const search = useDebouncedValue(typedSearch);
  const isLocalOnly = !isQueue && filters.status === "draft";
  const query = useSubmissionsQuery(buildListQuery(filters, { isQueue, search }));

  const owner = { userId: user.id, userName: user.name };
  const localRows = useLocalSubmissions()
    .filter((item) => !isQueue && matchesFilters(item, filters, search))
    .map((item) => convertItemToRow(item, { ...owner, siteName: getSiteName(item.siteId) }));
  const remoteRows = flattenPages(isLocalOnly ? [] : query.data)
    .filter((summary) => !localRows.some((row) => row.id === summary.id))
    .map(convertSummaryToRow);
  const hasRows = query.data !== undefined || localRows.length > 0 || isLocalOnly;

  function describeSubtitle(row: SubmissionRow): string {
    if (row.rejectReason) return t("submissions.quote", { text: row.rejectReason });
    const time = formatTime(row.at);
    if (row.progress) return joinDetails(t("submissions.progress", { ...row.progress }), time);
    if (row.userId === user.id) return joinDetails(row.siteName, time);
    const origin = joinDetails(row.userName, time);
    return hasSeveralSites ? `${origin}\n${row.siteName}` : origin;
  }

  function renderTrailing({ status, flagCount }: SubmissionRow): ReactElement | undefined {
    if (!isQueue) return <StatusBadge status={status} />;
    return flagCount > 0 ? <FailedBadge count={flagCount} /> : undefined;
  }

  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            label={t("submissions.search")}
            value={typedSearch}
            onChange={setTypedSearch}
          />
        </View>
        {!hasFixedFilters && (
          <IconButton
            icon="tune-variant"
            label={t("submissions.showFilters")}
            count={filterCount}
            onPress={() => setAreFiltersOpen(!areFiltersOpen)}
          />
        )}
      </View>
      <View className="gap-3 lg:flex-row lg:flex-wrap lg:justify-between">
        {!isQueue && <StatusChips status={filters.status} />}
        {(hasFixedFilters || areFiltersOpen) && <FilterChips filters={filters} />}
      </View>
      <RecordList
        query={{
          ...query,
          data: hasRows ? [...localRows, ...remoteRows] : undefined,
          hasNextPage: query.hasNextPage && !isLocalOnly,
        }}
        getGroupTitle={(row) => (row.isLocal ? t("submissions.onThisDevice") : formatDay(row.at))}
        describeRow={(row) => ({
          title: row.title,
          subtitle: describeSubtitle(row),
          leading:
            isQueue && row.status === "approved" ? (
              <IconTile icon="draw" />
            ) : (
              <StatusTile status={row.status} />
            ),
          trailing: renderTrailing(row),
        })}
        columns={[
          { title: t("forms.form"), flex: 2, render: (row) => row.title },
          { title: t("submissions.by"), flex: 1.2, render: (row) => row.userName },
          { title: t("sites.site"), flex: 1.2, render: (row) => row.siteName },
          { title: t("submissions.when"), flex: 1.2, render: (row) => formatDateTime(row.at) },
          { title: t("answers.score"), flex: 1.2, render: (row) => <ResultCell row={row} /> },
          { title: t("common.status"), render: (row) => <StatusBadge status={row.status} /> },
        ]}
        onPressItem={(row) =>
          router.push(isQueue ? buildQueueHref(row.id, filters, search) : row.href)
        }
        isFiltered={search !== "" || filterCount > 0 || filters.status !== undefined}
        empty={empty}
      />
    </>
  );
}
