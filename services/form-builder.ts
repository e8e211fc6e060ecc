import { useQuery } from "@tanstack/react-query";

import { listFormSummaries } from "~/lib/api/generated";
import {
  createFormMutation,
  getFormOptions,
  listFormSummariesQueryKey,
  publishFormMutation,
  updateFormMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";

import { useApiMutation } from "./mutation";
import { usePagedQuery } from "./paged-query";

export const useFormSummariesQuery = () =>
  usePagedQuery(listFormSummariesQueryKey(), (cursor) => listFormSummaries({ query: { cursor } }));

/** Never cached between visits: an editor must start from the stored draft. */
export const useFormDraftQuery = (id: string) =>
  useQuery({ ...getFormOptions({ path: { id } }), gcTime: 0, meta: { isTransient: true } });

export const useCreateForm = () => useApiMutation(createFormMutation(), ["forms"]);
export const useUpdateForm = () => useApiMutation(updateFormMutation(), ["forms"]);
export const usePublishForm = () => useApiMutation(publishFormMutation(), ["forms"]);
