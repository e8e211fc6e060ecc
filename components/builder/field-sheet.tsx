import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "~/components/ui/button";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { SwitchField } from "~/components/ui/toggles";
import type { FormField } from "~/lib/api/generated";
import { formatNumberInput } from "~/lib/forms/numbers";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { lineSchema, optionalNumberSchema } from "~/lib/input-schemas";

const schema = z.object({
  label: lineSchema,
  required: z.boolean(),
  min: optionalNumberSchema,
  max: optionalNumberSchema,
  options: z
    .string()
    .transform((text) => [...new Set(text.split("\n").map((line) => line.trim()))].filter(Boolean)),
});

interface FieldSheetProps {
  field: FormField;
  onSave: (field: FormField) => Promise<void>;
  onRemove?: () => void;
  onClose: () => void;
}

export function FieldSheet({ field, onSave, onRemove, onClose }: FieldSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSubmitForm({
    schema,
    defaultValues: {
      label: field.label,
      required: field.required ?? false,
      min: formatNumberInput(field.min),
      max: formatNumberInput(field.max),
      options: field.options?.join("\n") ?? "",
    },
    onSubmit: (settings) => onSave({ ...field, ...settings }).then(onClose),
  });
  const { control } = form;
  return (
    <FormSheet
      form={form}
      title={t(`fieldTypes.${field.type}`)}
      confirmLabel={t("common.save")}
      onClose={onClose}
    >
      <FormTextField control={control} name="label" label={t("builder.label")} />
      {field.type === "number" && (
        <>
          <FormTextField control={control} name="min" label={t("builder.min")} />
          <FormTextField control={control} name="max" label={t("builder.max")} />
        </>
      )}
      {field.type === "choice" && (
        <FormTextField
          control={control}
          name="options"
          label={t("builder.options")}
          helpText={t("builder.optionsHint")}
          multiline
        />
      )}
      <Controller
        control={control}
        name="required"
        render={({ field: { value, onChange } }) => (
          <SwitchField label={t("builder.required")} value={value} onChange={onChange} />
        )}
      />
      {onRemove && (
        <Button variant="dangerOutline" label={t("builder.remove")} onPress={onRemove} />
      )}
    </FormSheet>
  );
}
