import { useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { HttpError } from "~/lib/api/errors";
import {
  listDocumentAudience,
  listDocuments,
  listDocumentVersions,
  listVersionAcknowledgements,
  type AcknowledgementInput,
  type DocumentOutput,
  type ListDocumentAudienceData,
} from "~/lib/api/generated";
import {
  archiveDocumentMutation,
  createDocumentMutation,
  getAcknowledgementProgressOptions,
  listDocumentAudienceQueryKey,
  listDocumentsQueryKey,
  listDocumentVersionsQueryKey,
  listVersionAcknowledgementsQueryKey,
  publishDocumentVersionMutation,
  restoreDocumentMutation,
  sendDocumentRemindersMutation,
  updateDocumentMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import { fetchAllPages } from "~/lib/api/pagination";
import { i18n } from "~/lib/i18n";

import { useApiMutation } from "./mutation";
import { useEnqueueRequest, useOutboxItems } from "./outbox";
import { usePagedQuery } from "./paged-query";

const TAGS = ["documents"];
const ACKNOWLEDGEMENT_URL = "/acks";

export type DocumentStatus = "archived" | "scheduled" | "queued" | "acknowledged" | "waiting";

/** The whole library, so that folders, search and every document's screen work offline. */
export function useDocumentsQuery({ refetchOnMount }: { refetchOnMount?: "always" } = {}) {
  return useQuery({
    queryKey: listDocumentsQueryKey(),
    queryFn: () =>
      fetchAllPages(({ query }) => listDocuments({ query: { ...query, includeArchived: true } })),
    refetchOnMount: refetchOnMount ?? true,
  });
}

/** Reads from the library, so that the version on screen is the one kept offline. */
export function useDocumentQuery(id: string) {
  const { data, error, isSuccess, isFetching, refetch } = useDocumentsQuery({
    refetchOnMount: "always",
  });
  const document = data?.find((candidate) => candidate.id === id);
  const isMissing = isSuccess && !isFetching && !document;
  return { data: document, error: isMissing ? new HttpError(404, null) : error, refetch };
}

export const useDocumentVersionsQuery = (id: string) =>
  usePagedQuery(listDocumentVersionsQueryKey({ path: { id } }), (cursor) =>
    listDocumentVersions({ path: { id }, query: { cursor } }),
  );

export const useVersionAcknowledgementsQuery = (
  path: { id: string; version: number },
  search: string,
) =>
  usePagedQuery(listVersionAcknowledgementsQueryKey({ path, query: { search } }), (cursor) =>
    listVersionAcknowledgements({ path, query: { search, cursor } }),
  );

export const useDocumentAudienceQuery = (id: string, query: ListDocumentAudienceData["query"]) =>
  usePagedQuery(listDocumentAudienceQueryKey({ path: { id }, query }), (cursor) =>
    listDocumentAudience({ path: { id }, query: { ...query, cursor } }),
  );

export const useAcknowledgementProgressQuery = (id: string) =>
  useQuery(getAcknowledgementProgressOptions({ path: { id } }));

export const useCreateDocument = () => useApiMutation(createDocumentMutation(), TAGS);
export const useUpdateDocument = () => useApiMutation(updateDocumentMutation(), TAGS);
export const useArchiveDocument = () => useApiMutation(archiveDocumentMutation(), TAGS);
export const useRestoreDocument = () => useApiMutation(restoreDocumentMutation(), TAGS);
export const useSendDocumentReminders = () => useApiMutation(sendDocumentRemindersMutation(), []);
export const usePublishDocumentVersion = () =>
  useApiMutation(publishDocumentVersionMutation(), TAGS);

/** Returns a function that queues the acknowledgement of the version that it is given. */
export function useAcknowledgeDocument(): (document: DocumentOutput) => Promise<void> {
  const enqueueRequest = useEnqueueRequest();
  const queryClient = useQueryClient();
  return async ({ id: documentId, title, version }) => {
    const id = randomUUID();
    const at = new Date().toISOString();
    await enqueueRequest({
      id,
      title: i18n.t("documents.acknowledgementTitle", { title, version }),
      url: ACKNOWLEDGEMENT_URL,
      body: { id, documentId, documentVersion: version, at } satisfies AcknowledgementInput,
      tags: TAGS,
    });
    // Covers the interval between the item leaving the queue and the library's next fetch.
    queryClient.setQueryData<DocumentOutput[]>(listDocumentsQueryKey(), (documents) =>
      documents?.map((document) =>
        document.id === documentId && document.version === version
          ? { ...document, acknowledged: true, acknowledgedAt: at }
          : document,
      ),
    );
  };
}

/** Returns a lookup that also counts the acknowledgements in the upload queue. */
export function useDocumentStatuses(): (document: DocumentOutput) => DocumentStatus | null {
  const queuedVersions = new Set(
    useOutboxItems().flatMap((item) =>
      item.type === "request" && item.url === ACKNOWLEDGEMENT_URL && item.status !== "refused"
        ? `${item.body.documentId}:${item.body.documentVersion}`
        : [],
    ),
  );
  return ({ id, version, archived, released, requiresAck, acknowledged, ackRequested }) => {
    if (archived) return "archived";
    if (!released) return "scheduled";
    if (queuedVersions.has(`${id}:${version}`)) return "queued";
    if (acknowledged) return requiresAck ? "acknowledged" : null;
    return ackRequested ? "waiting" : null;
  };
}

export function useWaitingDocuments(): DocumentOutput[] {
  const getStatus = useDocumentStatuses();
  return useDocumentsQuery().data?.filter((document) => getStatus(document) === "waiting") ?? [];
}
