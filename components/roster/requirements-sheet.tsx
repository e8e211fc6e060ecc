import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { BoundField } from "~/components/ui/bound-field";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { MultiSelectField } from "~/components/ui/select-field";
import { showToast } from "~/components/ui/toast";
import type { JobRequirements } from "~/lib/api/generated";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { optionalLineSchema } from "~/lib/input-schemas";
import { useCoursesQuery, useSetJobRequirements } from "~/services/training";

const schema = z.object({ courseNames: z.array(z.string()), newCourseName: optionalLineSchema });

export function RequirementsSheet({
  job: { jobTitle, courses },
  onClose,
}: {
  job: JobRequirements;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const setRequirements = useSetJobRequirements();
  const knownCourses = [...(useCoursesQuery().data ?? []), ...courses];
  const names = new Map(knownCourses.map(({ key, name }) => [key, name]));
  const options = [...names.values()].map((name) => ({ value: name, label: name }));
  const form = useSubmitForm({
    schema,
    defaultValues: { courseNames: courses.map(({ name }) => name), newCourseName: "" },
    async onSubmit({ courseNames, newCourseName }) {
      const body = { jobTitle, courseNames: [...courseNames, newCourseName].filter(Boolean) };
      await setRequirements.mutateAsync({ body });
      showToast(t("matrix.saved"));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={jobTitle} confirmLabel={t("common.save")} onClose={onClose}>
      <BoundField
        control={form.control}
        name="courseNames"
        render={({ value, ...field }) => (
          <MultiSelectField
            label={t("matrix.requirements")}
            options={options}
            values={value}
            {...field}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="newCourseName"
        label={t("matrix.newCourse")}
        helpText={t("matrix.newCourseHint")}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
