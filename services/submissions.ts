import { useQuery } from "@tanstack/react-query";

import { listSubmissions, listSubmittedForms, type ListSubmissionsData } from "~/lib/api/generated";
import {
  approveSubmissionMutation,
  countSubmissionsOptions,
  getSubmissionOptions,
  listSubmissionsQueryKey,
  listSubmittedFormsQueryKey,
  rejectSubmissionMutation,
  signOffSubmissionMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import { fetchAllPages } from "~/lib/api/pagination";

import { useApiMutation } from "./mutation";
import { usePagedQuery } from "./paged-query";

export const useSubmissionsQuery = (query: ListSubmissionsData["query"], { enabled = true } = {}) =>
  usePagedQuery(
    listSubmissionsQueryKey({ query }),
    (cursor) => listSubmissions({ query: { ...query, cursor } }),
    { enabled },
  );

export const useSubmissionQuery = (id: string) => useQuery(getSubmissionOptions({ path: { id } }));

export const useSubmissionCountsQuery = () => useQuery(countSubmissionsOptions());

export const useSubmittedFormsQuery = () =>
  useQuery({
    queryKey: listSubmittedFormsQueryKey(),
    queryFn: () => fetchAllPages(listSubmittedForms),
  });

export const useApproveSubmission = () =>
  useApiMutation(approveSubmissionMutation(), ["submissions"]);

export const useRejectSubmission = () =>
  useApiMutation(rejectSubmissionMutation(), ["submissions"]);

export const useSignOffSubmission = () =>
  useApiMutation(signOffSubmissionMutation(), ["submissions"]);
