import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Section } from "~/components/ui/section";
import { SelectField } from "~/components/ui/select-field";
import type { ImportField, ImportPreview } from "~/lib/api/generated";

const NOT_IMPORTED = "none";

interface ColumnMatchesProps {
  preview: ImportPreview;
  /** Receives `field:index` pairs. */
  onChange: (columns: string[]) => void;
}

export function ColumnMatches({ preview, onChange }: ColumnMatchesProps): ReactElement {
  const { t } = useTranslation();
  const options = preview.columns.map(({ header, example }, index) => ({
    value: String(index),
    label: header || t("imports.unnamedColumn", { number: index + 1 }),
    description: example,
  }));

  function matchColumn(changedField: ImportField, value: string): void {
    const pairs = preview.matches.map(({ field, columnIndex }) => [
      field,
      field === changedField ? value : (columnIndex ?? NOT_IMPORTED),
    ]);
    onChange(pairs.filter(([, index]) => index !== NOT_IMPORTED).map((pair) => pair.join(":")));
  }

  return (
    <Section title={t("imports.columns")}>
      <View className="-m-1.5 flex-row flex-wrap">
        {preview.matches.map(({ field, required, columnIndex }) => (
          <View key={field} className="w-1/2 p-1.5 lg:w-1/3">
            <SelectField
              label={t(`imports.fields.${field}`)}
              isRequired={required}
              options={
                required ? options : [...options, { value: NOT_IMPORTED, label: t("imports.skip") }]
              }
              value={String(columnIndex ?? NOT_IMPORTED)}
              error={required && columnIndex === null ? t("imports.chooseColumn") : undefined}
              onChange={(value) => matchColumn(field, value)}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}
