import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { getActionOptions } from "~/lib/api/generated/@tanstack/react-query.gen";
import { STAFF_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";

import { useActionsQuery, useAssignedActionsQuery, useAssigneesQuery } from "./actions";
import { useFormsQuery } from "./forms";
import { useNotificationsQuery } from "./notifications";
import { useEquipmentCatalogueQuery } from "./record-links";
import { useSitesQuery } from "./sites";

interface OfflineContents {
  /** The number of records of each type on this device; undefined for none or no access. */
  counts: Record<"forms" | "sites" | "people" | "equipment", number | undefined>;
  /** When the oldest of them was fetched, in epoch milliseconds; 0 until all have been. */
  syncedAt: number;
}

/** Keeps what offline work needs in the persisted cache, before any screen asks for it. */
export function useFetchAhead(): OfflineContents {
  const queryClient = useQueryClient();
  const assignedActions = useAssignedActionsQuery().data?.pages[0]?.items;
  useActionsQuery({ status: "open" });
  useNotificationsQuery({ unreadOnly: false });

  useEffect(() => {
    for (const { id } of assignedActions ?? []) {
      void queryClient.prefetchQuery({
        ...getActionOptions({ path: { id } }),
        staleTime: Infinity,
      });
    }
  }, [assignedActions, queryClient]);

  const forms = useFormsQuery();
  const sites = useSitesQuery();
  const people = useAssigneesQuery();
  const equipment = useEquipmentCatalogueQuery({ enabled: useHasRole(STAFF_ROLES) });
  const enabledQueries = [forms, sites, people, equipment].filter((query) => query.isEnabled);
  return {
    counts: {
      forms: forms.data?.length,
      sites: sites.data?.length,
      people: people.data?.length,
      equipment: equipment.data?.records.length,
    },
    syncedAt: Math.min(...enabledQueries.map((query) => query.dataUpdatedAt)),
  };
}
