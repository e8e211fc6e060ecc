import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { Button } from "~/components/ui/button";
import { Chip, ChipRow } from "~/components/ui/chip";
import { EmptyState } from "~/components/ui/empty-state";
import { QueryState } from "~/components/ui/query-state";
import { SearchField } from "~/components/ui/search-field";
import { parseFailure } from "~/lib/api/errors";
import type { CourseOutput, MatrixRow } from "~/lib/api/generated";
import { flattenPages } from "~/lib/api/pagination";
import { useDebouncedValue } from "~/lib/hooks/use-debounced-value";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { useHasRole } from "~/providers/account";
import { useSiteSelection } from "~/services/sites";
import { useJobRequirementsQuery, useMatrixQuery } from "~/services/training";

import { MatrixCards } from "./matrix-cards";
import { MatrixGrid, type MatrixProps } from "./matrix-grid";
import { OptionChip, SiteChip } from "./option-chip";
import { TrainingSheet } from "./training-sheet";

/** The courses that `rows` require, the most widely required first. */
function listColumns(rows: MatrixRow[]): CourseOutput[] {
  const columns = new Map<string, CourseOutput & { rowCount: number }>();
  for (const { courseKey: key, courseName: name } of rows.flatMap(({ cells = [] }) => cells)) {
    columns.set(key, { key, name, rowCount: (columns.get(key)?.rowCount ?? 0) + 1 });
  }
  return [...columns.values()].sort((left, right) => right.rowCount - left.rowCount);
}

export function MatrixScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  const isWide = useIsWide();
  const [siteId, setSiteId] = useState(useSiteSelection().selectedSite?.id);
  const [jobTitle, setJobTitle] = useState<string>();
  const [gapsOnly, setGapsOnly] = useState(false);
  const [searchText, setSearchText] = useState("");
  const [missing, setMissing] = useState<{ employeeId: string; courseName: string } | null>(null);
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = useMatrixQuery({ search, siteId, jobTitle, gapsOnly });
  const allJobs = useJobRequirementsQuery().data;
  const jobs = allJobs?.filter(({ courses }) => courses.length > 0) ?? [];
  const rows = flattenPages(query.data);
  const hasNoRequirements = allJobs && jobs.length + rows.length === 0;
  const isForbidden = parseFailure(query.error).status === 403;
  const openRequirements = {
    label: t("matrix.requirements"),
    icon: "pencil-outline",
    onPress: () => router.push("/roster/requirements"),
  } as const;
  const matrix: MatrixProps = {
    rows,
    onPressRow: ({ id }) => router.push(`/roster/${id}`),
    onPressCell: ({ id }, { status, courseName }) =>
      status ? router.push(`/roster/${id}`) : setMissing({ employeeId: id, courseName }),
    onEndReached: () => query.hasNextPage && !query.isFetching && void query.fetchNextPage(),
  };

  function renderMatrix(): ReactElement {
    if (rows.length > 0 && isWide) return <MatrixGrid {...matrix} courses={listColumns(rows)} />;
    if (rows.length > 0) return <MatrixCards {...matrix} />;
    if (jobs.length > 0) {
      return (
        <EmptyState
          icon="magnify"
          title={t("states.noResults")}
          message={t(gapsOnly && !search ? "matrix.noGaps" : "states.noResultsMessage")}
        />
      );
    }
    return (
      <EmptyState
        icon="view-grid-outline"
        title={t("matrix.emptyTitle")}
        message={t(isAdmin ? "matrix.emptyMessage" : "matrix.emptySupervisorMessage")}
        action={isAdmin ? { ...openRequirements, label: t("matrix.chooseAction") } : undefined}
      />
    );
  }

  return (
    <Screen
      title={t("matrix.title")}
      subtitle={t("matrix.subtitle")}
      layout="list"
      actions={
        isWide && isAdmin ? (
          <Button variant="outline" size="compact" {...openRequirements} />
        ) : undefined
      }
    >
      {!hasNoRequirements && !isForbidden && (
        <>
          <SearchField label={t("roster.search")} value={searchText} onChange={setSearchText} />
          <ChipRow>
            <Chip
              label={t("matrix.gapsOnly")}
              isSelected={gapsOnly}
              onPress={() => setGapsOnly(!gapsOnly)}
            />
            <SiteChip value={siteId} onChange={setSiteId} />
            <OptionChip
              title={t("roster.jobTitle")}
              allLabel={t("matrix.allJobs")}
              options={jobs.map((job) => ({ value: job.jobTitle, label: job.jobTitle }))}
              value={jobTitle}
              onChange={setJobTitle}
            />
            {!isWide && isAdmin && <Chip {...openRequirements} />}
          </ChipRow>
        </>
      )}
      <QueryState query={query}>{renderMatrix}</QueryState>
      {missing && (
        <TrainingSheet
          holder={{ employeeId: missing.employeeId }}
          courseName={missing.courseName}
          onClose={() => setMissing(null)}
        />
      )}
    </Screen>
  );
}
