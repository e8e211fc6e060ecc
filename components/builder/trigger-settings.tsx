import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Notice } from "~/components/ui/notice";
import { Section } from "~/components/ui/section";
import { SelectField } from "~/components/ui/select-field";
import { Text } from "~/components/ui/text";
import type { Trigger } from "~/lib/api/generated";
import { flattenFields } from "~/lib/builder/field-tree";
import { isQuestion } from "~/lib/forms/pages";

import { AnswerSetting } from "./answer-setting";
import { AUDIENCE_ROLES } from "./audience-roles";
import { useBuilder, useFormDraft } from "./builder-session";
import { getFieldTitle } from "./field-summary";

const MAX_TRIGGER_COUNT = 100;
const TRIGGER_EVENTS = ["submitted", "rejected", "fieldValue"] as const;

interface TriggerCardProps {
  trigger: Trigger;
  error: string | undefined;
  onChange: (trigger: Trigger) => void;
  onRemove: () => void;
}

function TriggerCard({ trigger, error, onChange, onRemove }: TriggerCardProps): ReactElement {
  const { t } = useTranslation();
  const fields = useFormDraft((state) => state.definition.fields);
  const questions = flattenFields(fields).filter(
    (field) => isQuestion(field) && field.type !== "group",
  );
  const source = questions.find(({ key }) => key === trigger.fieldKey);
  return (
    <Card variant={error ? "danger" : "plain"}>
      <Notice message={error} />
      <SelectField
        label={t("builder.triggers.event")}
        options={TRIGGER_EVENTS.map((value) => ({
          value,
          label: t(`builder.triggers.events.${value}`),
        }))}
        value={trigger.onEvent}
        onChange={(onEvent) => onChange({ ...trigger, onEvent })}
      />
      {trigger.onEvent === "fieldValue" && (
        <View className="gap-3 border-l-2 border-primary-border pl-3">
          <SelectField
            label={t("builder.question")}
            options={questions.map((field) => ({ value: field.key, label: getFieldTitle(field) }))}
            value={trigger.fieldKey}
            onChange={(fieldKey) => onChange({ ...trigger, fieldKey, equals: null })}
          />
          {source && (
            <AnswerSetting
              key={source.key}
              source={source}
              blankLabel={t("builder.triggers.anyAnswer")}
              value={trigger.equals}
              onChange={(value) => onChange({ ...trigger, equals: value?.toString() || null })}
            />
          )}
        </View>
      )}
      <SelectField
        label={t("builder.triggers.role")}
        options={AUDIENCE_ROLES.map((value) => ({ value, label: t(`builder.roles.${value}`) }))}
        value={trigger.notifyRole}
        onChange={(notifyRole) => onChange({ ...trigger, notifyRole })}
      />
      <Button
        variant="link"
        size="compact"
        icon="trash-can-outline"
        label={t("builder.triggers.remove")}
        onPress={onRemove}
        className="-my-2 self-start"
      />
    </Card>
  );
}

export function TriggerSettings({
  getError,
}: {
  getError: (index: number) => string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const builder = useBuilder();
  const triggers = useFormDraft((state) => state.definition.triggers) ?? [];
  const setTriggers = (value: Trigger[]): void => builder.updateSettings({ triggers: value });
  return (
    <Section title={t("modules.notifications")}>
      <Text variant="caption" color="muted">
        {t("builder.triggers.hint")}
      </Text>
      {triggers.map((trigger, index) => (
        <TriggerCard
          // Triggers have no id; the length resets each card's typed text after a removal.
          key={`${triggers.length}:${index}`}
          trigger={trigger}
          error={getError(index)}
          onChange={(changed) =>
            setTriggers(triggers.map((item) => (item === trigger ? changed : item)))
          }
          onRemove={() => setTriggers(triggers.filter((item) => item !== trigger))}
        />
      ))}
      {triggers.length < MAX_TRIGGER_COUNT && (
        <Button
          variant="outline"
          icon="plus"
          label={t("builder.triggers.add")}
          onPress={() =>
            setTriggers([...triggers, { onEvent: "submitted", notifyRole: "supervisor" }])
          }
        />
      )}
    </Section>
  );
}
