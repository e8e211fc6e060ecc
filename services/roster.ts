import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from "@tanstack/react-query";

import { listEmployees, type EmployeeOutput, type ListEmployeesData } from "~/lib/api/generated";
import {
  createEmployeeMutation,
  getEmployeeOptions,
  getRosterSummaryOptions,
  listEmployeesQueryKey,
  updateEmployeeMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import type { Page } from "~/lib/api/pagination";
import { MANAGER_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";

import { useApiMutation } from "./mutation";
import { usePagedQuery } from "./paged-query";

const TAGS = ["roster", "record_links"];

export const useEmployeesQuery = (query: ListEmployeesData["query"], enabled = true) =>
  usePagedQuery(
    listEmployeesQueryKey({ query }),
    (cursor) => listEmployees({ query: { ...query, cursor } }),
    { enabled },
  );

export const useRosterSummaryQuery = (siteId: string | undefined) =>
  useQuery({
    ...getRosterSummaryOptions({ query: { siteId } }),
    placeholderData: keepPreviousData,
    enabled: useHasRole(MANAGER_ROLES),
  });

/** Falls back to the employee's row in a cached list, so that it opens at once and offline. */
export function useEmployeeQuery(id: string) {
  const { data, error, refetch } = useQuery(getEmployeeOptions({ path: { id } }));
  const queryClient = useQueryClient();
  const findListed = () =>
    queryClient
      .getQueriesData<InfiniteData<Page<EmployeeOutput>>>({ queryKey: listEmployeesQueryKey() })
      .flatMap(([, list]) => list?.pages?.flatMap((page) => page.items) ?? [])
      .find((employee) => employee.id === id);
  return { data: data ?? findListed(), error, refetch };
}

export const useCreateEmployee = () => useApiMutation(createEmployeeMutation(), TAGS);
export const useUpdateEmployee = () => useApiMutation(updateEmployeeMutation(), TAGS);
