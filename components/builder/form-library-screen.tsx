import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Screen } from "~/components/shell/screen";
import { Badge } from "~/components/ui/badge";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { IconTile } from "~/components/ui/icon-tile";
import { RecordList } from "~/components/ui/record-list";
import type { FormSummary } from "~/lib/api/generated";
import { formatDateTime } from "~/lib/format/dates";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { lineSchema } from "~/lib/input-schemas";
import { useCreateForm, useFormSummariesQuery } from "~/services/form-builder";

const schema = z.object({ title: lineSchema });

function NewFormSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const createForm = useCreateForm();
  const form = useSubmitForm({
    schema,
    defaultValues: { title: "" },
    async onSubmit({ title }) {
      const { id } = await createForm.mutateAsync({ body: { title, fields: [] } });
      onClose();
      router.push(`/builder/${id}`);
    },
  });
  return (
    <FormSheet
      form={form}
      title={t("builder.newForm")}
      confirmLabel={t("builder.create")}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t("builder.title")}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function FormLibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const newForm = {
    label: t("builder.newForm"),
    icon: "plus",
    onPress: () => setIsCreating(true),
  } as const;
  const renderStatus = ({ status, version }: FormSummary): ReactElement => (
    <Badge
      tone={status === "published" ? "success" : "neutral"}
      label={t(`builder.statuses.${status}`, { version })}
    />
  );
  return (
    <Screen title={t("modules.builder")} layout="list" primaryAction={newForm}>
      <RecordList
        query={useFormSummariesQuery()}
        describeRow={(form) => ({
          title: form.title,
          subtitle: formatDateTime(form.updatedAt),
          leading: <IconTile icon="clipboard-text-outline" />,
          trailing: renderStatus(form),
        })}
        columns={[
          { title: t("forms.form"), flex: 2, render: (form) => form.title },
          { title: t("builder.edited"), render: (form) => formatDateTime(form.updatedAt) },
          { title: t("common.status"), render: renderStatus },
        ]}
        onPressItem={(form) => router.push(`/builder/${form.id}`)}
        empty={{
          icon: "form-select",
          title: t("forms.emptyTitle"),
          message: t("builder.emptyMessage"),
          action: newForm,
        }}
      />
      {isCreating && <NewFormSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
