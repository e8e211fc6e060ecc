import { useQuery } from "@tanstack/react-query";

import { listNotifications, type ListNotificationsData } from "~/lib/api/generated";
import {
  countUnreadNotificationsOptions,
  listNotificationsQueryKey,
  markAllNotificationsReadMutation,
  markNotificationReadMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";

import { useApiMutation } from "./mutation";
import { usePagedQuery } from "./paged-query";

export const useNotificationsQuery = (query: ListNotificationsData["query"]) =>
  usePagedQuery(listNotificationsQueryKey({ query }), (cursor) =>
    listNotifications({ query: { ...query, cursor } }),
  );

export const useUnreadCount = () => useQuery(countUnreadNotificationsOptions()).data?.count ?? 0;

export const useMarkNotificationRead = () =>
  useApiMutation(markNotificationReadMutation(), ["notifications"]);

export const useMarkAllNotificationsRead = () =>
  useApiMutation(markAllNotificationsReadMutation(), ["notifications"]);
