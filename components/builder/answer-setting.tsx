import { isMatch } from "date-fns/isMatch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { DateField } from "~/components/ui/date-field";
import { SelectField } from "~/components/ui/select-field";
import type { Condition, FormField } from "~/lib/api/generated";

import { LineSetting, NumberSetting, TextSetting } from "./setting-inputs";

const DEFAULT_TIME = "00:00";
const timeSchema = z
  .string()
  .trim()
  .refine(
    (text) => text.length === DEFAULT_TIME.length && isMatch(text, "HH:mm"),
    "invalid_clock_time",
  );

type AnswerValue = Condition["value"];

interface AnswerSettingProps {
  source: FormField;
  value: AnswerValue;
  onChange: (value: AnswerValue) => void;
  /** When given, the answer may be left blank, and this text says what that means. */
  blankLabel?: string;
}

function DateAnswerSetting({
  source: { dateMode },
  value,
  onChange,
}: AnswerSettingProps): ReactElement {
  const { t } = useTranslation();
  const text = typeof value === "string" ? value : "";
  const timeProps = {
    label: t("builder.dateModes.time"),
    placeholder: DEFAULT_TIME,
    schema: timeSchema,
  };
  if (dateMode === "time") return <TextSetting {...timeProps} value={text} onChange={onChange} />;
  const date = /^\d{4}-\d\d-\d\d/.exec(text)?.[0] ?? null;
  const time = text.split("T")[1] ?? DEFAULT_TIME;
  const hasTime = dateMode === "dateTime";
  return (
    <>
      <DateField
        label={t("builder.answer")}
        value={date}
        onChange={(day) => onChange(day && hasTime ? `${day}T${time}` : day)}
      />
      {hasTime && date && (
        <TextSetting
          {...timeProps}
          value={time}
          onChange={(clockTime) => onChange(`${date}T${clockTime}`)}
        />
      )}
    </>
  );
}

/** The answer to `source` that a condition or a trigger compares with. Key it by `source`. */
export function AnswerSetting(props: AnswerSettingProps): ReactElement | null {
  const { t } = useTranslation();
  const { source, value, onChange, blankLabel } = props;
  const shared = { label: t("builder.answer"), placeholder: blankLabel, onChange };
  const text = value?.toString() ?? "";
  const blankOptions = blankLabel ? [{ value: "", label: blankLabel }] : [];
  switch (source.type) {
    case "choice":
      return (
        <SelectField
          {...shared}
          options={[
            ...blankOptions,
            ...(source.options ?? []).map((option) => ({ value: option, label: option })),
          ]}
          value={text}
        />
      );
    case "checkbox":
      return (
        <SelectField
          {...shared}
          options={[
            ...blankOptions,
            { value: "true", label: t("builder.ticked") },
            { value: "false", label: t("builder.unticked") },
          ]}
          value={text}
          onChange={(choice) => onChange(choice ? choice === "true" : null)}
        />
      );
    case "number":
      return <NumberSetting {...shared} value={text ? Number(text) : null} />;
    case "date":
      return <DateAnswerSetting {...props} />;
    case "text":
      return <LineSetting {...shared} value={text} />;
    default:
      return null;
  }
}
