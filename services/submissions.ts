import { useQuery } from "@tanstack/react-query";

import { listSubmissions, type ListSubmissionsData } from "~/lib/api/generated";
import {
  approveSubmissionMutation,
  getSubmissionOptions,
  listSubmissionsQueryKey,
  rejectSubmissionMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";

import { useApiMutation } from "./mutation";
import { usePagedQuery } from "./paged-query";

export const useSubmissionsQuery = (query: ListSubmissionsData["query"]) =>
  usePagedQuery(listSubmissionsQueryKey({ query }), (cursor) =>
    listSubmissions({ query: { ...query, cursor } }),
  );

export const useSubmissionQuery = (id: string) => useQuery(getSubmissionOptions({ path: { id } }));

export const useApproveSubmission = () =>
  useApiMutation(approveSubmissionMutation(), ["submissions"]);

export const useRejectSubmission = () =>
  useApiMutation(rejectSubmissionMutation(), ["submissions"]);
