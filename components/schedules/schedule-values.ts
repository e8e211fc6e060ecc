/** The values of the schedule sheet. Their paths match the API's, so its field errors attach. */
import { get, type FieldError, type Path } from "react-hook-form";
import { z } from "zod";

import type { ScheduleInput, ScheduleOutput } from "~/lib/api/generated";
import { describeFieldCode } from "~/lib/format/errors";
import type { SubmitForm } from "~/lib/hooks/use-submit-form";

export const ASSIGNEE_KINDS = ["role", "people", "company"] as const;
export const ASSIGNABLE_ROLES = ["employee", "supervisor", "admin", "vendor"] as const;
export const COMPLETION_RULES = ["eachPerson", "onePerSite"] as const;
export const FREQUENCIES = ["once", "daily", "weekdays", "weekly", "monthly"] as const;

const valuesSchema = z.object({
  formId: z.string(),
  siteIds: z.array(z.string()),
  assigneeKind: z.enum(ASSIGNEE_KINDS),
  role: z.enum(ASSIGNABLE_ROLES).nullable(),
  userIds: z.array(z.string()),
  companyId: z.string().nullable(),
  completion: z.enum(COMPLETION_RULES),
  recurrence: z.object({
    frequency: z.enum(FREQUENCIES),
    startsOn: z.string(),
    dueTime: z.string(),
    dueOn: z.string().nullable(),
    weekdays: z.array(z.number()),
    monthDay: z.number(),
  }),
});

export type ScheduleValues = z.infer<typeof valuesSchema>;
export type ScheduleForm = SubmitForm<ScheduleValues, ScheduleInput>;

export const scheduleSchema = valuesSchema
  .superRefine((values, context) => {
    const { frequency, weekdays, startsOn, dueOn } = values.recurrence;
    const hasWeekdays = frequency === "weekdays" || frequency === "weekly";
    const codes = {
      formId: !values.formId && "choice_required",
      role: values.assigneeKind === "role" && !values.role && "choice_required",
      userIds: values.assigneeKind === "people" && values.userIds.length === 0 && "choice_required",
      companyId: values.assigneeKind === "company" && !values.companyId && "choice_required",
      "recurrence.startsOn": !startsOn && "date_required",
      "recurrence.weekdays": hasWeekdays && weekdays.length === 0 && "choice_required",
      "recurrence.dueOn": frequency === "once" && (dueOn ?? "") < startsOn && "due_before_start",
    };
    for (const [path, message] of Object.entries(codes)) {
      if (message) context.addIssue({ code: "custom", path: path.split("."), message });
    }
  })
  .transform(({ assigneeKind, role, userIds, companyId, ...values }): ScheduleInput => ({
    ...values,
    ...{ role: { role }, people: { userIds }, company: { companyId } }[assigneeKind],
  }));

export function createScheduleValues(
  initial: Partial<ScheduleOutput>,
  today: string,
): ScheduleValues {
  const {
    formId = "",
    siteIds = [],
    userIds = [],
    companyId = null,
    role = null,
    completion = "eachPerson",
  } = initial;
  const otherKind = companyId ? "company" : "role";
  return {
    ...{ formId, siteIds, userIds, companyId, role, completion },
    assigneeKind: userIds.length > 0 ? "people" : otherKind,
    recurrence: {
      frequency: "daily",
      startsOn: today,
      dueTime: "17:00",
      dueOn: today,
      weekdays: [],
      monthDay: 1,
      ...initial.recurrence,
    },
  };
}

/** Returns the message of the input at `path`, if it has an error. */
export function getValueError(form: ScheduleForm, path: Path<ScheduleValues>): string | undefined {
  const code = (get(form.formState.errors, path) as FieldError | undefined)?.message;
  return code && describeFieldCode(code);
}

export const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };
