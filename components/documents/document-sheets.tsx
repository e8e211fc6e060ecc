import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { showToast } from "~/components/ui/toast";
import type { DocumentOutput } from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { i18n } from "~/lib/i18n";
import { optionalTextSchema } from "~/lib/input-schemas";
import { useOrganisationDate } from "~/providers/organisation-date";
import {
  useCreateDocument,
  usePublishDocumentVersion,
  useUpdateDocument,
} from "~/services/documents";

import { SettingsFields, settingsSchema } from "./settings-fields";
import { useSendWithUpload } from "./use-send-with-upload";
import { EffectiveDateField, FileField, versionSchema } from "./version-fields";

const newDocumentSchema = settingsSchema.extend(versionSchema.shape);
const newVersionSchema = versionSchema.extend({ changeNote: optionalTextSchema });

interface DocumentSheetProps {
  document: DocumentOutput;
  /** Receives the confirmation to show. */
  onSaved: (message: string) => void;
  onClose: () => void;
}

function describePublication(effectiveOn: string | null, today: string): string {
  if (!effectiveOn || effectiveOn <= today) return i18n.t("documents.published");
  return i18n.t("documents.publishedLater", { date: formatDate(effectiveOn) });
}

export function AddDocumentSheet({
  folder,
  onClose,
}: {
  folder: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const today = useOrganisationDate();
  const createDocument = useCreateDocument();
  const sendWithUpload = useSendWithUpload();
  const form = useSubmitForm({
    schema: newDocumentSchema,
    defaultValues: {
      file: null,
      title: "",
      folder,
      audienceSiteIds: [],
      audienceCompanyIds: [],
      requiresAck: false,
      effectiveOn: today,
    },
    async onSubmit({ file, ...values }) {
      await sendWithUpload(file.uri, (mediaId) =>
        createDocument.mutateAsync({ body: { ...values, mediaId } }),
      );
      showToast(describePublication(values.effectiveOn, today));
      onClose();
    },
  });

  function suggestTitle(fileName: string): void {
    if (form.getValues("title")) return;
    const title = fileName.replace(/\.[^.]+$/, "").replace(/_+/g, " ");
    form.setValue("title", title, { shouldValidate: true });
  }

  return (
    <FormProvider {...form}>
      <FormSheet
        form={form}
        title={t("documents.add")}
        confirmLabel={t("documents.publish")}
        onClose={onClose}
      >
        <FileField onPick={suggestTitle} />
        <SettingsFields />
        <EffectiveDateField />
      </FormSheet>
    </FormProvider>
  );
}

export function EditDocumentSheet({
  document,
  onSaved,
  onClose,
}: DocumentSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateDocument = useUpdateDocument();
  const form = useSubmitForm({
    schema: settingsSchema,
    defaultValues: settingsSchema.parse(document),
    async onSubmit(body) {
      await updateDocument.mutateAsync({ path: { id: document.id }, body });
      onSaved(t("documents.saved"));
    },
  });
  return (
    <FormProvider {...form}>
      <FormSheet
        form={form}
        title={t("documents.edit")}
        confirmLabel={t("common.save")}
        onClose={onClose}
      >
        <SettingsFields />
      </FormSheet>
    </FormProvider>
  );
}

export function NewVersionSheet({ document, onSaved, onClose }: DocumentSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useOrganisationDate();
  const publishVersion = usePublishDocumentVersion();
  const sendWithUpload = useSendWithUpload();
  const form = useSubmitForm({
    schema: newVersionSchema,
    defaultValues: { file: null, changeNote: "", effectiveOn: today },
    async onSubmit({ file, ...values }) {
      await sendWithUpload(file.uri, (mediaId) =>
        publishVersion.mutateAsync({ path: { id: document.id }, body: { ...values, mediaId } }),
      );
      onSaved(describePublication(values.effectiveOn, today));
    },
  });
  return (
    <FormProvider {...form}>
      <FormSheet
        form={form}
        title={t("documents.newVersion")}
        description={document.requiresAck ? t("documents.newVersionAckHint") : undefined}
        confirmLabel={t("documents.publish")}
        onClose={onClose}
      >
        <FileField />
        <FormTextField
          control={form.control}
          name="changeNote"
          label={t("documents.whatChanged")}
          multiline
        />
        <EffectiveDateField />
      </FormSheet>
    </FormProvider>
  );
}
