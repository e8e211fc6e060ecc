import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "~/components/ui/card";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { Icon } from "~/components/ui/icon";
import { ListRow } from "~/components/ui/list-row";
import { Notice } from "~/components/ui/notice";
import { showToast } from "~/components/ui/toast";
import type { DocumentOutput } from "~/lib/api/generated";
import { describeError } from "~/lib/format/errors";
import { useArchiveDocument, useRestoreDocument } from "~/services/documents";

import { EditDocumentSheet, NewVersionSheet } from "./document-sheets";

interface AdminActionsProps {
  document: DocumentOutput;
  onOpenHistory: () => void;
  onChanged?: () => void;
}

export function AdminActions({
  document,
  onOpenHistory,
  onChanged,
}: AdminActionsProps): ReactElement {
  const { t } = useTranslation();
  const archive = useArchiveDocument();
  const restore = useRestoreDocument();
  const [openSheet, setOpenSheet] = useState<"version" | "edit" | "archive" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const path = { id: document.id };

  function handleSaved(message: string): void {
    closeSheet();
    onChanged?.();
    showToast(message);
  }

  function restoreDocument(): void {
    restore.mutate({ path }, { onSuccess: () => handleSaved(t("documents.restored")) });
  }

  return (
    <>
      <RowGroup>
        {!document.archived && (
          <ListRow
            title={t("documents.newVersion")}
            leading={<Icon name="file-upload-outline" />}
            onPress={() => setOpenSheet("version")}
          />
        )}
        <ListRow
          title={t("documents.edit")}
          subtitle={t("documents.editHint")}
          leading={<Icon name="pencil-outline" />}
          onPress={() => setOpenSheet("edit")}
        />
        <ListRow
          title={t("documents.history")}
          leading={<Icon name="history" />}
          onPress={onOpenHistory}
        />
        <ListRow
          title={t(document.archived ? "documents.restore" : "documents.archive")}
          leading={<Icon name={document.archived ? "restore" : "archive-outline"} />}
          onPress={() => (document.archived ? restoreDocument() : setOpenSheet("archive"))}
        />
      </RowGroup>
      <Notice message={restore.error && describeError(restore.error)} />
      {openSheet === "version" && (
        <NewVersionSheet document={document} onSaved={handleSaved} onClose={closeSheet} />
      )}
      {openSheet === "edit" && (
        <EditDocumentSheet document={document} onSaved={handleSaved} onClose={closeSheet} />
      )}
      {openSheet === "archive" && (
        <ConfirmSheet
          isDestructive
          title={t("documents.archiveTitle")}
          description={t("documents.archiveMessage")}
          confirmLabel={t("documents.archive")}
          isLoading={archive.isPending}
          onConfirm={() =>
            archive.mutate({ path }, { onSuccess: () => handleSaved(t("documents.archived")) })
          }
          onClose={closeSheet}
          error={archive.error ? describeError(archive.error) : undefined}
        />
      )}
    </>
  );
}
