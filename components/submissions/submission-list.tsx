import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "~/components/ui/chip";
import type { EmptyStateProps } from "~/components/ui/empty-state";
import { flattenPages, RecordList } from "~/components/ui/record-list";
import { SearchField } from "~/components/ui/search-field";
import type { SubmissionStatus } from "~/lib/api/generated";
import { formatDateTime, formatDay, formatTime } from "~/lib/format/dates";
import { formatScore } from "~/lib/format/numbers";
import { joinDetails, matchesSearch } from "~/lib/format/text";
import { useDebouncedValue } from "~/lib/hooks/use-debounced-value";
import { useCurrentUser } from "~/providers/account";
import { useLocalSubmissions } from "~/services/outbox";
import { useSiteNames } from "~/services/sites";
import { useSubmissionsQuery } from "~/services/submissions";

import { StatusBadge, StatusTile } from "./status";
import { convertItemToRow, convertSummaryToRow, type SubmissionRow } from "./submission-rows";

const FILTERS = ["all", "draft", "submitted", "approved", "rejected"] as const;

interface SubmissionListProps {
  /** Limits the list to one status and hides the filter. */
  fixedStatus?: SubmissionStatus;
  empty: EmptyStateProps;
}

/** The work on this device, followed by the submissions that the user may read. */
export function SubmissionList({ fixedStatus, empty }: SubmissionListProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const getSiteName = useSiteNames();
  const [search, setSearch] = useState("");
  const [chosenFilter, setChosenFilter] = useState<(typeof FILTERS)[number]>("all");
  const filter = fixedStatus ?? chosenFilter;
  const query = useSubmissionsQuery({
    status: filter === "all" || filter === "draft" ? undefined : filter,
    search: useDebouncedValue(search) || undefined,
  });

  const localRows = useLocalSubmissions()
    .filter(
      (item) => (filter === "all" || item.status === filter) && matchesSearch(item.title, search),
    )
    .map((item) =>
      convertItemToRow(item, { siteName: getSiteName(item.siteId), userName: user.name }),
    );
  const remoteRows = flattenPages(filter === "draft" ? [] : query.data)
    .filter((summary) => !localRows.some((row) => row.id === summary.id))
    .map(convertSummaryToRow);
  const hasRows = query.data !== undefined || localRows.length > 0 || filter === "draft";

  function describeSubtitle(row: SubmissionRow): string {
    if (row.rejectReason) return `“${row.rejectReason}”`;
    return joinDetails(
      row.userName === user.name ? row.siteName : row.userName,
      formatTime(row.at),
    );
  }

  return (
    <>
      <SearchField label={t("submissions.search")} value={search} onChange={setSearch} />
      {!fixedStatus && (
        <ChipRow>
          {FILTERS.map((value) => (
            <Chip
              key={value}
              label={t(`submissions.filters.${value}`)}
              isSelected={value === filter}
              onPress={() => setChosenFilter(value)}
            />
          ))}
        </ChipRow>
      )}
      <RecordList
        query={{
          ...query,
          data: hasRows ? [...localRows, ...remoteRows] : undefined,
          hasNextPage: query.hasNextPage && filter !== "draft",
        }}
        getGroupTitle={(row) => (row.isLocal ? t("submissions.onThisDevice") : formatDay(row.at))}
        describeRow={(row) => ({
          title: row.title,
          subtitle: describeSubtitle(row),
          leading: <StatusTile status={row.status} />,
          trailing: <StatusBadge status={row.status} />,
        })}
        columns={[
          { title: t("forms.form"), flex: 2, render: (row) => row.title },
          { title: t("submissions.by"), flex: 1.3, render: (row) => row.userName },
          { title: t("sites.site"), flex: 1.3, render: (row) => row.siteName },
          { title: t("submissions.when"), flex: 1.3, render: (row) => formatDateTime(row.at) },
          {
            title: t("answers.score"),
            flex: 0.6,
            render: ({ score }) => (score === null ? "–" : formatScore(score)),
          },
          { title: t("common.status"), render: (row) => <StatusBadge status={row.status} /> },
        ]}
        onPressItem={(row) => router.push(row.href)}
        isFiltered={search !== "" || chosenFilter !== "all"}
        empty={empty}
      />
    </>
  );
}
