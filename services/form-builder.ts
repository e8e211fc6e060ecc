import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getForm, listFormSummaries, listFormVersions } from "~/lib/api/generated";
import {
  createFormMutation,
  duplicateFormMutation,
  getFormVersionOptions,
  listFormSummariesQueryKey,
  listFormVersionsQueryKey,
  listStarterFormsOptions,
  publishFormMutation,
  restoreFormMutation,
  retireFormMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import { fetchAllPages } from "~/lib/api/pagination";
import { readDraftBackup } from "~/lib/builder/autosave";
import { useCurrentUser } from "~/providers/account";
import { useDeviceServices } from "~/providers/device";

import { useApiMutation } from "./mutation";

const AVAILABILITY_TAGS = ["forms", "schedules"];

export const useFormSummariesQuery = () =>
  useQuery({
    queryKey: listFormSummariesQueryKey(),
    queryFn: () => fetchAllPages(listFormSummaries),
  });

/** The server translates the forms; naming the header puts the language in the query key. */
export function useStarterFormsQuery() {
  const { i18n } = useTranslation();
  return useQuery(listStarterFormsOptions({ headers: { "Accept-Language": i18n.language } }));
}

/** Fetched once for each visit and never refetched, because the editor then owns the draft. */
export function useFormDraftQuery(id: string) {
  const { cacheStorage } = useDeviceServices();
  const backupKey = `form-draft:${useCurrentUser().id}:${id}`;
  return useQuery({
    queryKey: [backupKey],
    queryFn: async () => ({
      stored: (await getForm({ path: { id } })).data,
      backup: await readDraftBackup(cacheStorage, backupKey),
      backupKey,
    }),
    staleTime: "static",
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export const useFormVersionsQuery = (id: string) =>
  useQuery({
    queryKey: listFormVersionsQueryKey({ path: { id } }),
    queryFn: () => fetchAllPages(({ query }) => listFormVersions({ path: { id }, query })),
  });

export const useFormVersionQuery = (id: string, version: number) =>
  useQuery({ ...getFormVersionOptions({ path: { id, version } }), meta: { isTransient: true } });

export const useCreateForm = () => useApiMutation(createFormMutation(), ["forms"]);
export const useDuplicateForm = () => useApiMutation(duplicateFormMutation(), ["forms"]);
export const usePublishForm = () => useApiMutation(publishFormMutation(), AVAILABILITY_TAGS);
export const useRetireForm = () => useApiMutation(retireFormMutation(), AVAILABILITY_TAGS);
export const useRestoreForm = () => useApiMutation(restoreFormMutation(), AVAILABILITY_TAGS);
