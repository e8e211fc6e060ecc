import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "~/components/ui/notice";
import { MultiSelectField, SelectField } from "~/components/ui/select-field";
import { Text } from "~/components/ui/text";
import { TextField } from "~/components/ui/text-field";
import { SwitchField } from "~/components/ui/toggles";
import type { FormField } from "~/lib/api/generated";
import { MAX_OPTION_COUNT } from "~/lib/builder/options";
import { describeFieldCode } from "~/lib/format/errors";
import { isQuestion } from "~/lib/forms/pages";
import { MAX_TEXT_LENGTH } from "~/lib/forms/value-rules";

import { useBuilder, useBuilderView } from "./builder-session";
import { ConditionSettings } from "./condition-settings";
import { getFieldKind, ROW_KINDS } from "./field-types";
import { LineSetting, ListSetting, NumberSetting } from "./setting-inputs";

const MAX_COURSE_COUNT = 20;
const MAX_SINGLE_LINE_LABEL_LENGTH = 32;
const DATE_MODES = ["date", "time", "dateTime"] as const;
const LINK_ENTITIES = ["employee", "equipment", "company"] as const;

interface SettingsProps {
  field: FormField;
  onChange: (changes: Partial<FormField>) => void;
}

function NumberSettings({ field, onChange }: SettingsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row gap-3">
        {(["min", "max"] as const).map((bound) => (
          <View key={bound} className="flex-1">
            <NumberSetting
              label={t(`builder.${bound}`)}
              placeholder={t("builder.optional")}
              value={field[bound]}
              onChange={(value) => onChange({ [bound]: value })}
            />
          </View>
        ))}
      </View>
      <LineSetting
        label={t("builder.unit")}
        placeholder={t("builder.optional")}
        autoCapitalize="none"
        value={field.unit}
        onChange={(unit) => onChange({ unit })}
      />
    </>
  );
}

function ChoiceSettings({ field, onChange }: SettingsProps): ReactElement {
  const { t } = useTranslation();
  const options = (field.options ?? []).map((option) => ({ value: option, label: option }));
  return (
    <>
      <ListSetting
        label={t("builder.options")}
        helpText={t("builder.optionsHint")}
        maxCount={MAX_OPTION_COUNT}
        value={field.options}
        onChange={(items) => onChange({ options: items })}
      />
      <MultiSelectField
        label={t("builder.flagged")}
        helpText={t("builder.flaggedHint")}
        placeholder={t("builder.none")}
        options={options}
        values={field.flaggedOptions ?? []}
        onChange={(flaggedOptions) => onChange({ flaggedOptions })}
      />
      {Boolean(field.flaggedOptions?.length) && (
        <MultiSelectField
          label={t("builder.unscored")}
          placeholder={t("builder.none")}
          options={options}
          values={field.unscoredOptions ?? []}
          onChange={(unscoredOptions) => onChange({ unscoredOptions })}
        />
      )}
      <SwitchField
        label={t("builder.multiple")}
        value={field.multiple ?? false}
        onChange={(multiple) => onChange({ multiple })}
      />
    </>
  );
}

function LinkSettings({ field, onChange }: SettingsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        label={t("builder.linkEntity")}
        options={LINK_ENTITIES.map((value) => ({
          value,
          label: t(`builder.linkEntities.${value}`),
        }))}
        value={field.linkEntity}
        onChange={(linkEntity) =>
          onChange({
            linkEntity,
            requiredCourses: linkEntity === "equipment" ? null : field.requiredCourses,
          })
        }
      />
      {field.linkEntity !== "equipment" && (
        <ListSetting
          label={t("builder.requiredCourses")}
          helpText={t("builder.requiredCoursesHint")}
          maxCount={MAX_COURSE_COUNT}
          value={field.requiredCourses}
          onChange={(requiredCourses) => onChange({ requiredCourses })}
        />
      )}
    </>
  );
}

function TypeSettings({ field, onChange }: SettingsProps): ReactElement | null {
  const { t } = useTranslation();
  switch (field.type) {
    case "text":
      return (
        <SwitchField
          label={t("builder.multiline")}
          value={field.multiline ?? false}
          onChange={(multiline) => onChange({ multiline })}
        />
      );
    case "date":
      return (
        <SelectField
          label={t("builder.dateMode")}
          options={DATE_MODES.map((value) => ({ value, label: t(`builder.dateModes.${value}`) }))}
          value={field.dateMode ?? "date"}
          onChange={(dateMode) => onChange({ dateMode })}
        />
      );
    case "number":
      return <NumberSettings field={field} onChange={onChange} />;
    case "choice":
      return <ChoiceSettings field={field} onChange={onChange} />;
    case "recordLink":
      return <LinkSettings field={field} onChange={onChange} />;
    default:
      return null;
  }
}

/** Mount it with `key={field.key}`, because some inputs hold their own text. */
export function FieldSettings({ field }: { field: FormField }): ReactElement {
  const { t } = useTranslation();
  const builder = useBuilder();
  const problem = useBuilderView((view) => view.problems[field.key]);
  const updateField = (changes: Partial<FormField>): void =>
    builder.updateField(field.key, changes);
  const kind = getFieldKind(field);
  // Fixed at mount, because a browser replaces the input, and drops its focus, when this changes.
  const [isLongLabel] = useState(field.label.length > MAX_SINGLE_LINE_LABEL_LENGTH);
  const error = problem && describeFieldCode(problem);
  const isLabelProblem = problem === "no_label";
  const hint = t(`builder.kindHints.${kind}`, { defaultValue: "" });
  return (
    <>
      {hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
      <Notice message={isLabelProblem ? null : error} />
      <TextField
        label={t(kind === "page" ? "builder.pageTitle" : "builder.label")}
        autoFocus={field.label === ""}
        error={isLabelProblem ? error : undefined}
        multiline={kind === "instruction" || isLongLabel}
        maxLength={MAX_TEXT_LENGTH}
        value={field.label}
        onChangeText={(label) => updateField({ label })}
      />
      {kind !== "page" && (
        <TextField
          label={t("builder.helpText")}
          placeholder={t("builder.optional")}
          maxLength={MAX_TEXT_LENGTH}
          value={field.helpText ?? ""}
          onChangeText={(helpText) => updateField({ helpText })}
        />
      )}
      <TypeSettings field={field} onChange={updateField} />
      {isQuestion(field) && (
        <SwitchField
          label={t("builder.required")}
          value={field.required ?? false}
          onChange={(required) => updateField({ required })}
        />
      )}
      <ConditionSettings field={field} onChange={(visibleWhen) => updateField({ visibleWhen })} />
      {ROW_KINDS.includes(kind) && (
        <SelectField
          label={t("builder.answerType")}
          options={ROW_KINDS.map((value) => ({ value, label: t(`fieldTypes.${value}`) }))}
          value={kind}
          onChange={(value) => value !== kind && builder.replaceFieldKind(field, value)}
        />
      )}
    </>
  );
}
