import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { isConnectionFailure } from "~/lib/api/errors";
import type { DocumentOutput } from "~/lib/api/generated";
import { documentStore } from "~/lib/device/document-store";
import { updateReadingIds, useReadingIds } from "~/lib/store/reading";
import { useSessionStore } from "~/lib/store/session";
import { useCurrentUser } from "~/providers/account";

import { useMediaDownload } from "./document-files";
import { useDocumentsQuery } from "./documents";

const COPIES_QUERY_KEY = ["documentCopies"];
const RETRY_INTERVAL_MS = 60_000;

/** Returns a lookup of whether a document's current version is on this device. */
export function useSavedDocuments(): (document: DocumentOutput) => boolean {
  const userId = useCurrentUser().id;
  const { data } = useQuery({
    queryKey: COPIES_QUERY_KEY,
    queryFn: () => documentStore.listCopies(userId),
    meta: { isTransient: true },
  });
  const mediaIds = new Set(data);
  return (document) => mediaIds.has(document.mediaId);
}

/** The documents that belong on this device; undefined until the library has loaded. */
function useKeptDocuments(): DocumentOutput[] | undefined {
  const chosenIds = useReadingIds("keptDocumentIds", useCurrentUser().id);
  return useDocumentsQuery().data?.filter(
    ({ id, archived, ackRequested }) => ackRequested || (!archived && chosenIds.includes(id)),
  );
}

export function useKeepOffline(documentId: string): { isKept: boolean; toggleKept: () => void } {
  const userId = useCurrentUser().id;
  return {
    isKept: useReadingIds("keptDocumentIds", userId).includes(documentId),
    toggleKept: () =>
      updateReadingIds("keptDocumentIds", userId, (ids) =>
        ids.includes(documentId) ? ids.filter((id) => id !== documentId) : [...ids, documentId],
      ),
  };
}

/** `savedCount` of the `keptCount` documents that belong on this device are on it. */
export function useOfflineDocumentCount(): { savedCount: number; keptCount: number } {
  const documents = useKeptDocuments() ?? [];
  return { savedCount: documents.filter(useSavedDocuments()).length, keptCount: documents.length };
}

/** Downloads kept documents, deletes replaced ones, and deletes all at sign-out. Mount it once. */
export function useOfflineDocumentSync(): void {
  const userId = useCurrentUser().id;
  const queryClient = useQueryClient();
  const downloadMedia = useMediaDownload();
  const keptIds = useKeptDocuments()?.map((document) => document.mediaId);

  async function synchroniseCopies(mediaIds: string[], signal: AbortSignal): Promise<null> {
    const refreshCopies = () => queryClient.invalidateQueries({ queryKey: COPIES_QUERY_KEY });
    const savedIds = await documentStore.listCopies(userId);
    for (const mediaId of savedIds.filter((id) => !mediaIds.includes(id))) {
      await documentStore.deleteCopy(userId, mediaId);
      await refreshCopies();
    }
    const errors: unknown[] = [];
    for (const mediaId of mediaIds.filter((id) => !savedIds.includes(id))) {
      try {
        await downloadMedia({ mediaId, signal }, (remote) =>
          documentStore.saveCopy(userId, mediaId, remote),
        );
        await refreshCopies();
      } catch (error) {
        errors.push(error);
        // One failed file does not hold up the others, but a lost connection does.
        if (signal.aborted || errors.filter(isConnectionFailure).length > 1) break;
      }
    }
    if (errors.length > 0) throw errors[0];
    return null;
  }

  useQuery({
    queryKey: ["documentSync", keptIds?.sort()],
    queryFn: ({ signal }) => synchroniseCopies(keptIds ?? [], signal),
    enabled: keptIds !== undefined,
    refetchInterval: ({ state }) => state.status === "error" && RETRY_INTERVAL_MS,
    gcTime: 0,
    meta: { isTransient: true },
  });

  useEffect(() => {
    // Also runs at start, in case the app was killed during the last sign-out.
    function deleteOtherUsersCopies(): void {
      const signedInId = useSessionStore.getState().user?.id ?? null;
      documentStore.deleteOtherUsersCopies(signedInId).catch(() => undefined);
    }
    deleteOtherUsersCopies();
    return deleteOtherUsersCopies;
  }, []);
}
