import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";

import {
  listArchives,
  listReports,
  runReport,
  type ArchiveOutput,
  type DatePreset,
  type ReportQuery,
  type Role,
} from "~/lib/api/generated";
import {
  createArchiveMutation,
  createReportMutation,
  deleteReportMutation,
  getReportOptions,
  getReportOverviewOptions,
  getReportSourceOptions,
  listArchivesQueryKey,
  listReportSourcesOptions,
  listReportsQueryKey,
  updateReportMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import { fetchAllPages } from "~/lib/api/pagination";
import { MANAGER_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";

import { useApiMutation } from "./mutation";
import { usePagedQuery } from "./paged-query";

export const REPORT_ROLES: Role[] = [...MANAGER_ROLES, "client"];
const TAGS = ["reports"];
// Filters on answers can scan hundreds of thousands of submissions.
const SCAN_TIMEOUT_MS = 90_000;
// The overview costs too much to refetch on each live event.
const OVERVIEW_POLL_INTERVAL_MS = 30_000;
const ARCHIVE_POLL_INTERVAL_MS = 3000;

export const useCreateReport = () => useApiMutation(createReportMutation(), TAGS);
export const useUpdateReport = () => useApiMutation(updateReportMutation(), TAGS);
export const useDeleteReport = () => useApiMutation(deleteReportMutation(), TAGS);
export const useCreateArchive = () => useApiMutation(createArchiveMutation(), TAGS);
export const useSavedReportQuery = (id: string) => useQuery(getReportOptions({ path: { id } }));

export function useSavedReportsQuery() {
  return useQuery({
    queryKey: listReportsQueryKey(),
    queryFn: () => fetchAllPages(listReports),
    enabled: useHasRole(REPORT_ROLES),
    // No live event covers saved reports, so they are refetched when their screen is shown again.
    subscribed: useIsFocused(),
  });
}

export function useReportSourcesQuery() {
  return useQuery({ ...listReportSourcesOptions(), select: (page) => page.items });
}

/** The server names the columns; naming the header puts the language in the query key. */
export function useReportSourceQuery(id: string) {
  const headers = { "Accept-Language": useTranslation().i18n.language };
  return useQuery(getReportSourceOptions({ path: { id }, headers }));
}

export function useOverviewQuery(query: { datePreset: DatePreset; siteId?: string }) {
  return useQuery({
    ...getReportOverviewOptions({ query, timeout: SCAN_TIMEOUT_MS }),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    refetchInterval: OVERVIEW_POLL_INTERVAL_MS,
  });
}

/** Only the results of saved reports are kept for offline use. */
export function useReportResultsQuery(body: ReportQuery, { isSaved }: { isSaved: boolean }) {
  return useInfiniteQuery({
    queryKey: [{ _id: "runReport", tags: TAGS, body }],
    async queryFn({ pageParam: cursor, signal }) {
      return (await runReport({ body, query: { cursor }, signal, timeout: SCAN_TIMEOUT_MS })).data;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    meta: { isTransient: !isSaved },
  });
}

export function isArchivePending({ status }: ArchiveOutput): boolean {
  return status === "queued" || status === "building";
}

/** Polls during a build, because its live events go to the requester only. */
export function useArchivesQuery() {
  return usePagedQuery(listArchivesQueryKey(), (cursor) => listArchives({ query: { cursor } }), {
    getPollInterval: (archives) => archives.some(isArchivePending) && ARCHIVE_POLL_INTERVAL_MS,
  });
}
