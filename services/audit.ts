import { listAuditEntries, type ListAuditEntriesData } from "~/lib/api/generated";
import { listAuditEntriesQueryKey } from "~/lib/api/generated/@tanstack/react-query.gen";

import { usePagedQuery } from "./paged-query";

export const useAuditEntriesQuery = (query: ListAuditEntriesData["query"]) =>
  usePagedQuery(listAuditEntriesQueryKey({ query }), (cursor) =>
    listAuditEntries({ query: { ...query, cursor } }),
  );
