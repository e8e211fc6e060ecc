import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { PropsWithChildren, ReactElement } from "react";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { SiteField } from "~/components/sites/sites-field";
import { DateField } from "~/components/ui/date-field";
import { FieldFrame } from "~/components/ui/field-frame";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { SegmentedControl } from "~/components/ui/segmented-control";
import { SelectField } from "~/components/ui/select-field";
import { describeFieldCode } from "~/lib/format/errors";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { textSchema } from "~/lib/input-schemas";
import { useCurrentUser } from "~/providers/account";
import { useOrganisationDate } from "~/providers/organisation-date";
import { useAssigneesQuery } from "~/services/actions";

import { PhotosField } from "./photos-field";

const DEFAULT_DUE_DAYS = 7;
const PRIORITIES = ["low", "medium", "high"] as const;

const choiceSchema = z.string().min(1, "required");
const schema = z.object({
  description: textSchema,
  siteId: choiceSchema,
  assigneeId: choiceSchema,
  dueOn: choiceSchema,
  priority: z.enum(PRIORITIES),
  photoIds: z.array(z.string()),
  /** Empty when the action is not about one answer. */
  answerPath: z.string(),
});

export type ActionValues = z.infer<typeof schema>;

interface ActionSheetProps {
  title: string;
  description?: string;
  /** Without `siteId`, the sheet asks for the site. */
  initialValues: Partial<ActionValues>;
  hasPhotos?: boolean;
  /** The flagged answers that the action can be about, by path. */
  answerOptions?: { value: string; label: string }[];
  onSave: (values: ActionValues) => Promise<unknown>;
  onClose: () => void;
}

/** The form of a new or edited action. It needs no connection. */
export function ActionSheet({
  initialValues,
  hasPhotos,
  answerOptions = [],
  onSave,
  children,
  ...sheet
}: PropsWithChildren<ActionSheetProps>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const colleagues = useAssigneesQuery().data ?? [user];
  const today = parseISO(useOrganisationDate());
  const form = useSubmitForm({
    schema,
    defaultValues: {
      description: "",
      assigneeId: "",
      dueOn: format(addDays(today, DEFAULT_DUE_DAYS), "yyyy-MM-dd"),
      priority: "medium",
      photoIds: [],
      answerPath: "",
      ...initialValues,
      siteId: initialValues.siteId ?? "",
    },
    onSubmit: (values) => onSave(values).then(sheet.onClose),
  });
  const { control } = form;
  const siteId = useWatch({ control, name: "siteId" });
  const assigneeOptions = colleagues
    .filter(({ role, siteIds }) => role === "admin" || siteIds.includes(siteId))
    .map(({ id, name, role }) => ({ value: id, label: name, description: t(`roles.${role}`) }));

  function getError(name: keyof ActionValues): string | undefined {
    const code = form.formState.errors[name]?.message;
    return code && describeFieldCode(code);
  }

  return (
    <FormSheet {...sheet} form={form} confirmLabel={t("common.save")}>
      {answerOptions.length > 0 && (
        <Controller
          control={control}
          name="answerPath"
          render={({ field: { value, onChange } }) => (
            <SelectField
              label={t("actions.answer")}
              options={[...answerOptions, { value: "", label: t("actions.wholeForm") }]}
              {...{ value, onChange }}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="description"
        label={t("actions.description")}
        multiline
      />
      {!initialValues.siteId && (
        <Controller
          control={control}
          name="siteId"
          render={({ field: { value, onChange } }) => (
            <SiteField
              value={value}
              onChange={(chosenId) => {
                onChange(chosenId);
                if (chosenId !== value) form.setValue("assigneeId", "");
              }}
              error={getError("siteId")}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="assigneeId"
        render={({ field: { value, onChange } }) => (
          <SelectField
            label={t("actions.assignee")}
            options={assigneeOptions}
            {...{ value, onChange }}
            error={getError("assigneeId")}
          />
        )}
      />
      <Controller
        control={control}
        name="dueOn"
        render={({ field: { value, onChange } }) => (
          <DateField
            label={t("actions.dueOn")}
            value={value || null}
            onChange={(date) => onChange(date ?? "")}
            error={getError("dueOn")}
          />
        )}
      />
      <Controller
        control={control}
        name="priority"
        render={({ field: { value, onChange } }) => (
          <FieldFrame label={t("actions.priority")}>
            <SegmentedControl
              options={PRIORITIES.map((priority) => ({
                value: priority,
                label: t(`actions.priorities.${priority}`),
              }))}
              {...{ value, onChange }}
            />
          </FieldFrame>
        )}
      />
      {hasPhotos && (
        <Controller
          control={control}
          name="photoIds"
          render={({ field }) => <PhotosField ids={field.value} onChange={field.onChange} />}
        />
      )}
      {children}
    </FormSheet>
  );
}
