import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { listEmployees, type ListEmployeesData } from "~/lib/api/generated";
import {
  createEmployeeMutation,
  getEmployeeOptions,
  getRosterSummaryOptions,
  listEmployeesQueryKey,
  updateEmployeeMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";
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

export const useEmployeeQuery = (id: string) => useQuery(getEmployeeOptions({ path: { id } }));
export const useCreateEmployee = () => useApiMutation(createEmployeeMutation(), TAGS);
export const useUpdateEmployee = () => useApiMutation(updateEmployeeMutation(), TAGS);
