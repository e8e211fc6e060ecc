import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "~/components/ui/chip";
import { DateField } from "~/components/ui/date-field";
import { FieldFrame } from "~/components/ui/field-frame";
import { toggleValue } from "~/components/ui/option";
import { SelectField } from "~/components/ui/select-field";
import { useCurrentUser } from "~/providers/account";

import { WEEKDAYS } from "./schedule-text";
import {
  EDIT_OPTIONS,
  FREQUENCIES,
  getValueError,
  type ScheduleForm,
  type ScheduleValues,
} from "./schedule-values";

type RecurrenceValues = ScheduleValues["recurrence"];

const FRIDAY = 4;
const DEFAULT_WEEKDAYS = { weekdays: [0, 1, 2, 3, FRIDAY], weekly: [FRIDAY] };
const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => String(index + 1));
const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, "0"));
const DUE_TIMES = [...HOURS.flatMap((hour) => [`${hour}:00`, `${hour}:30`]).slice(1), "23:59"];

export function RecurrenceFields({
  form,
  recurrence,
}: {
  form: ScheduleForm;
  recurrence: RecurrenceValues;
}): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useCurrentUser();
  const { frequency, weekdays } = recurrence;
  const updateRecurrence = (changes: Partial<RecurrenceValues>): void =>
    form.setValue("recurrence", { ...recurrence, ...changes }, EDIT_OPTIONS);
  return (
    <>
      <SelectField
        label={t("schedules.frequency")}
        options={FREQUENCIES.map((value) => ({
          value,
          label: t(`schedules.frequencies.${value}`),
        }))}
        value={frequency}
        onChange={(value) =>
          updateRecurrence({
            frequency: value,
            weekdays: value === "weekdays" || value === "weekly" ? DEFAULT_WEEKDAYS[value] : [],
          })
        }
      />
      {(frequency === "weekdays" || frequency === "weekly") && (
        <FieldFrame label={t("schedules.dueOn")} error={getValueError(form, "recurrence.weekdays")}>
          <View className="-my-1.5 flex-row flex-wrap gap-x-2">
            {WEEKDAYS.map((name, index) => (
              <Chip
                key={name}
                label={t(`schedules.weekdays.${name}`)}
                icon={weekdays.includes(index) ? "check" : undefined}
                isSelected={weekdays.includes(index)}
                onPress={() =>
                  updateRecurrence({
                    weekdays: frequency === "weekly" ? [index] : toggleValue(weekdays, index),
                  })
                }
              />
            ))}
          </View>
        </FieldFrame>
      )}
      {frequency === "monthly" && (
        <SelectField
          label={t("schedules.monthDay")}
          helpText={t("schedules.monthDayHint")}
          options={MONTH_DAYS.map((value) => ({ value, label: value }))}
          value={String(recurrence.monthDay)}
          onChange={(value) => updateRecurrence({ monthDay: Number(value) })}
        />
      )}
      {frequency === "once" && (
        <DateField
          label={t("schedules.dueOn")}
          error={getValueError(form, "recurrence.dueOn")}
          value={recurrence.dueOn}
          onChange={(dueOn) => updateRecurrence({ dueOn })}
        />
      )}
      <SelectField
        label={t("schedules.dueTime")}
        helpText={t("schedules.timezoneHint", { timezone: timezone.replaceAll("_", " ") })}
        options={[...new Set([...DUE_TIMES, recurrence.dueTime])]
          .sort()
          .map((value) => ({ value, label: value }))}
        value={recurrence.dueTime}
        onChange={(dueTime) => updateRecurrence({ dueTime })}
      />
      <DateField
        label={t("schedules.startsOn")}
        error={getValueError(form, "recurrence.startsOn")}
        value={recurrence.startsOn || null}
        onChange={(startsOn) => updateRecurrence({ startsOn: startsOn ?? "" })}
      />
    </>
  );
}
