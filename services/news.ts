import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { listNews, markNewsRead, type NewsOutput } from "~/lib/api/generated";
import {
  createNewsPostMutation,
  getNewsPostOptions,
  listNewsOptions,
  listNewsQueryKey,
  removeNewsPostMutation,
  updateNewsPostMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import { flattenPages } from "~/lib/api/pagination";
import { invalidateTags } from "~/lib/api/query-cache";
import { useIsOnline } from "~/lib/hooks/use-is-online";
import { STAFF_ROLES } from "~/lib/roles";
import { updateReadingIds, useReadingIds } from "~/lib/store/reading";
import { useCurrentUser, useHasRole } from "~/providers/account";
import { useDeviceServices } from "~/providers/device";

import { useApiMutation } from "./mutation";
import { usePagedQuery } from "./paged-query";

const TAGS = ["news"];
const MAX_UNREAD_COUNT = 99;
const MAX_RECEIPT_BATCH_SIZE = 1000;
const MAX_RECEIPT_RETRY_COUNT = 3;

export const useCreateNewsPost = () => useApiMutation(createNewsPostMutation(), TAGS);
export const useUpdateNewsPost = () => useApiMutation(updateNewsPostMutation(), TAGS);

/** Refetches only the lists, because the removed post would answer 404. */
export function useRemoveNewsPost() {
  const queryClient = useQueryClient();
  return useMutation({
    ...removeNewsPostMutation(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: listNewsQueryKey() }),
  });
}

export function useNewsFeedQuery() {
  const enabled = useHasRole(STAFF_ROLES);
  return usePagedQuery(listNewsQueryKey(), (cursor) => listNews({ query: { cursor } }), {
    enabled,
  });
}

/** Returns a lookup that also counts the posts read on this device since the last fetch. */
export function useUnreadLookup(): (post: NewsOutput) => boolean {
  const readIds = useReadingIds("unsentReadPostIds", useCurrentUser().id);
  return (post) => post.unread && !readIds.includes(post.id);
}

function useUnreadPageQuery() {
  return useQuery({
    ...listNewsOptions({ query: { unreadOnly: true, limit: MAX_UNREAD_COUNT } }),
    enabled: useHasRole(STAFF_ROLES),
  });
}

export function useUnreadNewsQuery() {
  const isUnread = useUnreadLookup();
  const { data, error, refetch } = useUnreadPageQuery();
  return { data: data?.items.filter(isUnread), hasMore: Boolean(data?.nextCursor), error, refetch };
}

/** Falls back on the lists' copy of the post, so that it opens at once and offline. */
export function useNewsPostQuery(id: string, { enabled }: { enabled: boolean }) {
  const query = useQuery({
    ...getNewsPostOptions({ path: { id } }),
    meta: { isTransient: true },
    enabled,
  });
  const feedPosts = flattenPages(useNewsFeedQuery().data);
  const listedPosts = [...feedPosts, ...(useUnreadPageQuery().data?.items ?? [])];
  const data = query.data ?? listedPosts.find((post) => post.id === id);
  return { data, error: query.error, refetch: query.refetch };
}

/** Receipts bypass the upload queue: reading a post offline is not unsent work. */
export function recordPostsRead(userId: string, postIds: string[]): void {
  updateReadingIds("unsentReadPostIds", userId, (ids) => [...new Set([...ids, ...postIds])]);
}

/** Sends recorded read receipts whenever there is a connection. Mount it once. */
export function useReadReceiptSync(): void {
  const userId = useCurrentUser().id;
  const { session } = useDeviceServices();
  const queryClient = useQueryClient();
  const unsentIds = useReadingIds("unsentReadPostIds", userId);
  const isOnline = useIsOnline();
  const { mutate: sendReceipts } = useMutation({
    retry: MAX_RECEIPT_RETRY_COUNT,
    async mutationFn(postIds: string[]) {
      // A retry after sign-out must not use the next user's token.
      await markNewsRead({ auth: () => session.getToken(userId), body: { postIds } });
      await invalidateTags(queryClient, TAGS);
      updateReadingIds("unsentReadPostIds", userId, (ids) =>
        ids.filter((id) => !postIds.includes(id)),
      );
    },
  });
  useEffect(() => {
    if (isOnline && unsentIds.length > 0) sendReceipts(unsentIds.slice(0, MAX_RECEIPT_BATCH_SIZE));
  }, [isOnline, sendReceipts, unsentIds]);
}
