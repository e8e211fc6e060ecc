import { useQuery } from "@tanstack/react-query";

import { listForms, type PublishedForm } from "~/lib/api/generated";
import { listFormsQueryKey } from "~/lib/api/generated/@tanstack/react-query.gen";
import { fetchAllPages } from "~/lib/api/pagination";

import { useSiteSelection, useSitesQuery } from "./sites";

/** Every form that the user may fill in, whole, so that each one opens offline. */
export const useFormsQuery = () =>
  useQuery({ queryKey: listFormsQueryKey(), queryFn: () => fetchAllPages(listForms) });

export function isFormForSite({ siteIds = [] }: PublishedForm, siteId: string): boolean {
  return siteIds.length === 0 || siteIds.includes(siteId);
}

/** The forms for the selected site, or for any of the user's active sites. */
export function useSiteFormsQuery() {
  const { sites, selectedSite } = useSiteSelection();
  const sitesQuery = useSitesQuery();
  const { data, error, refetch } = useFormsQuery();
  const isAvailable = (form: PublishedForm): boolean =>
    (selectedSite ? [selectedSite] : sites).some((site) => isFormForSite(form, site.id));
  return {
    data: sitesQuery.data && data?.filter(isAvailable),
    error: error ?? sitesQuery.error,
    refetch: () => Promise.all([refetch(), sitesQuery.refetch()]),
  };
}
