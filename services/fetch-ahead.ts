import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { getActionOptions } from "~/lib/api/generated/@tanstack/react-query.gen";
import { STAFF_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";

import { useActionsQuery, useAssignedActionsQuery, useAssigneesQuery } from "./actions";
import { useFormsQuery } from "./forms";
import { useEquipmentCatalogueQuery } from "./record-links";
import { useSitesQuery } from "./sites";

/** The number of records of each type that are on this device; undefined for none or no access. */
export type OfflineCounts = Record<"forms" | "sites" | "people" | "equipment", number | undefined>;

/** Keeps what offline work needs in the persisted cache, before any screen asks for it. */
export function useFetchAhead(): OfflineCounts {
  const queryClient = useQueryClient();
  const assignedActions = useAssignedActionsQuery().data?.pages[0]?.items;
  useActionsQuery({ status: "open" });

  useEffect(() => {
    for (const { id } of assignedActions ?? []) {
      void queryClient.prefetchQuery({
        ...getActionOptions({ path: { id } }),
        staleTime: Infinity,
      });
    }
  }, [assignedActions, queryClient]);

  return {
    forms: useFormsQuery().data?.length,
    sites: useSitesQuery().data?.length,
    people: useAssigneesQuery().data?.length,
    equipment: useEquipmentCatalogueQuery({ enabled: useHasRole(STAFF_ROLES) }).data?.records
      .length,
  };
}
