import type { QueryResult } from "~/components/ui/query-state";

/** For one section of a screen: cached data shows without repeating the screen's offline notice. */
export function omitStaleError<Data>({
  data,
  error,
  refetch,
}: QueryResult<Data>): QueryResult<Data> {
  return { data, refetch, error: data === undefined ? error : null };
}
