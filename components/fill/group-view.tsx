import type { ReactElement } from "react";
import { useFieldArray, useFormState, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RemoveButton } from "~/components/media/remove-button";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { FieldFrame } from "~/components/ui/field-frame";
import { Text } from "~/components/ui/text";
import { describeViolation } from "~/lib/format/violations";
import { MAX_GROUP_ROW_COUNT } from "~/lib/forms/evaluation";
import { convertAnswersToValues, type FormValues } from "~/lib/forms/values";

import { FieldList, type GroupViewProps } from "./field-list";
import { useFillEnvironment } from "./fill-context";
import { ScrollTarget } from "./scroll-target";

export function GroupView({ field, layout }: GroupViewProps): ReactElement {
  const { t } = useTranslation();
  const { key, label, helpText, required } = field;
  const rowFields = field.fields ?? [];
  const control = useFillEnvironment().form.control as unknown as Control<
    Record<string, FormValues[]>
  >;
  const { fields: rows, append, remove } = useFieldArray({ control, name: key });
  const { errors } = useFormState({ control, name: key, exact: true });
  const isMissing = required && rows.length === 0 && errors[key] !== undefined;

  return (
    <ScrollTarget isActive={layout.targetPath === key}>
      <FieldFrame
        {...{ label, helpText }}
        isRequired={required}
        error={isMissing ? describeViolation(field, "required") : undefined}
      >
        {rows.map((row, index) => {
          const number = index + 1;
          return (
            <Card key={row.id} className="gap-0 p-0">
              <View className="flex-row items-center justify-between bg-primary-tint pl-3.5">
                <Text variant="captionStrong" color="primary">
                  {t("answers.row", { number })}
                </Text>
                <RemoveButton
                  label={t("fill.removeRow", { number, label })}
                  question={t("fill.removeRowTitle", { number })}
                  description={t("fill.removeRowMessage")}
                  onRemove={() => remove(index)}
                />
              </View>
              <View className="p-3.5">
                <FieldList fields={rowFields} layout={layout} prefix={`${key}.${index}.`} />
              </View>
            </Card>
          );
        })}
        {rows.length < MAX_GROUP_ROW_COUNT && (
          <Button
            variant="outline"
            icon="plus"
            label={t(rows.length > 0 ? "fill.addAnotherRow" : "fill.addRow")}
            aria-label={t("fill.addRowTo", { label })}
            onPress={() => append(convertAnswersToValues(rowFields, {}), { shouldFocus: false })}
          />
        )}
      </FieldFrame>
    </ScrollTarget>
  );
}
