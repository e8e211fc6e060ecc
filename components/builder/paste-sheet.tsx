import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { SelectField } from "~/components/ui/select-field";
import { SwitchField } from "~/components/ui/toggles";
import { flattenFields, MAX_FIELD_COUNT } from "~/lib/builder/field-tree";
import { parseChecklist } from "~/lib/builder/pasted-lines";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { textSchema } from "~/lib/input-schemas";

import { useBuilder } from "./builder-session";
import { createField, ROW_KINDS, type FieldKind } from "./field-types";

function createSchema(
  remainingCount: number,
): z.ZodType<
  { lines: string[]; kind: FieldKind; required: boolean },
  { lines: string; kind: FieldKind; required: boolean }
> {
  const labelsSchema = z
    .array(z.string())
    .min(1, "no_lines")
    .max(remainingCount, "too_many_fields")
    .refine(
      (labels) => labels.every((label) => textSchema.safeParse(label).success),
      "string_too_long",
    );
  return z.object({
    lines: z.string().transform(parseChecklist).pipe(labelsSchema),
    kind: z.enum(ROW_KINDS),
    required: z.boolean(),
  });
}

export function PasteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const builder = useBuilder();
  const form = useSubmitForm({
    schema: createSchema(MAX_FIELD_COUNT - flattenFields(builder.definition.fields).length),
    defaultValues: { lines: "", kind: "passFail", required: true },
    async onSubmit({ lines, kind, required }) {
      builder.addFields(lines.map((label) => ({ ...createField(kind, label), required })));
      onClose();
    },
  });
  const [text, kind, required] = useWatch({
    control: form.control,
    name: ["lines", "kind", "required"],
  });
  const count = parseChecklist(text).length;
  return (
    <FormSheet
      form={form}
      title={t("builder.paste.title")}
      confirmLabel={count ? t("builder.paste.confirm", { count }) : t("builder.paste.add")}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="lines"
        label={t("builder.paste.lines")}
        helpText={t("builder.paste.hint")}
        multiline
        autoFocus
        numberOfLines={8}
      />
      <SelectField
        label={t("builder.answerType")}
        options={ROW_KINDS.map((value) => ({ value, label: t(`fieldTypes.${value}`) }))}
        value={kind}
        onChange={(value) => form.setValue("kind", value)}
      />
      <SwitchField
        label={t("builder.paste.required")}
        value={required}
        onChange={(value) => form.setValue("required", value)}
      />
    </FormSheet>
  );
}
