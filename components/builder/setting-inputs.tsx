/** Inputs that keep the typed text, and pass a value to the draft only while it is valid. */
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { TextField, type TextFieldProps } from "~/components/ui/text-field";
import { parseOptions, removeControlCharacters } from "~/lib/builder/pasted-lines";
import { describeFieldCode } from "~/lib/format/errors";
import { formatNumberInput } from "~/lib/forms/numbers";
import { lineSchema, optionalLineSchema, optionalNumberSchema } from "~/lib/input-schemas";

const MAX_VISIBLE_LINE_COUNT = 12;

type SettingProps<Value> = Omit<TextFieldProps, "value" | "onChange"> & {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export function TextSetting<Value>({
  value,
  schema,
  onChange,
  ...props
}: Omit<SettingProps<Value>, "value"> & {
  value: string | null | undefined;
  schema: z.ZodType<Value, string>;
}): ReactElement {
  const [text, setText] = useState(value ?? "");
  const [errorCode, setErrorCode] = useState<string>();

  function changeText(nextText: string): void {
    const result = schema.safeParse(removeControlCharacters(nextText));
    setText(nextText);
    setErrorCode(result.error?.issues[0]?.message);
    if (result.success) onChange(result.data);
  }

  return (
    <TextField
      {...props}
      value={text}
      onChangeText={changeText}
      error={errorCode ? describeFieldCode(errorCode) : props.error}
    />
  );
}

export function LineSetting(props: SettingProps<string>): ReactElement {
  return <TextSetting schema={optionalLineSchema} {...props} />;
}

export function NumberSetting({ value, ...props }: SettingProps<number | null>): ReactElement {
  return (
    <TextSetting
      schema={optionalNumberSchema}
      value={formatNumberInput(value)}
      // The decimal keypad of iOS has no minus sign.
      keyboardType="numbers-and-punctuation"
      {...props}
    />
  );
}

/** One item on each line, typed or pasted. */
export function ListSetting({
  value,
  onChange,
  maxCount,
  ...props
}: SettingProps<string[]> & { maxCount: number }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(value?.join("\n") ?? "");
  const [error, setError] = useState<string>();

  function findError(items: string[]): string | undefined {
    if (items.length > maxCount) return t("builder.lineLimit", { max: maxCount });
    const longItem = items.find((item) => !lineSchema.safeParse(item).success);
    return longItem && t("builder.lineTooLong", { start: longItem.slice(0, 20) });
  }

  function changeText(nextText: string): void {
    const items = parseOptions(nextText);
    const nextError = findError(items);
    setText(nextText);
    setError(nextError);
    if (!nextError) onChange(items);
  }

  return (
    <TextField
      {...props}
      multiline
      numberOfLines={Math.min(text.split("\n").length + 1, MAX_VISIBLE_LINE_COUNT)}
      value={text}
      onChangeText={changeText}
      error={error}
    />
  );
}
