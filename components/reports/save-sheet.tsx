import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { navigateBack } from "~/components/shell/navigation";
import { BoundField } from "~/components/ui/bound-field";
import { Button } from "~/components/ui/button";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { MultiSelectField } from "~/components/ui/select-field";
import { showErrorToast, showToast } from "~/components/ui/toast";
import { SwitchField } from "~/components/ui/toggles";
import type { ReportQuery, ReportSource, SavedReportOutput } from "~/lib/api/generated";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { lineSchema } from "~/lib/input-schemas";
import { useCompaniesQuery } from "~/services/companies";
import { useCreateReport, useDeleteReport, useUpdateReport } from "~/services/reports";

import { getSourceName } from "./labels";

const schema = z.object({
  name: lineSchema,
  sharedWithSupervisors: z.boolean(),
  sharedClientIds: z.array(z.string()),
  isCopy: z.boolean(),
});

interface SaveSheetProps {
  source: ReportSource;
  query: ReportQuery;
  saved?: SavedReportOutput;
  onClose: () => void;
}

function DeleteButton({
  saved,
  onDeleted,
}: {
  saved: SavedReportOutput;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const deleteReport = useDeleteReport();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t("reports.save.delete");

  function confirmDeletion(): void {
    deleteReport.mutateAsync({ path: { id: saved.id } }).then(() => {
      showToast(t("reports.save.deleted"));
      onDeleted();
      navigateBack("/reports?tab=saved");
    }, showErrorToast);
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        size="compact"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("reports.save.deleteTitle", { name: saved.name })}
          description={t("reports.save.deleteMessage")}
          confirmLabel={label}
          isLoading={deleteReport.isPending}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function SaveSheet({ source, query, saved, onClose }: SaveSheetProps): ReactElement {
  const { t } = useTranslation();
  const createReport = useCreateReport();
  const updateReport = useUpdateReport();
  const clients = useCompaniesQuery().data?.filter(({ kind }) => kind === "client") ?? [];
  const isForClients = source.title !== null || source.id === "submissions";
  const form = useSubmitForm({
    schema,
    defaultValues: {
      name: saved?.name ?? getSourceName(source),
      sharedWithSupervisors: saved?.sharedWithSupervisors ?? false,
      sharedClientIds: saved?.sharedClientIds ?? [],
      isCopy: false,
    },
    async onSubmit({ isCopy, ...details }) {
      const body = { ...query, ...details };
      const { id } = await (saved && !isCopy
        ? updateReport.mutateAsync({ path: { id: saved.id }, body })
        : createReport.mutateAsync({ body }));
      showToast(t("reports.save.saved"));
      onClose();
      router.replace(`/reports/${id}`);
    },
  });

  function renderSwitch(name: "sharedWithSupervisors" | "isCopy"): ReactElement {
    return (
      <BoundField
        control={form.control}
        name={name}
        render={({ value, onChange }) => (
          <SwitchField
            label={t(`reports.save.${name}`)}
            helpText={t(`reports.save.${name}Hint`)}
            value={value}
            onChange={onChange}
          />
        )}
      />
    );
  }

  return (
    <FormSheet
      form={form}
      title={t(saved ? "reports.save.manage" : "reports.save.title")}
      confirmLabel={t("common.save")}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("common.name")}
        onSubmitEditing={form.submit}
      />
      {renderSwitch("sharedWithSupervisors")}
      {isForClients && clients.length > 0 && (
        <BoundField
          control={form.control}
          name="sharedClientIds"
          render={({ value, onChange, error }) => (
            <MultiSelectField
              label={t("reports.save.clients")}
              helpText={t("reports.save.clientsHint")}
              placeholder={t("reports.save.noClients")}
              options={clients.map(({ id, name }) => ({ value: id, label: name }))}
              values={value}
              onChange={onChange}
              error={error}
            />
          )}
        />
      )}
      {saved && renderSwitch("isCopy")}
      {saved && <DeleteButton saved={saved} onDeleted={onClose} />}
    </FormSheet>
  );
}
