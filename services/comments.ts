import { useQuery } from "@tanstack/react-query";

import { isConnectionFailure } from "~/lib/api/errors";
import { listComments, type CommentInput } from "~/lib/api/generated";
import {
  createCommentMutation,
  listCommentsQueryKey,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import { fetchAllPages } from "~/lib/api/pagination";
import type { RequestItem } from "~/lib/sync/items";

import { useApiMutation } from "./mutation";
import { useEnqueueRequest, useOutboxItems } from "./outbox";

const TAGS = ["submissions"];

function getCommentsUrl(submissionId: string): string {
  return `/submissions/${submissionId}/comments`;
}

export const useCommentsQuery = (id: string) =>
  useQuery({
    queryKey: listCommentsQueryKey({ path: { id } }),
    queryFn: () => fetchAllPages((options) => listComments({ ...options, path: { id } })),
  });

/** The submission's comments that are still on this device, oldest first. */
export function useUnsentComments(submissionId: string): RequestItem[] {
  return useOutboxItems()
    .filter((item) => item.type === "request")
    .filter((item) => item.url === getCommentsUrl(submissionId))
    .reverse();
}

/** Returns a function that sends a comment, or queues it under `title` without a connection. */
export function useAddComment(submissionId: string, title: string) {
  const { mutateAsync } = useApiMutation(createCommentMutation(), TAGS);
  const enqueueRequest = useEnqueueRequest();
  return async (body: Required<CommentInput>): Promise<"sent" | "queued"> => {
    try {
      await mutateAsync({ path: { id: submissionId }, body });
      return "sent";
    } catch (error) {
      if (!isConnectionFailure(error)) throw error;
      const url = getCommentsUrl(submissionId);
      await enqueueRequest({ id: body.id, title, url, body, tags: TAGS });
      return "queued";
    }
  };
}
