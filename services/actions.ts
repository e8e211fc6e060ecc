import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { isConnectionFailure } from "~/lib/api/errors";
import {
  listActions,
  listColleagues,
  type ActionClosure,
  type ActionDetail,
  type ActionInput,
  type ActionSummary,
  type ListActionsData,
} from "~/lib/api/generated";
import {
  countActionsOptions,
  getActionOptions,
  listActionsQueryKey,
  listColleaguesQueryKey,
  updateActionMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import { fetchAllPages, flattenPages } from "~/lib/api/pagination";
import type { LocalFile } from "~/lib/device/types";
import { STAFF_ROLES } from "~/lib/roles";
import type { RequestItem } from "~/lib/sync/items";
import { useCurrentUser, useHasRole } from "~/providers/account";

import { useApiMutation } from "./mutation";
import { useEnqueueRequest, useOutboxItems } from "./outbox";
import { usePagedQuery } from "./paged-query";

const TAGS = ["actions", "equipment"];
const CREATE_URL = "/actions";

function getCloseUrl(id: string): string {
  return `/actions/${id}/close`;
}

export const useActionsQuery = (query: ListActionsData["query"]) =>
  usePagedQuery(
    listActionsQueryKey({ query }),
    (cursor) => listActions({ query: { ...query, cursor } }),
    {
      enabled: useHasRole(STAFF_ROLES),
    },
  );

export const useAssignedActionsQuery = () =>
  useActionsQuery({ status: "open", assigneeId: useCurrentUser().id });

export function useSubmissionActionsQuery(submissionId: string) {
  const query = { submissionId };
  return useQuery({
    queryKey: listActionsQueryKey({ query }),
    queryFn: () => fetchAllPages((page) => listActions({ query: { ...query, ...page.query } })),
  });
}

/** An action whose detail fields are missing while only its list row is on the device. */
export type StoredAction = ActionSummary & Partial<ActionDetail>;

/** Without a connection, falls back on the open list's row, so that the action can be closed. */
export function useActionQuery(id: string) {
  const { data: detail, error, refetch } = useQuery(getActionOptions({ path: { id } }));
  const openActions = flattenPages(useActionsQuery({ status: "open" }).data);
  const summary = openActions.find((action) => action.id === id);
  const data: StoredAction | undefined =
    detail ?? (isConnectionFailure(error) ? summary : undefined);
  return { data, error, refetch };
}

export const useActionCountsQuery = () =>
  useQuery({ ...countActionsOptions(), enabled: useHasRole(STAFF_ROLES) });

/** Whole, so that an action can be assigned offline. */
export const useAssigneesQuery = () =>
  useQuery({
    queryKey: listColleaguesQueryKey(),
    queryFn: () => fetchAllPages(listColleagues),
    enabled: useHasRole(STAFF_ROLES),
  });

/** Returns a lookup of names, which gives "" for someone whom the user cannot assign. */
export function useAssigneeNames(): (userId: string) => string {
  const currentUser = useCurrentUser();
  const colleagues = useAssigneesQuery().data ?? [currentUser];
  return (userId) => colleagues.find(({ id }) => id === userId)?.name ?? "";
}

export const useUpdateAction = () => useApiMutation(updateActionMutation(), TAGS);

function buildPhotoFiles(photoIds: string[] = []): LocalFile[] {
  return photoIds.map((id) => ({ id, kind: "photo" }));
}

/** Returns a function that queues a new action, with or without a connection. */
export function useRaiseAction(): (input: Omit<ActionInput, "id">) => Promise<void> {
  const enqueueRequest = useEnqueueRequest();
  return (input) => {
    const id = randomUUID();
    const files = buildPhotoFiles(input.photoIds);
    return enqueueRequest({
      id,
      title: input.description,
      url: CREATE_URL,
      body: { ...input, id },
      tags: TAGS,
      files,
    });
  };
}

/** Returns a function that queues an action's closure, with or without a connection. */
export function useCloseAction(): (action: ActionSummary, closure: ActionClosure) => Promise<void> {
  const enqueueRequest = useEnqueueRequest();
  return ({ id, description }, body) =>
    enqueueRequest({
      id,
      title: description,
      url: getCloseUrl(id),
      body,
      tags: TAGS,
      files: buildPhotoFiles(body.photoIds),
    });
}

/** The actions and closures on this device that the server has not confirmed. */
export function useUnsentActions(): { raised: ActionInput[]; closures: RequestItem[] } {
  const requests = useOutboxItems().filter((item) => item.type === "request");
  return {
    raised: requests.filter(({ url }) => url === CREATE_URL).map(({ body }) => body as ActionInput),
    closures: requests.filter(({ id, url }) => url === getCloseUrl(id)),
  };
}
