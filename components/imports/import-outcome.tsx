import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/badge";
import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { Notice } from "~/components/ui/notice";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import type {
  ImportChange,
  ImportField,
  ImportKind,
  ImportPreview,
  ImportProblem,
} from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";

import { getFieldLabel } from "./labels";

const MAX_OFFERED_SITES = 5;
const LABELLED_FIELDS = ["expiresOn", "inspectionInterval"];
const DATE_FIELDS = ["hiredOn", "completedOn", "expiresOn"];

/** An update names each field that changes. */
function describeValues(kind: ImportKind, { label, values, isNew }: ImportChange): string {
  const entries = Object.entries(values) as [ImportField, string][];
  const details = entries
    .filter(([field, value]) => value !== label && field !== "employee")
    .map(([field, value]) => {
      const text = DATE_FIELDS.includes(field) ? formatDate(value) : value;
      return isNew && !LABELLED_FIELDS.includes(field)
        ? text
        : `${getFieldLabel(kind, field)}: ${text}`;
    });
  return joinDetails(...details);
}

/** Keeps the first row of each unknown site or form, which one fix clears in every row. */
function omitRepeats(problems: ImportProblem[]): ImportProblem[] {
  return problems.filter(
    ({ code, value }, index) =>
      (code !== "unknownSite" && code !== "unknownForm") ||
      index === problems.findIndex((other) => other.code === code && other.value === value),
  );
}

function RemainderNote({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count <= 0) return null;
  return (
    <Text variant="caption" color="muted">
      {t("imports.more", { count })}
    </Text>
  );
}

export function ImportProblems({
  kind,
  preview,
  onAddSite,
}: {
  kind: ImportKind;
  preview: ImportPreview;
  onAddSite: (name: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const problems = omitRepeats(preview.problems);
  const unlistedCount = preview.problemCount - preview.problems.length;
  const unknownSiteNames = new Map(
    preview.problems.flatMap(({ code, value }) =>
      code === "unknownSite" && value ? [[value.toLowerCase(), value] as const] : [],
    ),
  );
  return (
    <Section title={t("imports.problemCount", { count: problems.length + unlistedCount })}>
      <Notice message={t("imports.fixProblems")} />
      {[...unknownSiteNames.values()].slice(0, MAX_OFFERED_SITES).map((name) => (
        <Button
          key={name}
          variant="outline"
          size="compact"
          icon="plus"
          label={t("imports.addSite", { name })}
          onPress={() => onAddSite(name)}
        />
      ))}
      <RowGroup variant="danger">
        {problems.map(({ row, field, code, value, otherRow }, index) => (
          <ListRow
            key={index}
            title={joinDetails(t("imports.row", { row }), field && getFieldLabel(kind, field))}
            subtitle={t(`imports.problems.${code}`, { value, otherRow })}
            leading={<IconTile icon="alert-circle-outline" tone="danger" />}
          />
        ))}
      </RowGroup>
      <RemainderNote count={unlistedCount} />
    </Section>
  );
}

export function ImportChanges({
  kind,
  preview,
}: {
  kind: ImportKind;
  preview: ImportPreview;
}): ReactElement {
  const { t } = useTranslation();
  const { addedCount, updatedCount, unchangedCount, changes } = preview;
  return (
    <Section title={t("imports.preview")}>
      <View className="flex-row flex-wrap gap-2">
        <Badge tone="success" label={t("imports.toAdd", { count: addedCount })} />
        <Badge tone="primary" label={t("imports.toUpdate", { count: updatedCount })} />
        <Badge label={t("imports.unchanged", { count: unchangedCount })} />
      </View>
      {changes.length === 0 ? (
        <Notice tone="success" message={t("imports.nothingNew")} />
      ) : (
        <RowGroup>
          {changes.map((change) => (
            <ListRow
              key={change.row}
              title={change.label}
              subtitle={describeValues(kind, change)}
              trailing={
                <Badge
                  tone={change.isNew ? "success" : "primary"}
                  label={t(change.isNew ? "imports.new" : "imports.update")}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <RemainderNote count={addedCount + updatedCount - changes.length} />
    </Section>
  );
}
