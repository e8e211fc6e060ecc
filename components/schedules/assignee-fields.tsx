import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FieldFrame } from "~/components/ui/field-frame";
import { SegmentedControl } from "~/components/ui/segmented-control";
import { MultiSelectField, SelectField } from "~/components/ui/select-field";
import type { Role } from "~/lib/api/generated";
import { describeError } from "~/lib/format/errors";
import { useAssigneesQuery } from "~/services/actions";
import { useAssignableVendorsQuery } from "~/services/schedules";

import {
  ASSIGNABLE_ROLES,
  ASSIGNEE_KINDS,
  COMPLETION_RULES,
  EDIT_OPTIONS,
  getValueError,
  type ScheduleForm,
  type ScheduleValues,
} from "./schedule-values";

interface AssigneeFieldsProps {
  form: ScheduleForm;
  values: ScheduleValues;
  /** The roles that may fill in the chosen form. */
  audienceRoles: Role[];
}

function PeopleField({
  form,
  values: { userIds, siteIds },
  audienceRoles,
}: AssigneeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { data: people, error } = useAssigneesQuery();
  const options = (people ?? [])
    .filter((person) => {
      const isAtSite =
        person.role === "admin" ||
        siteIds.length === 0 ||
        person.siteIds.some((id) => siteIds.includes(id));
      return userIds.includes(person.id) || (isAtSite && audienceRoles.includes(person.role));
    })
    .map(({ id, name, role }) => ({ value: id, label: name, description: t(`roles.${role}`) }));
  return (
    <MultiSelectField
      label={t("schedules.assigneeKinds.people")}
      placeholder={people || error ? undefined : t("states.loading")}
      error={error ? describeError(error) : getValueError(form, "userIds")}
      options={options}
      values={userIds}
      onChange={(ids) => {
        // Drops the people who were deactivated since, whom the list cannot show.
        const listedIds = ids.filter((id) => options.some(({ value }) => value === id));
        form.setValue("userIds", listedIds, EDIT_OPTIONS);
      }}
    />
  );
}

function VendorField({ form, values }: AssigneeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { data: vendors, error } = useAssignableVendorsQuery();
  return (
    <SelectField
      label={t("schedules.assigneeKinds.company")}
      placeholder={vendors || error ? undefined : t("states.loading")}
      error={error ? describeError(error) : getValueError(form, "companyId")}
      options={(vendors ?? []).map(({ id, name }) => ({ value: id, label: name }))}
      value={values.companyId}
      onChange={(companyId) => form.setValue("companyId", companyId, EDIT_OPTIONS)}
    />
  );
}

export function AssigneeFields(props: AssigneeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { form, values, audienceRoles } = props;
  const isOffered = {
    role: true,
    people: audienceRoles.some((role) => role !== "vendor"),
    company: audienceRoles.includes("vendor"),
  };
  return (
    <>
      <FieldFrame label={t("schedules.assignTo")}>
        <SegmentedControl
          options={ASSIGNEE_KINDS.filter(
            (kind) => isOffered[kind] || kind === values.assigneeKind,
          ).map((value) => ({ value, label: t(`schedules.assigneeKinds.${value}`) }))}
          value={values.assigneeKind}
          onChange={(kind) => form.setValue("assigneeKind", kind, EDIT_OPTIONS)}
        />
      </FieldFrame>
      {values.assigneeKind === "role" && (
        <SelectField
          label={t("schedules.assigneeKinds.role")}
          error={getValueError(form, "role")}
          options={ASSIGNABLE_ROLES.filter((role) => audienceRoles.includes(role)).map((value) => ({
            value,
            label: t(`schedules.roles.${value}`),
          }))}
          value={values.role}
          onChange={(role) => form.setValue("role", role, EDIT_OPTIONS)}
        />
      )}
      {values.assigneeKind === "people" && <PeopleField {...props} />}
      {values.assigneeKind === "company" && <VendorField {...props} />}
      <SelectField
        label={t("schedules.completion")}
        options={COMPLETION_RULES.map((value) => ({
          value,
          label: t(`schedules.completions.${value}`),
        }))}
        value={values.completion}
        onChange={(completion) => form.setValue("completion", completion, EDIT_OPTIONS)}
      />
    </>
  );
}
