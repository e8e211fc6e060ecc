import { keepPreviousData, useQuery } from "@tanstack/react-query";

import {
  listCompanies,
  listSchedulableForms,
  listScheduleOccurrences,
  listSchedules,
  type CountScheduleOccurrencesData,
  type ListScheduleOccurrencesData,
} from "~/lib/api/generated";
import {
  countScheduleOccurrencesOptions,
  createScheduleMutation,
  listCompaniesQueryKey,
  listDueSchedulesOptions,
  listSchedulableFormsQueryKey,
  listScheduleOccurrencesQueryKey,
  listSchedulesQueryKey,
  stopScheduleMutation,
  updateScheduleMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import { fetchAllPages } from "~/lib/api/pagination";
import { useHasRole } from "~/providers/account";

import { useApiMutation } from "./mutation";
import { usePagedQuery } from "./paged-query";

export type OccurrenceFilters = CountScheduleOccurrencesData["query"];

export const useDueSchedulesQuery = () =>
  useQuery({ ...listDueSchedulesOptions(), enabled: !useHasRole(["client"]) });

export const useSchedulesQuery = (formId?: string) =>
  usePagedQuery(listSchedulesQueryKey({ query: { formId } }), (cursor) =>
    listSchedules({ query: { formId, cursor } }),
  );

export function useOccurrencesQuery(query: ListScheduleOccurrencesData["query"]) {
  return usePagedQuery(listScheduleOccurrencesQueryKey({ query }), (cursor) =>
    listScheduleOccurrences({ query: { ...query, cursor } }),
  );
}

export const useOccurrenceCountsQuery = (query: OccurrenceFilters) =>
  useQuery({ ...countScheduleOccurrencesOptions({ query }), placeholderData: keepPreviousData });

export const useSchedulableFormsQuery = () =>
  useQuery({
    queryKey: listSchedulableFormsQueryKey(),
    queryFn: () => fetchAllPages(listSchedulableForms),
  });

export const useAssignableVendorsQuery = () =>
  useQuery({
    queryKey: [...listCompaniesQueryKey(), "assignable"],
    queryFn: async () =>
      (await fetchAllPages(listCompanies)).filter(({ kind }) => kind === "vendor"),
    meta: { isTransient: true },
  });

export const useCreateSchedule = () => useApiMutation(createScheduleMutation(), ["schedules"]);
export const useUpdateSchedule = () => useApiMutation(updateScheduleMutation(), ["schedules"]);
export const useStopSchedule = () => useApiMutation(stopScheduleMutation(), ["schedules"]);
