import { useTranslation } from "react-i18next";

import type { AttentionItem } from "~/components/home/attention-item";
import { useWaitingDocuments } from "~/services/documents";
import { useOfflineDocumentSync } from "~/services/offline-documents";

const MAX_TITLE_COUNT = 3;

export function useDocumentAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const documents = useWaitingDocuments();
  // Home stays mounted, so it keeps the offline copies current.
  useOfflineDocumentSync();
  const [first] = documents;
  if (!first) return [];
  const titles = documents.slice(0, MAX_TITLE_COUNT).map((document) => document.title);
  return [
    {
      title: t("documents.attention", { count: documents.length }),
      subtitle: titles.join(", "),
      icon: "file-sign",
      tone: "warning",
      href: documents.length === 1 ? `/documents/${first.id}` : "/documents?filter=waiting",
    },
  ];
}
