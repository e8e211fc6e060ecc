import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import type { FormDetail } from "~/lib/api/generated";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { lineSchema } from "~/lib/input-schemas";

const schema = z.object({ title: lineSchema });

interface TitleSheetProps {
  heading: string;
  defaultTitle?: string;
  createForm: (title: string) => Promise<FormDetail>;
  onClose: () => void;
}

/** Asks for a new form's title, creates the form and opens it in the builder. */
export function TitleSheet({
  heading,
  defaultTitle = "",
  createForm,
  onClose,
}: TitleSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSubmitForm({
    schema,
    defaultValues: { title: defaultTitle },
    async onSubmit({ title }) {
      const { id } = await createForm(title);
      onClose();
      router.push(`/builder/${id}`);
    },
  });
  return (
    <FormSheet form={form} title={heading} confirmLabel={t("builder.create")} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="title"
        label={t("builder.title")}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
