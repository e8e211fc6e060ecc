import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { Notice } from "~/components/ui/notice";
import { QueryState } from "~/components/ui/query-state";
import { Section } from "~/components/ui/section";
import { Sheet } from "~/components/ui/sheet";
import { showErrorToast, showToast } from "~/components/ui/toast";
import type { FormDetail, FormField } from "~/lib/api/generated";
import { formatDateTime } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import {
  useDuplicateForm,
  useFormVersionQuery,
  useFormVersionsQuery,
  useRestoreForm,
  useRetireForm,
} from "~/services/form-builder";

import { useBuilder, useFormDraft } from "./builder-session";
import { FormPreview } from "./form-preview";
import { TitleSheet } from "./title-sheet";

function VersionSheet({
  version,
  onClose,
}: {
  version: number;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const builder = useBuilder();
  const query = useFormVersionQuery(
    useFormDraft((state) => state.stored.id),
    version,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  // Settings stay as they are, so that an old version cannot turn confidentiality off unnoticed.
  function copyFieldsToDraft(fields: FormField[]): void {
    builder.updateSettings({ fields });
    builder.resetView();
    builder.view.setState({ tab: "fields" });
  }

  return (
    <Sheet title={t("builder.versions.number", { version })} isScrollable={false} onClose={onClose}>
      <QueryState query={query}>
        {({ fields }) => (
          <>
            <FormPreview fields={fields} />
            <Button
              variant="link"
              size="compact"
              icon="history"
              label={t("builder.versions.reuse")}
              onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
              <ConfirmSheet
                isDestructive
                title={t("builder.versions.reuseTitle")}
                description={t("builder.versions.reuseMessage", { version })}
                confirmLabel={t("builder.versions.replace")}
                onConfirm={() => copyFieldsToDraft(fields)}
                onClose={() => setIsConfirming(false)}
              />
            )}
          </>
        )}
      </QueryState>
    </Sheet>
  );
}

function VersionHistory(): ReactElement {
  const { t } = useTranslation();
  const form = useFormDraft((state) => state.stored);
  const query = useFormVersionsQuery(form.id);
  const [openVersion, setOpenVersion] = useState<number | null>(null);
  if (form.version === 0) return <Notice tone="neutral" message={t("builder.versions.none")} />;
  return (
    <QueryState query={query}>
      {(versions) => (
        <>
          <RowGroup>
            {versions.map(({ version, title, publishedAt, publishedByName }) => (
              <ListRow
                key={version}
                title={joinDetails(
                  t("builder.versions.number", { version }),
                  title !== form.title && title,
                )}
                subtitle={joinDetails(formatDateTime(publishedAt), publishedByName)}
                leading={<IconTile icon="history" />}
                trailing={
                  form.status === "published" && version === form.version ? (
                    <Badge tone="success" label={t("builder.versions.live")} />
                  ) : undefined
                }
                onPress={() => setOpenVersion(version)}
              />
            ))}
          </RowGroup>
          {openVersion !== null && (
            <VersionSheet version={openVersion} onClose={() => setOpenVersion(null)} />
          )}
        </>
      )}
    </QueryState>
  );
}

export function VersionsTab(): ReactElement {
  const { t } = useTranslation();
  const { autosave } = useBuilder();
  const { id, title, status } = useFormDraft((state) => state.stored);
  const duplicateForm = useDuplicateForm();
  const retireForm = useRetireForm();
  const restoreForm = useRestoreForm();
  const [openSheet, setOpenSheet] = useState<"duplicate" | "retire" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const path = { id };

  async function createCopy(copyTitle: string): Promise<FormDetail> {
    if (!(await autosave.flushChanges())) throw autosave.store.getState().error;
    return duplicateForm.mutateAsync({ path, body: { title: copyTitle } });
  }

  function applyStatus(request: Promise<FormDetail>, message: string): void {
    void request
      .then((form) => {
        autosave.setPublication(form);
        showToast(message);
      }, showErrorToast)
      .finally(closeSheet);
  }

  return (
    <>
      <VersionHistory />
      <Section title={t("builder.versions.manage")}>
        <RowGroup>
          <ListRow
            title={t("builder.versions.duplicate")}
            subtitle={t("builder.versions.duplicateHint")}
            leading={<IconTile icon="content-copy" />}
            onPress={() => setOpenSheet("duplicate")}
          />
          {status === "retired" ? (
            <ListRow
              title={t("builder.versions.restore")}
              subtitle={t("builder.versions.restoreHint")}
              leading={<IconTile icon="archive-arrow-up-outline" tone="success" />}
              onPress={() =>
                applyStatus(restoreForm.mutateAsync({ path }), t("builder.versions.restored"))
              }
            />
          ) : (
            <ListRow
              title={t("builder.versions.retire")}
              subtitle={t("builder.versions.retireHint")}
              leading={<IconTile icon="archive-outline" tone="danger" />}
              onPress={() => setOpenSheet("retire")}
            />
          )}
        </RowGroup>
      </Section>
      {openSheet === "duplicate" && (
        <TitleSheet
          heading={t("builder.versions.duplicate")}
          defaultTitle={t("builder.versions.copyTitle", { title })}
          createForm={createCopy}
          onClose={closeSheet}
        />
      )}
      {openSheet === "retire" && (
        <ConfirmSheet
          isDestructive
          title={t("builder.versions.retireTitle")}
          description={t("builder.versions.retireMessage")}
          confirmLabel={t("builder.versions.retireConfirm")}
          isLoading={retireForm.isPending}
          onConfirm={() =>
            applyStatus(retireForm.mutateAsync({ path }), t("builder.versions.retired"))
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
