import { useQuery } from "@tanstack/react-query";

import { listEquipmentHistory, type EquipmentHistoryKind } from "~/lib/api/generated";
import {
  createEquipmentMutation,
  getEquipmentOptions,
  listEquipmentHistoryQueryKey,
  setServiceStatusMutation,
  updateEquipmentMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";

import { useFormSummariesQuery } from "./form-builder";
import { useApiMutation } from "./mutation";
import { usePagedQuery } from "./paged-query";

const EQUIPMENT_TAGS = ["equipment", "record_links", "device_events"];

export const useEquipmentQuery = (id: string) => useQuery(getEquipmentOptions({ path: { id } }));

export const useEquipmentHistoryQuery = (id: string, kind: EquipmentHistoryKind | undefined) =>
  usePagedQuery(listEquipmentHistoryQueryKey({ path: { id }, query: { kind } }), (cursor) =>
    listEquipmentHistory({ path: { id }, query: { kind, cursor } }),
  );

/** The forms that an admin can choose for inspections. */
export const useInspectionForms = () =>
  (useFormSummariesQuery().data ?? []).filter(
    ({ status, hasEquipmentField }) => status === "published" && hasEquipmentField,
  );

export const useCreateEquipment = () => useApiMutation(createEquipmentMutation(), EQUIPMENT_TAGS);
export const useUpdateEquipment = () => useApiMutation(updateEquipmentMutation(), EQUIPMENT_TAGS);
export const useSetServiceStatus = () => useApiMutation(setServiceStatusMutation(), EQUIPMENT_TAGS);
