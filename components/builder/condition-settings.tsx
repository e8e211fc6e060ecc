import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SelectField } from "~/components/ui/select-field";
import { SwitchField } from "~/components/ui/toggles";
import type { Condition, FormField } from "~/lib/api/generated";
import { createCondition, listOperators } from "~/lib/builder/conditions";
import { listConditionSources } from "~/lib/builder/field-tree";

import { AnswerSetting } from "./answer-setting";
import { useFormDraft } from "./builder-session";
import { getFieldTitle, getOperatorName } from "./field-summary";

interface ConditionSettingsProps {
  field: FormField;
  onChange: (condition: Condition | null) => void;
}

export function ConditionSettings({
  field,
  onChange,
}: ConditionSettingsProps): ReactElement | null {
  const { t } = useTranslation();
  const sources = listConditionSources(
    useFormDraft((state) => state.definition.fields),
    field.key,
  );
  const condition = field.visibleWhen;
  const source = sources.find(({ key }) => key === condition?.fieldKey);
  const selectSource = (selected: FormField | undefined): void =>
    onChange(selected ? createCondition(selected) : null);
  if (sources.length === 0 && !condition) return null;
  return (
    <>
      <SwitchField
        label={t("builder.conditional")}
        value={Boolean(condition)}
        onChange={(isOn) => selectSource(isOn ? sources.at(-1) : undefined)}
      />
      {condition && (
        <View className="gap-3 border-l-2 border-primary-border pl-3">
          <SelectField
            label={t("builder.question")}
            options={sources.map((item) => ({ value: item.key, label: getFieldTitle(item) }))}
            value={condition.fieldKey}
            error={source ? undefined : t("builder.chooseEarlier")}
            onChange={(key) => selectSource(sources.find((item) => item.key === key))}
          />
          {source && (
            <SelectField
              label={t("builder.operator")}
              options={[...new Set([...listOperators(source), condition.operator])].map(
                (value) => ({
                  value,
                  label: t(`builder.operators.${getOperatorName(value, source)}`),
                }),
              )}
              value={condition.operator}
              onChange={(operator) => onChange({ ...condition, operator })}
            />
          )}
          {source && condition.operator !== "isNotEmpty" && (
            <AnswerSetting
              key={source.key}
              source={source}
              value={condition.value}
              onChange={(value) => onChange({ ...condition, value })}
            />
          )}
        </View>
      )}
    </>
  );
}
