import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { PropsWithChildren, ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { SiteField } from "~/components/sites/sites-field";
import { BoundField } from "~/components/ui/bound-field";
import { DateField } from "~/components/ui/date-field";
import { FieldFrame } from "~/components/ui/field-frame";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import type { Option } from "~/components/ui/option";
import { SegmentedControl } from "~/components/ui/segmented-control";
import { SelectField } from "~/components/ui/select-field";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { choiceSchema, dateSchema, textSchema } from "~/lib/input-schemas";
import { useCurrentUser } from "~/providers/account";
import { useOrganisationDate } from "~/providers/organisation-date";
import { useAssigneesQuery } from "~/services/actions";

import { PhotosField } from "./photos-field";

const DEFAULT_DUE_DAYS = 7;
const PRIORITIES = ["low", "medium", "high"] as const;

const schema = z.object({
  description: textSchema,
  siteId: choiceSchema,
  assigneeId: choiceSchema,
  dueOn: dateSchema,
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
  answerOptions?: Option[];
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
  const assigneeOptions = listAssignees(siteId).map(({ id, name, role }) => ({
    value: id,
    label: name,
    description: t(`roles.${role}`),
  }));

  /** Every colleague until a site is chosen. */
  function listAssignees(chosenSiteId: string): typeof colleagues {
    return colleagues.filter(
      ({ role, siteIds }) => !chosenSiteId || role === "admin" || siteIds.includes(chosenSiteId),
    );
  }

  function clearIneligibleAssignee(chosenSiteId: string): void {
    const isEligible = listAssignees(chosenSiteId).some(
      ({ id }) => id === form.getValues("assigneeId"),
    );
    if (!isEligible) form.setValue("assigneeId", "");
  }

  return (
    <FormSheet {...sheet} form={form} confirmLabel={t("common.save")}>
      {answerOptions.length > 0 && (
        <BoundField
          control={control}
          name="answerPath"
          render={(field) => (
            <SelectField
              label={t("actions.answer")}
              options={[...answerOptions, { value: "", label: t("actions.wholeForm") }]}
              {...field}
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
        <BoundField
          control={control}
          name="siteId"
          render={(field) => (
            <SiteField
              {...field}
              onChange={(chosenId) => {
                field.onChange(chosenId);
                clearIneligibleAssignee(chosenId);
              }}
            />
          )}
        />
      )}
      <BoundField
        control={control}
        name="assigneeId"
        render={(field) => (
          <SelectField label={t("actions.assignee")} options={assigneeOptions} {...field} />
        )}
      />
      <BoundField
        control={control}
        name="dueOn"
        render={(field) => <DateField label={t("actions.dueOn")} {...field} />}
      />
      <BoundField
        control={control}
        name="priority"
        render={(field) => (
          <FieldFrame label={t("actions.priority")}>
            <SegmentedControl
              options={PRIORITIES.map((priority) => ({
                value: priority,
                label: t(`actions.priorities.${priority}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </FieldFrame>
        )}
      />
      {hasPhotos && (
        <BoundField
          control={control}
          name="photoIds"
          render={(field) => <PhotosField ids={field.value} onChange={field.onChange} />}
        />
      )}
      {children}
    </FormSheet>
  );
}
