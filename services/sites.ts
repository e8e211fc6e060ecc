import { queryOptions, useQuery } from "@tanstack/react-query";

import { listSites, type SiteOutput } from "~/lib/api/generated";
import {
  createSiteMutation,
  listSitesQueryKey,
  updateSiteMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import { fetchAllPages } from "~/lib/api/pagination";
import { usePreferencesStore } from "~/lib/store/preferences";
import { useCurrentUser } from "~/providers/account";

import { useApiMutation } from "./mutation";

function getSitesOptions() {
  return queryOptions({ queryKey: listSitesQueryKey(), queryFn: () => fetchAllPages(listSites) });
}

export const useSitesQuery = () => useQuery(getSitesOptions());
export const useCreateSite = () => useApiMutation(createSiteMutation(), ["sites", "companies"]);
export const useUpdateSite = () => useApiMutation(updateSiteMutation(), ["sites", "companies"]);

export function useActiveSites(): SiteOutput[] {
  return useSitesQuery().data?.filter((site) => site.active) ?? [];
}

/** Returns a lookup of site names, which gives "" for a site that the user cannot see. */
export function useSiteNames(): (siteId: string) => string {
  const names = new Map(useSitesQuery().data?.map((site) => [site.id, site.name]));
  return (siteId) => names.get(siteId) ?? "";
}

interface SiteSelection {
  sites: SiteOutput[];
  /** Null means all of the user's sites. */
  selectedSite: SiteOutput | null;
  selectSite(siteId: string | null): void;
}

export function useSiteSelection(): SiteSelection {
  const userId = useCurrentUser().id;
  const sites = useActiveSites();
  const selectedId = usePreferencesStore((state) => state.selectedSiteIds[userId]);
  return {
    sites,
    selectedSite: sites.find((site) => sites.length === 1 || site.id === selectedId) ?? null,
    selectSite: (siteId) =>
      usePreferencesStore.setState(({ selectedSiteIds }) => ({
        selectedSiteIds: { ...selectedSiteIds, [userId]: siteId },
      })),
  };
}
