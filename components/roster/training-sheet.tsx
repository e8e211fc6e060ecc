import { addYears } from "date-fns/addYears";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BoundField } from "~/components/ui/bound-field";
import { Chip, ChipRow } from "~/components/ui/chip";
import { DateField } from "~/components/ui/date-field";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { useCoursesQuery } from "~/services/training";

import { AttendeesField } from "./attendees-field";
import { CertificateField } from "./certificate-field";
import { Suggestions } from "./suggestions";
import { useTrainingForm, type TrainingFormOptions } from "./use-training-form";

const VALIDITY_YEAR_COUNTS = [1, 2, 3, 5];

interface ValidityChipsProps {
  completedOn: string;
  value: string | null;
  onChange: (expiresOn: string) => void;
}

function ValidityChips({ completedOn, value, onChange }: ValidityChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {VALIDITY_YEAR_COUNTS.map((count) => {
        const expiresOn = format(addYears(parseISO(completedOn), count), "yyyy-MM-dd");
        return (
          <Chip
            key={count}
            label={t("training.yearCount", { count })}
            isSelected={expiresOn === value}
            onPress={() => onChange(expiresOn)}
          />
        );
      })}
    </ChipRow>
  );
}

/** Adds, renews or corrects an employee's course or a vendor's certificate, or records a class. */
export function TrainingSheet(options: TrainingFormOptions): ReactElement {
  const { holder, record, renewedRecord, onClose } = options;
  const { t } = useTranslation();
  const kind = holder?.companyId ? "vendor" : "employee";
  const courses = useCoursesQuery(kind === "employee").data;
  const courseNames = (kind === "employee" && courses?.map(({ name }) => name)) || [];
  const form = useTrainingForm(options);
  const { control } = form;
  const completedOn = useWatch({ control, name: "completedOn" });
  const mustExpire = Boolean(renewedRecord?.expiresOn);

  function getTitle(): string {
    if (record) return t("training.correctTitle");
    if (renewedRecord) return t("training.renewTitle", { course: renewedRecord.courseName });
    return t(holder ? `training.${kind}.add` : "roster.menu.class");
  }

  return (
    <FormSheet form={form} title={getTitle()} confirmLabel={t("common.save")} onClose={onClose}>
      {!holder && (
        <BoundField
          control={control}
          name="attendees"
          render={(field) => <AttendeesField {...field} />}
        />
      )}
      <FormTextField
        control={control}
        name="courseName"
        label={t(`training.${kind}.name`)}
        isRequired
      />
      <BoundField
        control={control}
        name="courseName"
        render={({ value, onChange }) => (
          <Suggestions names={courseNames} text={value} onSelect={onChange} />
        )}
      />
      <BoundField
        control={control}
        name="completedOn"
        render={(field) => (
          <DateField label={t(`training.${kind}.completedOn`)} isRequired {...field} />
        )}
      />
      <BoundField
        control={control}
        name="expiresOn"
        render={(field) => (
          <>
            <DateField
              label={t("training.expiresOn")}
              isRequired={mustExpire}
              helpText={mustExpire ? undefined : t("training.expiresOnHint")}
              {...field}
            />
            {completedOn !== null && <ValidityChips completedOn={completedOn} {...field} />}
          </>
        )}
      />
      <BoundField
        control={control}
        name="certificate"
        render={(field) => <CertificateField {...field} />}
      />
    </FormSheet>
  );
}
