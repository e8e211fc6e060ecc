import { useQuery } from "@tanstack/react-query";

import { listEmployeeEvents, listUnmatchedTags } from "~/lib/api/generated";
import {
  createTagAssignmentMutation,
  getEquipmentLastSeenOptions,
  listEmployeeEventsQueryKey,
  listUnmatchedTagsQueryKey,
} from "~/lib/api/generated/@tanstack/react-query.gen";

import { useApiMutation } from "./mutation";
import { usePagedQuery } from "./paged-query";

// Devices report far too often for live events, so an open item polls instead.
const LAST_SEEN_INTERVAL_MS = 10_000;

export const useLastSeenQuery = (id: string, { isPolling }: { isPolling: boolean }) =>
  useQuery({
    ...getEquipmentLastSeenOptions({ path: { id } }),
    refetchInterval: isPolling && LAST_SEEN_INTERVAL_MS,
  });

export const useEmployeeEventsQuery = (id: string, { enabled }: { enabled: boolean }) =>
  usePagedQuery(
    listEmployeeEventsQueryKey({ path: { id } }),
    (cursor) => listEmployeeEvents({ path: { id }, query: { cursor } }),
    { enabled },
  );

export const useUnmatchedTagsQuery = () =>
  usePagedQuery(listUnmatchedTagsQueryKey(), async (cursor) => {
    const { data } = await listUnmatchedTags({ query: { cursor } });
    return { data: { ...data, items: data.items.map((tag) => ({ ...tag, id: tag.tagKey })) } };
  });

export const useAssignTag = () =>
  useApiMutation(createTagAssignmentMutation(), [
    "device_events",
    "equipment",
    "record_links",
    "roster",
  ]);
