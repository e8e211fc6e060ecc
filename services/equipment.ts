import { useQuery } from "@tanstack/react-query";

import {
  listEquipmentHistory,
  listFormSummaries,
  type EquipmentHistoryKind,
} from "~/lib/api/generated";
import {
  createEquipmentMutation,
  getEquipmentOptions,
  listEquipmentHistoryQueryKey,
  listFormSummariesQueryKey,
  setServiceStatusMutation,
  updateEquipmentMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import { fetchAllPages } from "~/lib/api/pagination";

import { useFormsQuery } from "./forms";
import { useApiMutation } from "./mutation";
import { usePagedQuery } from "./paged-query";

const EQUIPMENT_TAGS = ["equipment", "record_links", "device_events"];

export const useEquipmentQuery = (id: string) => useQuery(getEquipmentOptions({ path: { id } }));

export const useEquipmentHistoryQuery = (id: string, kind: EquipmentHistoryKind | undefined) =>
  usePagedQuery(listEquipmentHistoryQueryKey({ path: { id }, query: { kind } }), (cursor) =>
    listEquipmentHistory({ path: { id }, query: { kind, cursor } }),
  );

/**
 * The published forms that an admin can choose for inspections. The fields of a form outside the
 * admin's audience are not on the device, so it is offered and the server checks it.
 */
export function useInspectionForms(): { id: string; title: string }[] {
  const summaries = useQuery({
    queryKey: [...listFormSummariesQueryKey(), "all"],
    queryFn: () => fetchAllPages(listFormSummaries),
  });
  const unsuitableIds = (useFormsQuery().data ?? [])
    .filter(({ fields }) => !fields.some((field) => field.linkEntity === "equipment"))
    .map((form) => form.id);
  return (summaries.data ?? []).filter(
    ({ id, status }) => status === "published" && !unsuitableIds.includes(id),
  );
}

export const useCreateEquipment = () => useApiMutation(createEquipmentMutation(), EQUIPMENT_TAGS);
export const useUpdateEquipment = () => useApiMutation(updateEquipmentMutation(), EQUIPMENT_TAGS);
export const useSetServiceStatus = () => useApiMutation(setServiceStatusMutation(), EQUIPMENT_TAGS);
