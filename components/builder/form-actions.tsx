import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "~/components/ui/card";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { Notice } from "~/components/ui/notice";
import { Section } from "~/components/ui/section";
import { showErrorToast, showToast } from "~/components/ui/toast";
import { parseFailure } from "~/lib/api/errors";
import { getForm, type FormDetail } from "~/lib/api/generated";
import { useDuplicateForm, useRestoreForm, useRetireForm } from "~/services/form-builder";

import { useBuilder, useFormDraft } from "./builder-session";
import { TitleSheet } from "./title-sheet";

function useStatusChange(change: "retired" | "restored"): {
  changeStatus: () => Promise<void>;
  isPending: boolean;
} {
  const { t } = useTranslation();
  const { autosave } = useBuilder();
  const path = { id: useFormDraft((state) => state.stored.id) };
  const mutation = { retired: useRetireForm(), restored: useRestoreForm() }[change];

  async function sendChange(): Promise<FormDetail> {
    try {
      return await mutation.mutateAsync({ path });
    } catch (error) {
      // Another admin, or another tab, has already made the same change.
      if (parseFailure(error).code !== "form_status_changed") throw error;
      return (await getForm({ path })).data;
    }
  }

  const changeStatus = (): Promise<void> =>
    sendChange().then((form) => {
      autosave.setPublication(form);
      showToast(t(`builder.actions.${change}`));
    }, showErrorToast);
  return { changeStatus, isPending: mutation.isPending };
}

export function RetiredNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isRetired = useFormDraft((state) => state.stored.status === "retired");
  const { changeStatus } = useStatusChange("restored");
  if (!isRetired) return null;
  return (
    <Notice
      tone="warning"
      icon="archive-outline"
      message={t("builder.actions.retiredNotice")}
      action={{ label: t("builder.actions.restoreConfirm"), onPress: changeStatus }}
    />
  );
}

function RetireSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { changeStatus, isPending } = useStatusChange("retired");
  return (
    <ConfirmSheet
      isDestructive
      title={t("builder.actions.retireTitle")}
      description={t("builder.actions.retireMessage")}
      confirmLabel={t("builder.actions.retireConfirm")}
      isLoading={isPending}
      onConfirm={() => void changeStatus().then(onClose)}
      onClose={onClose}
    />
  );
}

function DuplicateSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { autosave, definition } = useBuilder();
  const id = useFormDraft((state) => state.stored.id);
  const duplicateForm = useDuplicateForm();

  async function createCopy(title: string): Promise<FormDetail> {
    if (!(await autosave.flushChanges())) throw autosave.store.getState().error;
    return duplicateForm.mutateAsync({ path: { id }, body: { title } });
  }

  return (
    <TitleSheet
      heading={t("builder.actions.duplicate")}
      defaultTitle={t("builder.actions.copyTitle", { title: definition.title })}
      createForm={createCopy}
      onClose={onClose}
    />
  );
}

/** Duplicates, retires and restores the open form. */
export function FormActions(): ReactElement {
  const { t } = useTranslation();
  const isRetired = useFormDraft((state) => state.stored.status === "retired");
  const { changeStatus: restoreForm } = useStatusChange("restored");
  const [openSheet, setOpenSheet] = useState<"duplicate" | "retire" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section title={t("builder.actions.title")}>
      <RowGroup>
        <ListRow
          title={t("builder.actions.duplicate")}
          subtitle={t("builder.actions.duplicateHint")}
          leading={<IconTile icon="content-copy" />}
          onPress={() => setOpenSheet("duplicate")}
        />
        {isRetired ? (
          <ListRow
            title={t("builder.actions.restore")}
            subtitle={t("builder.actions.restoreHint")}
            leading={<IconTile icon="archive-arrow-up-outline" tone="success" />}
            onPress={restoreForm}
          />
        ) : (
          <ListRow
            title={t("builder.actions.retire")}
            subtitle={t("builder.actions.retireHint")}
            leading={<IconTile icon="archive-outline" tone="danger" />}
            onPress={() => setOpenSheet("retire")}
          />
        )}
      </RowGroup>
      {openSheet === "duplicate" && <DuplicateSheet onClose={closeSheet} />}
      {openSheet === "retire" && <RetireSheet onClose={closeSheet} />}
    </Section>
  );
}
