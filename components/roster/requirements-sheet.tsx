import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { BoundField } from "~/components/ui/bound-field";
import { Button } from "~/components/ui/button";
import { FieldError } from "~/components/ui/field-frame";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { toggleValue } from "~/components/ui/option";
import { showToast } from "~/components/ui/toast";
import { CheckboxField } from "~/components/ui/toggles";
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
  const [addedNames, setAddedNames] = useState<string[]>([]);
  const otherCourses = (useCoursesQuery().data ?? []).filter(
    ({ key }) => !courses.some((course) => course.key === key),
  );
  const names = [...[...courses, ...otherCourses].map(({ name }) => name), ...addedNames];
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

  function addCourse(): void {
    const { courseNames, newCourseName } = form.getValues();
    const text = newCourseName.trim();
    if (!text) return form.setFocus("newCourseName");
    const listedName = names.find((name) => name.toLowerCase() === text.toLowerCase());
    if (!listedName) setAddedNames([...addedNames, text]);
    const selectedNames = [...new Set([...courseNames, listedName ?? text])];
    form.setValue("courseNames", selectedNames, { shouldDirty: true });
    form.resetField("newCourseName");
  }

  return (
    <FormSheet
      form={form}
      title={jobTitle}
      description={t(names.length > 0 ? "matrix.chooseCourses" : "matrix.addFirstCourse")}
      confirmLabel={t("common.save")}
      onClose={onClose}
    >
      {names.length > 0 && (
        <BoundField
          control={form.control}
          name="courseNames"
          render={({ value, onChange, error }) => (
            <View className="gap-2">
              {names.map((name) => (
                <CheckboxField
                  key={name}
                  label={name}
                  value={value.includes(name)}
                  onChange={() => onChange(toggleValue(value, name))}
                />
              ))}
              <FieldError message={error} />
            </View>
          )}
        />
      )}
      <FormTextField
        control={form.control}
        name="newCourseName"
        label={t("matrix.newCourse")}
        submitBehavior="submit"
        onSubmitEditing={addCourse}
      />
      <Button
        variant="outline"
        size="compact"
        icon="plus"
        label={t("matrix.addCourse")}
        onPress={addCourse}
      />
    </FormSheet>
  );
}
