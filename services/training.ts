import { useQuery } from "@tanstack/react-query";

import {
  listCourses,
  listExpiringCertifications,
  listJobRequirements,
  listMatrixRows,
  type ListCertificationsData,
  type ListMatrixRowsData,
} from "~/lib/api/generated";
import {
  createTrainingClassMutation,
  createTrainingRecordMutation,
  deleteTrainingRecordMutation,
  listCertificationsOptions,
  listCoursesQueryKey,
  listExpiringCertificationsQueryKey,
  listJobRequirementsQueryKey,
  listMatrixRowsQueryKey,
  setJobRequirementsMutation,
  updateTrainingRecordMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import { fetchAllPages } from "~/lib/api/pagination";

import { useApiMutation } from "./mutation";
import { usePagedQuery } from "./paged-query";

const TAGS = ["roster", "companies", "record_links"];

/** An employee or a vendor company. */
export type Holder = NonNullable<ListCertificationsData["query"]>;

/** Without `holder`, the user's own certifications or their company's. */
export const useCertificationsQuery = (holder?: Holder, enabled = true) =>
  useQuery({ ...listCertificationsOptions({ query: holder }), enabled });

export const useExpiringQuery = (siteId: string | undefined) =>
  usePagedQuery(listExpiringCertificationsQueryKey({ query: { siteId } }), (cursor) =>
    listExpiringCertifications({ query: { siteId, cursor } }),
  );

export const useCoursesQuery = (enabled = true) =>
  useQuery({ queryKey: listCoursesQueryKey(), queryFn: () => fetchAllPages(listCourses), enabled });

export const useJobRequirementsQuery = () =>
  useQuery({
    queryKey: listJobRequirementsQueryKey(),
    queryFn: () => fetchAllPages(listJobRequirements),
  });

export const useMatrixQuery = (query: ListMatrixRowsData["query"]) =>
  usePagedQuery(listMatrixRowsQueryKey({ query }), (cursor) =>
    listMatrixRows({ query: { ...query, cursor } }),
  );

export const useCreateTrainingRecord = () => useApiMutation(createTrainingRecordMutation(), TAGS);
export const useCreateTrainingClass = () => useApiMutation(createTrainingClassMutation(), TAGS);
export const useUpdateTrainingRecord = () => useApiMutation(updateTrainingRecordMutation(), TAGS);
export const useDeleteTrainingRecord = () => useApiMutation(deleteTrainingRecordMutation(), TAGS);
export const useSetJobRequirements = () => useApiMutation(setJobRequirementsMutation(), TAGS);
