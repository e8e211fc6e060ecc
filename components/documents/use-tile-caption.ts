import { useTranslation } from "react-i18next";

import { useDocumentsQuery, useWaitingDocuments } from "~/services/documents";

export function useDocumentsCaption(): string | undefined {
  const { t } = useTranslation();
  const waitingCount = useWaitingDocuments().length;
  const documents = useDocumentsQuery().data?.filter((document) => !document.archived);
  if (waitingCount > 0) return t("documents.waitingCount", { count: waitingCount });
  return documents?.length ? t("documents.count", { count: documents.length }) : undefined;
}
