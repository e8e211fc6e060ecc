import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "~/components/ui/notice";
import { Section } from "~/components/ui/section";
import { SelectField } from "~/components/ui/select-field";
import type { ImportField, ImportKind, ImportPreview } from "~/lib/api/generated";
import { useIsNarrow } from "~/lib/hooks/use-is-narrow";

import { getFieldLabel } from "./labels";

const NOT_IMPORTED = "none";

interface ColumnMatchesProps {
  kind: ImportKind;
  preview: ImportPreview;
  /** Receives `field:index` pairs. */
  onChange: (columns: string[]) => void;
}

export function ColumnMatches({ kind, preview, onChange }: ColumnMatchesProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const options = preview.columns.map(({ header, example }, index) => ({
    value: String(index),
    label: header || t("imports.unnamedColumn", { number: index + 1 }),
    description: example,
  }));
  const matchedFields = preview.matches.flatMap(({ field, columnIndex }) =>
    columnIndex === null ? [] : [field],
  );
  const unusedHeaders = options
    .filter((_, index) => !preview.matches.some(({ columnIndex }) => columnIndex === index))
    .map(({ label }) => label);
  const hasSpareColumn = unusedHeaders.length > 0;
  // Last names are offered only where the file could have them.
  const offeredMatches = preview.matches.filter(({ field }) => {
    if (matchedFields.includes(field)) return true;
    if (field === "secondLastName") return hasSpareColumn && matchedFields.includes("lastName");
    return field !== "lastName" || hasSpareColumn;
  });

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
        {offeredMatches.map(({ field, required, columnIndex }) => (
          <View key={field} className={`p-1.5 lg:w-1/3 ${isNarrow ? "w-full" : "w-1/2"}`}>
            <SelectField
              label={getFieldLabel(kind, field)}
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
      {hasSpareColumn && (
        <Notice
          tone="neutral"
          message={t("imports.unusedColumns", { headers: unusedHeaders.join(", ") })}
        />
      )}
    </Section>
  );
}
