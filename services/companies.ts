import { useQuery } from "@tanstack/react-query";

import { listCompanies } from "~/lib/api/generated";
import {
  createCompanyMutation,
  getCompanyOptions,
  listCompaniesQueryKey,
  updateCompanyMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import { fetchAllPages } from "~/lib/api/pagination";

import { useApiMutation } from "./mutation";

const TAGS = ["companies", "sites", "roster", "record_links"];

export const useCompaniesQuery = (enabled = true) =>
  useQuery({
    queryKey: listCompaniesQueryKey(),
    queryFn: () => fetchAllPages(listCompanies),
    enabled,
  });

/** Falls back to the company's row in the cached list, so that it opens at once and offline. */
export function useCompanyQuery(id: string) {
  const { data, error, refetch } = useQuery(getCompanyOptions({ path: { id } }));
  const listed = useCompaniesQuery(false).data?.find((company) => company.id === id);
  return { data: data ?? listed, error, refetch };
}

export const useCreateCompany = () => useApiMutation(createCompanyMutation(), TAGS);
export const useUpdateCompany = () => useApiMutation(updateCompanyMutation(), TAGS);

/** Returns a lookup of company names, which gives "" for null or an unknown id. */
export function useCompanyNames(): (companyId: string | null) => string {
  const names = new Map(useCompaniesQuery().data?.map((company) => [company.id, company.name]));
  return (companyId) => names.get(companyId ?? "") ?? "";
}
