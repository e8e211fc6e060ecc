import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { EmptyState } from "~/components/ui/empty-state";
import { FormSheet } from "~/components/ui/form-sheet";
import { Notice } from "~/components/ui/notice";
import { MultiSelectField, SelectField } from "~/components/ui/select-field";
import { Sheet } from "~/components/ui/sheet";
import { showToast } from "~/components/ui/toast";
import type { ScheduleOutput } from "~/lib/api/generated";
import { describeError } from "~/lib/format/errors";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { STAFF_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";
import { useOrganisationDate } from "~/providers/organisation-date";
import {
  useCreateSchedule,
  useSchedulableFormsQuery,
  useStopSchedule,
  useUpdateSchedule,
} from "~/services/schedules";
import { useActiveSites } from "~/services/sites";

import { AssigneeFields } from "./assignee-fields";
import { RecurrenceFields } from "./recurrence-fields";
import {
  createScheduleValues,
  EDIT_OPTIONS,
  getValueError,
  scheduleSchema,
  type ScheduleValues,
} from "./schedule-values";

function StopButton({ id, onStopped }: { id: string; onStopped: () => void }): ReactElement {
  const { t } = useTranslation();
  const stopSchedule = useStopSchedule();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmStop(): void {
    showToast(t("schedules.stopped"));
    onStopped();
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        label={t("schedules.stop")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("schedules.stopTitle")}
          description={t("schedules.stopMessage")}
          confirmLabel={t("schedules.stopConfirm")}
          isLoading={stopSchedule.isPending}
          onConfirm={() => stopSchedule.mutate({ path: { id } }, { onSuccess: confirmStop })}
          onClose={() => setIsConfirming(false)}
          error={stopSchedule.error ? describeError(stopSchedule.error) : undefined}
        />
      )}
    </>
  );
}

function NoFormsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);

  function openBuilder(): void {
    onClose();
    router.push("/builder");
  }

  return (
    <Sheet title={t("schedules.add")} onClose={onClose}>
      <EmptyState
        icon="form-select"
        title={t("schedules.noForms.title")}
        message={t(isAdmin ? "schedules.noForms.forAdmin" : "schedules.noForms.forSupervisor")}
        action={
          isAdmin ? { label: t("schedules.noForms.openBuilder"), onPress: openBuilder } : undefined
        }
      />
    </Sheet>
  );
}

interface ScheduleSheetProps {
  /** A schedule to edit, or the fixed values of a new one. */
  initial: Partial<ScheduleOutput>;
  onClose: () => void;
}

export function ScheduleSheet({ initial, onClose }: ScheduleSheetProps): ReactElement {
  const { t } = useTranslation();
  const { id } = initial;
  const isAdmin = useHasRole(["admin"]);
  const sites = useActiveSites();
  const forms = useSchedulableFormsQuery();
  const createSchedule = useCreateSchedule();
  const updateSchedule = useUpdateSchedule();
  const getFormSites = (formId: string): typeof sites => {
    const siteIds = forms.data?.find((item) => item.id === formId)?.siteIds ?? [];
    return sites.filter((site) => siteIds.length === 0 || siteIds.includes(site.id));
  };
  const form = useSubmitForm({
    schema: scheduleSchema,
    defaultValues: createScheduleValues(initial, useOrganisationDate()),
    async onSubmit(input) {
      // For the API an empty list is every site of the organisation, which only an admin has.
      const isAllOwnSites = !isAdmin && input.siteIds?.length === 0;
      const body = isAllOwnSites
        ? { ...input, siteIds: getFormSites(input.formId).map((site) => site.id) }
        : input;
      if (id) await updateSchedule.mutateAsync({ path: { id }, body });
      else await createSchedule.mutateAsync({ body });
      showToast(t("schedules.saved"));
      onClose();
    },
  });
  const values = useWatch({ control: form.control }) as ScheduleValues;
  const formSites = new Set(getFormSites(values.formId));
  const formError = forms.error ? describeError(forms.error) : getValueError(form, "formId");
  const audienceRoles = forms.data?.find((item) => item.id === values.formId)?.audienceRoles;
  if (!initial.formId && forms.data?.length === 0) return <NoFormsSheet onClose={onClose} />;
  return (
    <FormSheet
      form={form}
      title={initial.formTitle ?? t("schedules.add")}
      description={id && t("schedules.editHint")}
      confirmLabel={t("common.save")}
      onClose={onClose}
    >
      {initial.formId ? (
        <Notice message={initial.isFormRetired ? t("schedules.formRetired") : formError} />
      ) : (
        <SelectField
          label={t("forms.form")}
          error={formError}
          options={(forms.data ?? []).map((item) => ({ value: item.id, label: item.title }))}
          value={values.formId}
          onChange={(formId) => form.setValue("formId", formId, EDIT_OPTIONS)}
        />
      )}
      <MultiSelectField
        label={t("modules.sites")}
        placeholder={t(isAdmin ? "sites.all" : "schedules.allOwnSites")}
        error={getValueError(form, "siteIds")}
        options={sites
          .filter((site) => values.siteIds.includes(site.id) || formSites.has(site))
          .map((site) => ({ value: site.id, label: site.name }))}
        values={values.siteIds}
        onChange={(siteIds) => form.setValue("siteIds", siteIds, EDIT_OPTIONS)}
      />
      <AssigneeFields form={form} values={values} audienceRoles={audienceRoles ?? STAFF_ROLES} />
      <RecurrenceFields form={form} recurrence={values.recurrence} />
      {id && <StopButton id={id} onStopped={onClose} />}
    </FormSheet>
  );
}
