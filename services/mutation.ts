import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from "@tanstack/react-query";

import { invalidateTags } from "~/lib/api/query-cache";

/**
 * Runs a generated mutation, then refetches the queries that have one of the OpenAPI `tags`.
 * It refetches after a failure too, because a conflict means that the cached record is stale.
 */
export function useApiMutation<Data, Failure, Variables>(
  options: UseMutationOptions<Data, Failure, Variables>,
  tags: string[],
): UseMutationResult<Data, Failure, Variables> {
  const queryClient = useQueryClient();
  return useMutation({ ...options, onSettled: () => invalidateTags(queryClient, tags) });
}
